import * as argon2 from '@node-rs/argon2';
import { email as emailRule, newPassword, type SignedIn } from '@tfr/contract';
import { Semaphore } from 'async-mutex';
import { createHash, randomBytes, randomUUID } from 'node:crypto';
import type { z } from 'zod';
import { invalid } from '../refusal';
import type { Db } from '../store/schema';

export type Timer = SignedIn['timer'];

const TOKEN_LIFE_MS = 30 * 24 * 60 * 60 * 1000;

// A token is 256 random bits, so a fast hash is enough to make a copy of the store useless for signing in.
const tokenHash = (token: string): string => createHash('sha256').update(token).digest('hex');

function checked(rule: z.ZodType<string>, field: string, text: string): string {
  const { data, error } = rule.safeParse(text);
  if (error) throw invalid(field, `The ${field}: ${error.issues[0]?.message}`);
  return data;
}

/** Half of Node's thread pool, which the feed writes through: a rush of sign-ins must not hold marks up. */
const threads = new Semaphore(2);

/** Argon2id, at the library's defaults. */
const hash = (password: string): Promise<string> => threads.runExclusive(() => argon2.hash(password));
const verify = (hashed: string, password: string): Promise<boolean> =>
  threads.runExclusive(() => argon2.verify(hashed, password));

const passwordHash = (password: string): Promise<string> => hash(checked(newPassword, 'password', password));

/** Timers, their passwords and their tokens. */
export class Accounts {
  constructor(
    private readonly db: Db,
    private readonly now: () => number = Date.now,
  ) {}

  async add(givenEmail: string, password: string): Promise<Timer> {
    const timer = { id: randomUUID(), email: checked(emailRule, 'email', givenEmail) };
    const added = await this.db
      .insertInto('timers')
      .values({ ...timer, password_hash: await passwordHash(password) })
      .onConflict((clash) => clash.column('email').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!added) throw invalid('email', `${timer.email} already has an account`);
    return timer;
  }

  async anyExist(): Promise<boolean> {
    return Boolean(await this.db.selectFrom('timers').select('id').limit(1).executeTakeFirst());
  }

  /** Also ends every token of the account. */
  async setPassword(givenEmail: string, password: string): Promise<void> {
    const email = checked(emailRule, 'email', givenEmail);
    const password_hash = await passwordHash(password);
    await this.db.transaction().execute(async (trx) => {
      const timer = await trx
        .updateTable('timers')
        .set({ password_hash })
        .where('email', '=', email)
        .returning('id')
        .executeTakeFirst();
      if (!timer) throw invalid('email', `${email} has no account`);
      await trx.deleteFrom('tokens').where('timer_id', '=', timer.id).execute();
    });
  }

  async withPassword(email: string, password: string): Promise<Timer | undefined> {
    const timer = await this.db
      .selectFrom('timers')
      .selectAll()
      .where('email', '=', email)
      .executeTakeFirst();
    if (timer) return (await verify(timer.password_hash, password)) ? { id: timer.id, email } : undefined;
    // Take as long as a wrong password does, so that the delay does not tell who has an account.
    await hash(password);
    return undefined;
  }

  withToken(token: string): Promise<Timer | undefined> {
    return this.db
      .selectFrom('tokens')
      .innerJoin('timers', 'timers.id', 'tokens.timer_id')
      .select(['timers.id', 'timers.email'])
      .where('hash', '=', tokenHash(token))
      .where('expires_at', '>', this.instantIn(0))
      .executeTakeFirst();
  }

  async signIn(timer: Timer): Promise<SignedIn> {
    const token = randomBytes(32).toString('base64url');
    await this.db
      .deleteFrom('tokens')
      .where('timer_id', '=', timer.id)
      .where('expires_at', '<=', this.instantIn(0))
      .execute();
    await this.db
      .insertInto('tokens')
      .values({ hash: tokenHash(token), timer_id: timer.id, expires_at: this.instantIn(TOKEN_LIFE_MS) })
      .execute();
    return { token, timer };
  }

  async signOut(token: string): Promise<void> {
    await this.db.deleteFrom('tokens').where('hash', '=', tokenHash(token)).execute();
  }

  private instantIn(ms: number): string {
    return new Date(this.now() + ms).toISOString();
  }
}
