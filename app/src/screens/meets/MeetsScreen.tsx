import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components';

export function MeetsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen root title={t('common.tabs.meets')}>
      <EmptyState icon="calendar-outline" title={t('common.noResults')} />
    </Screen>
  );
}
