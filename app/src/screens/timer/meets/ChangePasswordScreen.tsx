import { passwordChange } from '@tfr/contract';
import { LIMITS } from '@tfr/contract/limits';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Notice, SwitchRow } from '../../../components';
import { useSession } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/types';
import { FormScreen, TextInput, useZodForm } from '../form';
import { TimerGate } from '../sign-in/TimerGate';

function ChangePasswordForm(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { lastTimer, changePassword } = useSession();
  const [shown, setShown] = useState(false);
  const form = useZodForm(passwordChange, { currentPassword: '', newPassword: '' });
  const secret = { control: form.control, secureTextEntry: !shown, autoCapitalize: 'none' } as const;
  return (
    <FormScreen
      title={t('myMeets.password.change')}
      subtitle={lastTimer?.email}
      form={form}
      submitLabel={t('myMeets.password.change')}
      save={(passwords) => changePassword(passwords)}
      onSaved={() => navigation.popTo('MyMeets', { done: 'password' })}
    >
      <Card>
        <TextInput
          {...secret}
          name="currentPassword"
          label={t('myMeets.password.current')}
          autoComplete="current-password"
        />
        <TextInput
          {...secret}
          name="newPassword"
          label={t('myMeets.password.new')}
          hint={t('myMeets.password.hint', { length: LIMITS.passwordMinLength })}
          autoComplete="new-password"
        />
        <SwitchRow label={t('myMeets.password.show')} value={shown} onChange={setShown} />
      </Card>
      <Notice message={t('myMeets.password.otherDevices')} />
    </FormScreen>
  );
}

export function ChangePasswordScreen(): ReactElement {
  return (
    <TimerGate>
      <ChangePasswordForm />
    </TimerGate>
  );
}
