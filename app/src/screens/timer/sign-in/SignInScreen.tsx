import { useEffect, type ReactElement } from 'react';
import { useSession } from '../../../hooks/useSession';
import type { ScreenPropsOf } from '../../../navigation/types';
import { SignInForm } from './SignInForm';

export function SignInScreen({ navigation }: ScreenPropsOf<'SignIn'>): ReactElement | null {
  const { timer } = useSession();
  useEffect(() => {
    if (timer) navigation.replace('MyMeets');
  }, [timer, navigation]);
  return timer ? null : <SignInForm />;
}
