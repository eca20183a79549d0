import type { ReactElement, ReactNode } from 'react';
import { Interruption } from '../../../components/Interruption';
import { useSession } from '../../../hooks/useSession';
import { SignInForm } from './SignInForm';

/**
 * Wraps a timer's whole screen, hooks included. Sign In takes its place with no session and after a 401.
 * The same timer then returns to it as they left it; another gets it afresh.
 */
export function TimerGate({ children }: { children: ReactNode }): ReactElement {
  const { timer, lastTimer } = useSession();
  if (!lastTimer) return <SignInForm />;
  return (
    <Interruption key={lastTimer.id} content={!timer && <SignInForm />}>
      {children}
    </Interruption>
  );
}
