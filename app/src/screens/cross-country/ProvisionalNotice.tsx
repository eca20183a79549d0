import type { MeetEvent } from '@tfr/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';

export function ProvisionalNotice({ race }: { race: MeetEvent }): ReactElement | null {
  const { t } = useTranslation();
  if (race.status === 'official' || race.status === 'scheduled') return null;
  return <Notice tint="warning" title={t('race.provisional')} message={t('race.provisionalHint')} />;
}
