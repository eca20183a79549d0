import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components';
import { useAppNavigation } from '../../navigation/types';

export function NoServer(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="server-outline"
      title={t('finding.noServer.title')}
      message={t('finding.noServer.hint')}
      action={{ label: t('finding.noServer.openSettings'), onPress: () => navigation.navigate('Settings') }}
    />
  );
}
