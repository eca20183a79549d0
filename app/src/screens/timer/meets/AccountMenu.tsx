import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, IconButton } from '../../../components';
import { useUnsentCount } from '../../../hooks/useOutbox';
import { useSession } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/types';
import { ActionSheet, type Menu } from '../setup/ActionSheet';

export function AccountMenu(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { lastTimer, signOut } = useSession();
  const unsent = useUnsentCount();
  const [showing, setShowing] = useState<'menu' | 'warning'>();
  const close = (): void => setShowing(undefined);

  const menu: Menu = {
    title: lastTimer?.email ?? '',
    actions: [
      {
        label: t('myMeets.password.change'),
        icon: 'key-outline',
        onPress: () => navigation.navigate('ChangePassword'),
      },
      {
        label: t('myMeets.signOut'),
        icon: 'log-out-outline',
        onPress: () => (unsent ? setShowing('warning') : void signOut()),
      },
    ],
  };
  return (
    <>
      <IconButton
        icon="person-circle-outline"
        label={t('myMeets.account')}
        onPress={() => setShowing('menu')}
      />
      <ActionSheet menu={showing === 'menu' ? menu : undefined} onClose={close} />
      <ConfirmDialog
        visible={showing === 'warning'}
        destructive
        title={t('myMeets.unsentTitle', { count: unsent })}
        message={t('myMeets.unsentMessage')}
        confirmLabel={t('myMeets.signOutAnyway')}
        cancelLabel={t('myMeets.staySignedIn')}
        onConfirm={() => void signOut()}
        onCancel={close}
      />
    </>
  );
}
