import type { ReactElement } from 'react';
import { SectionHeading } from '../../components';
import { t } from '../../i18n';

/** Over the entrants who have no result: the start list, until the first one comes. */
export function WaitingHeading({ count, hasBegun }: { count: number; hasBegun: boolean }): ReactElement {
  return (
    <SectionHeading
      title={t(hasBegun ? 'results.toCome' : 'results.startList')}
      detail={t('results.entrants', { count })}
    />
  );
}
