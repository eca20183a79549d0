import {
  competitorKey,
  competitorName,
  findById,
  measureOf,
  type MeetView,
  type ResultRow,
} from '@tfr/rules';
import { advance, seedPositions, startsInLanes, USUAL_LANES, usualRule } from '@tfr/rules/programme';
import { earlierRounds } from '@tfr/rules/schedule';
import { Fragment, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Card, EmptyState, ListRow, Notice, SectionHeading, Text } from '../../../../components';
import { useApiMutation } from '../../../../hooks/useApiMutation';
import { dotted, eventTitle, sentence } from '../../../../utils/wording';
import { ChoiceInput, FieldRow, FormScreen, NumberInput, useStableIds, useZodForm } from '../../form';
import { CheckRow } from '../CheckRow';
import { meetScreen, named, type MeetScreenProps } from '../meetScreen';

const spots = z.int().min(0).max(100);
const fillForm = z.object({
  sourceId: z.string(),
  perHeat: spots,
  byMark: spots,
  lanes: spots.min(1).nullable(),
  /** The tied rows that the referee has let through. */
  admitted: z.array(z.string()),
});

/** A round's rows, each in the heat that was typed for it or else in the heat of its entry. */
function rowsInHeats({ results, entries }: MeetView, eventId = ''): ResultRow[] {
  const heats = new Map(entries[eventId]?.map((entry) => [competitorKey(entry), entry.heat]));
  return (results[eventId]?.rows ?? []).map((row) => ({
    ...row,
    heat: row.heat ?? heats.get(competitorKey(row)),
  }));
}

function FillFinal({ snapshot, eventId }: MeetScreenProps<'FillFinal'>): ReactElement {
  const { t } = useTranslation();
  const event = named(snapshot.events, eventId);
  const sources = earlierRounds(event, snapshot.events);
  const heats =
    measureOf(event) === 'time'
      ? new Set(rowsInHeats(snapshot, sources[0]?.id).map((row) => row.heat ?? 1)).size
      : 1;
  const form = useZodForm(fillForm, {
    sourceId: sources[0]?.id ?? '',
    ...usualRule(heats, event.round === 'semi' ? 2 * USUAL_LANES : USUAL_LANES),
    lanes: startsInLanes(event) ? USUAL_LANES : null,
    admitted: [],
  });
  const { control } = form;
  const idFor = useStableIds();
  const replace = useApiMutation('PUT /events/:id/entries');

  const typed = useWatch({ control });
  const { admitted = [] } = typed;
  const rule = fillForm.safeParse(typed).data;
  const source = findById(sources, typed.sourceId);
  const rows = rowsInHeats(snapshot, source?.id);
  const { qualifiers, ties } =
    source && rule ? advance(source, rows, rule, new Set(admitted)) : { qualifiers: [], ties: [] };
  const positions = rule?.lanes ? seedPositions(qualifiers.length, rule.lanes, event.round === 'final') : [];
  const entries = qualifiers.map(({ row: { id, athleteId, relay } }, seed) => ({
    id: idFor(id),
    athleteId,
    relay,
    ...positions[seed],
  }));
  const replaced = snapshot.entries[eventId]?.length ?? 0;
  const schoolOf = (row: ResultRow): string | undefined =>
    row.relay ? undefined : findById(snapshot.schools, row.schoolId)?.name;

  return (
    <FormScreen
      title={t('setup.fill.title')}
      subtitle={eventTitle(event, t)}
      form={form}
      submitLabel={t('setup.entries.save', { count: entries.length })}
      canSubmit={!rule || (entries.length > 0 && ties.every((tie) => tie.settled))}
      save={(_, query) =>
        replace.mutateAsync({ id: eventId, query, body: { entries, baseVersion: event.version } })
      }
    >
      <Card>
        {sources.length > 1 && (
          <ChoiceInput
            chips
            control={control}
            name="sourceId"
            label={t('setup.fill.from')}
            options={sources.map((round) => ({ value: round.id, label: eventTitle(round, t) }))}
          />
        )}
        <FieldRow>
          <NumberInput control={control} name="perHeat" label={t('setup.fill.perHeat')} />
          <NumberInput control={control} name="byMark" label={t('setup.fill.byMark')} />
        </FieldRow>
        <NumberInput
          control={control}
          name="lanes"
          label={t('setup.fill.lanes')}
          hint={t('setup.fill.lanesHint')}
        />
      </Card>
      {rows.length === 0 && (
        <EmptyState
          icon="hourglass-outline"
          title={t('setup.fill.noMarks')}
          message={t('setup.fill.noMarksHint')}
        />
      )}
      {rows.length > 0 && source?.status !== 'official' && (
        <Notice tint="warning" message={t('setup.fill.notOfficial')} />
      )}
      {replaced > 0 && <Notice message={t('setup.fill.replaces', { count: replaced })} />}
      {ties.map((tie) => (
        <Fragment key={tie.heat}>
          <Notice
            tint={tie.settled ? 'success' : 'warning'}
            title={tie.heat ? t('setup.fill.tieInHeat', { heat: tie.heat }) : t('setup.fill.tie')}
            message={t('setup.fill.tieHint', { count: tie.spots, level: tie.rows.length })}
          />
          {tie.rows.map((row) => (
            <CheckRow
              key={row.id}
              title={competitorName(row, snapshot)}
              detail={schoolOf(row)}
              figure={row.markText}
              checked={admitted.includes(row.id)}
              onChange={(goesThrough) =>
                form.setValue(
                  'admitted',
                  goesThrough ? [...admitted, row.id] : admitted.filter((id) => id !== row.id),
                  { shouldDirty: true },
                )
              }
            />
          ))}
        </Fragment>
      ))}
      {qualifiers.length > 0 && (
        <SectionHeading title={t('setup.fill.through')} detail={t('setup.fill.key')} />
      )}
      {qualifiers.map(({ row, by }, seed) => {
        const name = competitorName(row, snapshot);
        const position = positions[seed];
        const detail = dotted(position && t('setup.entries.position', position), schoolOf(row));
        return (
          <ListRow
            key={row.id}
            title={name}
            detail={detail}
            label={sentence(name, detail, row.markText, t(`setup.fill.by.${by}`))}
            trailing={<Text variant="figure">{t(`setup.fill.marked.${by}`, { mark: row.markText })}</Text>}
          />
        );
      })}
    </FormScreen>
  );
}

export const FillFinalScreen = meetScreen(FillFinal);
