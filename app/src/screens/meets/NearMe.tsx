import type { MeetSummary } from '@tfr/contract';
import { addDays } from '@tfr/rules';
import { LOOKBACK_DAYS, RADIUS_MILES } from '@tfr/rules/near-me';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Notice } from '../../components';
import { useDebounced } from '../../hooks/useDebounced';
import { useMeetList, useNearMeets } from '../../hooks/useMeetList';
import type { Position } from '../../services/device/location';
import { today } from '../../utils/dates';
import { byStatus, MeetList, type MeetListItem } from './MeetList';
import { nearMePrefs } from './nearMePrefs';
import { RangeControls } from './RangeControls';

const MOST_ELSEWHERE = 5;

const isLive = ({ status }: MeetSummary): boolean => status === 'live';

interface NearMeProps {
  position: Position;
  onOpenCalendar: () => void;
}

export function NearMe({ position, onOpenCalendar }: NearMeProps): ReactElement {
  const { t } = useTranslation();
  const range = useDebounced(nearMePrefs());
  const near = useNearMeets({ ...position, ...range });
  const widening = useWidening(onOpenCalendar);

  // Someone who has narrowed the radius has no use for meets farther off.
  const looksFarther = near.data?.some(isLive) === false && range.radiusMi >= RADIUS_MILES.usual;
  const current = useMeetList({ from: addDays(today(), -1), to: addDays(today(), 1) }, looksFarther);
  const liveElsewhere = (looksFarther ? (current.data ?? []) : [])
    .filter((meet) => isLive(meet) && !near.data?.some(({ id }) => id === meet.id))
    .slice(0, MOST_ELSEWHERE);
  const elsewhere: MeetListItem[] = liveElsewhere.length ? ['elsewhere', ...liveElsewhere] : [];

  const title = t('finding.near.emptyTitle');
  return (
    <MeetList
      source={near}
      items={[...byStatus(near.data), ...elsewhere]}
      header={
        <>
          <RangeControls />
          {near.data?.length === 0 && elsewhere.length > 0 && (
            <Notice tint="neutral" title={title} message={widening.message}>
              <Button variant="secondary" {...widening.action} />
            </Notice>
          )}
        </>
      }
      empty={<EmptyState icon="location-outline" title={title} {...widening} />}
    />
  );
}

/** The next thing to try when the range holds no meet. */
function useWidening(onOpenCalendar: () => void): {
  message: string;
  action: { label: string; onPress: () => void };
} {
  const { t } = useTranslation();
  const { radiusMi, lookbackDays } = nearMePrefs();
  const message = t('finding.near.emptyHint');
  if (radiusMi < RADIUS_MILES.max) {
    const miles = Math.min(Math.max(radiusMi * 2, RADIUS_MILES.usual), RADIUS_MILES.max);
    const onPress = (): void => nearMePrefs.setState({ radiusMi: miles });
    return { message, action: { label: t('finding.near.widenRadius', { miles }), onPress } };
  }
  if (lookbackDays < LOOKBACK_DAYS.max) {
    const days = LOOKBACK_DAYS.max;
    const onPress = (): void => nearMePrefs.setState({ lookbackDays: days });
    return { message, action: { label: t('finding.near.widenLookback', { days }), onPress } };
  }
  return {
    message: t('finding.near.widestHint'),
    action: { label: t('finding.near.openCalendar'), onPress: onOpenCalendar },
  };
}
