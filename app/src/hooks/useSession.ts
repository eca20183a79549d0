import { changePassword, signIn, signOut } from '../services/api/auth';
import { session, type Timer } from '../services/api/session';

export interface SessionControls {
  /** Null when signed out, and from a 401 until the next sign-in. */
  timer: Timer | null;
  /** Stays through a 401, so key a timer's unsent work by this. Null after signing out. */
  lastTimer: Timer | null;
  signIn: typeof signIn;
  signOut: typeof signOut;
  changePassword: typeof changePassword;
}

export function useSession(): SessionControls {
  const { token, lastTimer } = session();
  return { timer: token ? lastTimer : null, lastTimer, signIn, signOut, changePassword };
}
