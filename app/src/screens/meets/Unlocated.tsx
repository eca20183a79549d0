import { addDays } from '@tfr/rules';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, LoadingState, Notice } from '../../components';
import { useMeetList } from '../../hooks/useMeetList';
import type { RoughPosition } from '../../hooks/usePosition';
import { today } from '../../utils/dates';
import { byStatus, MeetList } from './MeetList';

const DAYS_EITHER_WAY = 7;
/** A position that comes sooner than this needs no stand-in. */
const PATIENCE_MS = 800;

/** Near Me with no position, because the prompt is unanswered or the device found none. */
export function Unlocated({ answer, isLocating, retry }: RoughPosition): ReactElement {
  const { t } = useTranslation();
  const [hasWaited, setWaited] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setWaited(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  const isShown = hasWaited || answer !== undefined;
  const range = { from: addDays(today(), -DAYS_EITHER_WAY), to: addDays(today(), DAYS_EITHER_WAY) };
  const meets = useMeetList(range, isShown);
  if (!isShown) return <LoadingState />;

  const notice = answer ? (
    <Notice tint="warning" title={t('finding.near.lostTitle')} message={t('finding.near.lostHint')}>
      <Button variant="secondary" label={t('common.retry')} busy={isLocating} onPress={retry} />
    </Notice>
  ) : (
    <Notice icon="location" title={t('finding.near.waitingTitle')} message={t('finding.near.waitingHint')} />
  );
  return <MeetList source={meets} items={byStatus(meets.data)} header={notice} />;
}
