import { findById, measureOf } from '@tfr/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow, EventStatusBadge, Notice } from '../../../components';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useOutboxState } from '../../../hooks/useOutbox';
import { lineOf } from '../../../services/outbox/changes';
import { isInTrouble } from '../../../services/outbox/model';
import { spacing, TOUCH_TARGET } from '../../../theme';
import { errorMessage } from '../../../utils/errorMessage';
import { useDesk, useDraft } from './desk/context';
import type { EntrySheet } from './desk/entrySheet';
import { UNIT_SLOT } from './desk/slots';
import { StopNotice } from './lines/StopNotice';

const UNITS = ['metres', 'feet'] as const;

/** Above the lines: the event's status, its unit, and stopped saves that have no line to stand on. */
export function SheetHeader({ sheet }: { sheet: EntrySheet }): ReactElement {
  const { t } = useTranslation();
  const { desk } = useDesk();
  const unofficial = useApiMutation('POST /events/:id/unofficial');
  const unit = useDraft(UNIT_SLOT)?.unit ?? sheet.unit;
  const { event, saves, lineByKey, roster } = sheet;
  const lineless = saves.filter(
    (save) =>
      isInTrouble(save) && !(save.changes[0] && lineByKey.get(lineOf(save.changes[0]))?.unsent === save),
  );

  const ofDeletedEvents = useOutboxState((state) => state.saves).filter(
    (save) =>
      isInTrouble(save) && save.meetId === event.meetId && !findById(desk.snapshot.events, save.eventId),
  );

  return (
    <>
      <View style={styles.bar}>
        <View style={styles.status}>
          <EventStatusBadge status={event.status} />
        </View>
        {event.status === 'in_progress' && (
          <Chip
            label={t('entry.footer.unofficial')}
            disabled={unofficial.isPending}
            onPress={() => unofficial.mutate({ id: event.id })}
          />
        )}
        {measureOf(event) === 'distance' && event.status !== 'official' && (
          <ChipRow
            wrap
            label={t('entry.unit.label')}
            options={UNITS.map((value) => ({ value, label: t(`entry.unit.${value}`) }))}
            value={unit ?? ''}
            onChange={(value: string) => desk.keep(UNIT_SLOT, { fields: { unit: value } })}
          />
        )}
        {measureOf(event) === 'time' && event.kind !== 'xc' && event.status !== 'official' && (
          <Chip
            label={t('entry.unit.hand')}
            icon="stopwatch-outline"
            selected={unit === 'hand'}
            onPress={() => (unit ? desk.drop(UNIT_SLOT) : desk.keep(UNIT_SLOT, { fields: { unit: 'hand' } }))}
          />
        )}
      </View>
      {unofficial.error && <Notice tint="error" message={errorMessage(unofficial.error)} />}
      {[...lineless, ...ofDeletedEvents].map((save) => (
        <StopNotice key={save.id} save={save} roster={roster} standsAlone />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  status: { flexGrow: 1, minHeight: TOUCH_TARGET, alignItems: 'flex-start', justifyContent: 'center' },
});
