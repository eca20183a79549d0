import type { BodyOf, SignedIn } from '@tfr/contract';
import { logger } from '../../utils/logger';
import { callApi } from './request';
import { currentAddress } from './serverAddress';
import { saveSession, SIGNED_OUT } from './session';

async function begin(answer: Promise<SignedIn>): Promise<void> {
  const address = currentAddress();
  const { token, timer } = await answer;
  if (address) await saveSession(address, { token, lastTimer: timer });
}

export const signIn = (body: BodyOf<'POST /auth/login'>): Promise<void> =>
  begin(callApi('POST /auth/login', { body }));

export const changePassword = (body: BodyOf<'POST /auth/password'>): Promise<void> =>
  begin(callApi('POST /auth/password', { body }));

/** The device forgets the token at once, with or without a signal. */
export async function signOut(): Promise<void> {
  const address = currentAddress();
  callApi('POST /auth/logout', {}).catch((error: unknown) =>
    logger.warn('The server was not told of the sign-out', error),
  );
  if (address) await saveSession(address, SIGNED_OUT);
}
