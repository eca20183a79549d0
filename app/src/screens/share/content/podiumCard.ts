import { findById, isDeciding, PODIUM_DEPTHS, podiumRows } from '@tfr/rules';
import { eventTitle } from '../../../utils/wording';
import type { CardSize } from '../layout/sizes';
import type { CardContent, CardSource } from './cardContent';
import { eventFrame, leadingRows } from './common';
import { resultRow } from './resultRows';

/** An event's first three, or five or eight, with everyone who tied them. */
export function podiumCard(source: CardSource, size: CardSize): CardContent | undefined {
  const { view, request, t } = source;
  const event = findById(view.events, request.eventId);
  const top = PODIUM_DEPTHS.find((depth) => String(depth) === request.top) ?? 3;
  const rows = podiumRows(view.results[event?.id ?? '']?.rows ?? [], top);
  if (!event || rows.length === 0) return undefined;

  const count = Math.min(top, size.rows);
  return {
    ...eventFrame(source, event, rows[0]?.schoolId),
    kind: 'podium',
    ribbon: top === 3 && isDeciding(event) ? t('share.card.podium') : t('share.card.top', { count }),
    title: eventTitle(event, t),
    ...leadingRows(
      rows.map((row) => resultRow(source, event, row)),
      size.rows,
      t,
    ),
  };
}
