import type { FastifyReply } from 'fastify';
import type { Timer } from '../auth/accounts';
import { SignInThrottle } from '../auth/sign-in-throttle';
import { bearerToken } from '../http/access';
import type { Handle } from '../http/handle';
import { countOf, invalid, Refusal } from '../refusal';
import type { Services } from '../services';

export function authRoutes(handle: Handle, { accounts, now }: Services): void {
  const throttle = new SignInThrottle(now);

  async function tryPassword(
    reply: FastifyReply,
    email: string,
    password: string,
  ): Promise<Timer | undefined> {
    const key = `${reply.request.ip} ${email}`;
    const seconds = throttle.begin(key);
    if (seconds) {
      reply.header('retry-after', seconds);
      throw new Refusal(429, {
        message: `Too many failed sign-ins. Try again in ${countOf(seconds, 'second')}`,
      });
    }
    const timer = await accounts.withPassword(email, password);
    if (timer) throttle.succeeded(key);
    return timer;
  }

  handle('POST /auth/login', async ({ body, reply }) => {
    const timer = await tryPassword(reply, body.email, body.password);
    if (!timer) throw new Refusal(401, { message: 'Wrong e-mail or password' });
    return accounts.signIn(timer);
  });

  handle('POST /auth/logout', async ({ request }) => {
    await accounts.signOut(bearerToken(request) ?? '');
    return { ok: true as const };
  });

  handle('POST /auth/password', async ({ timer, body, reply }) => {
    // Not a 401, which would sign the timer out for a slip of the thumb.
    if (!(await tryPassword(reply, timer.email, body.currentPassword))) {
      throw invalid('currentPassword', 'That is not the current password');
    }
    await accounts.setPassword(timer.email, body.newPassword);
    return accounts.signIn(timer);
  });
}
