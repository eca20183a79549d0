import { LIMITS } from '@tfr/contract/limits';
import { competitorName, measureOf, windCounts } from '@tfr/rules';
import { readKeyedSplit } from '@tfr/rules/entry';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Sheet, SwitchRow } from '../../../../components';
import { splitName } from '../../../cross-country/raceWording';
import { FieldRow, TextInput } from '../../form';
import { SubmitContext } from '../../form/field';
import { splitPoints } from '../desk/chute';
import { useDesk, useDraft } from '../desk/context';
import { removeLine } from '../desk/edits';
import { windIsPerHeat } from '../desk/wind';
import type { EntrySheet, Line } from '../desk/entrySheet';
import { detailsSlot } from '../desk/slots';
import { WindField } from '../WindField';
import { nameOf, spelledOut } from '../wording';
import { AthleteSearch } from './AthleteSearch';
import { hasBar, takesAttempts } from './attempts';
import { idsIn, lacksTime, readSeries, splitField } from './detailFields';
import { RelayRunners } from './RelayRunners';
import { useDetailsForm } from './useDetailsForm';

interface DetailsSheetProps {
  line: Line;
  sheet: EntrySheet;
  onClose: () => void;
}

/** Everything on a row but its mark. */
export function DetailsSheet({ line, sheet, onClose }: DetailsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { desk } = useDesk();
  const { key, row, result } = line;
  const { event, roster } = sheet;
  const isChute = event.kind === 'xc';
  const [miles] = useState(() => splitPoints(sheet, []));
  const { form, save } = useDetailsForm(line, miles, onClose);
  const { control, setValue } = form;
  const texts = useWatch({ control });
  const { errors } = useFormState({ control });
  const isEdited = !!useDraft(detailsSlot(key));

  const closeAfter = (act: () => void) => (): void => {
    act();
    onClose();
  };
  const readsAs = (mile: number): string | undefined => {
    const text = texts[splitField(mile)] ?? '';
    const reading = readKeyedSplit(text, mile);
    const mark = reading.kind === 'read' ? reading.markText : text;
    return mark === text ? undefined : t('entry.mark.reads', { mark });
  };
  const attemptsHint = (): string => {
    const read = readSeries(desk, texts.attempts ?? '', row, t);
    const mark = typeof read === 'object' && read.markText !== row.markText && read.markText;
    if (mark) return t('entry.attempts.becomes', { mark: spelledOut(mark, 'distance', t) });
    return t(hasBar(event) ? 'entry.attempts.barHint' : 'entry.attempts.hint');
  };
  const switchFor = (name: 'noTime' | 'nonScoring'): ComponentProps<typeof SwitchRow> => ({
    label: t(`entry.details.${name}`),
    hint: t(`entry.details.${name}Hint`),
    value: !!texts[name],
    onChange: (isOn) => setValue(name, isOn ? 'yes' : ''),
  });
  const whole = { control, inputMode: 'numeric' } as const;
  const footer = (
    <>
      {!!errors.root?.message && <Notice tint="error" message={errors.root.message} />}
      <Button label={t('common.save')} onPress={save} />
    </>
  );

  return (
    <Sheet visible title={competitorName(row, roster)} onClose={onClose} footer={footer}>
      <SubmitContext value={save}>
        <TextInput
          {...whole}
          name="place"
          label={t('entry.details.place')}
          hint={t('entry.details.placeHint')}
          placeholder={`${result?.place ?? ''}`}
        />
        {measureOf(event) === 'time' && lacksTime(row) && <SwitchRow {...switchFor('noTime')} />}
        {!isChute && (
          <FieldRow>
            <TextInput
              {...whole}
              name="heat"
              label={t(event.kind === 'field' ? 'entry.details.flight' : 'entry.details.heat')}
            />
            {event.kind !== 'field' && <TextInput {...whole} name="lane" label={t('entry.details.lane')} />}
          </FieldRow>
        )}
        {takesAttempts(event) && (
          <TextInput
            control={control}
            name="attempts"
            label={t('entry.attempts.label')}
            hint={attemptsHint()}
            autoCapitalize="characters"
          />
        )}
        {miles.map((mile) => (
          <TextInput
            key={mile}
            control={control}
            name={splitField(mile)}
            label={splitName(mile, t)}
            hint={readsAs(mile)}
            inputMode="decimal"
          />
        ))}
        {windCounts(event) && !windIsPerHeat(event) && (
          <WindField
            label={t('entry.wind.label')}
            value={texts.wind ?? ''}
            onChangeText={(text) => setValue('wind', text)}
            onSubmitEditing={save}
          />
        )}
        {event.kind === 'multi_part' && (
          <TextInput
            {...whole}
            name="multiPoints"
            label={t('entry.details.points')}
            hint={t('entry.details.pointsHint')}
          />
        )}
        {row.relay && (
          <>
            <TextInput
              control={control}
              name="letter"
              label={t('entry.details.letter')}
              autoCapitalize="characters"
            />
            <RelayRunners
              sheet={sheet}
              schoolId={row.relay.schoolId}
              ids={idsIn(texts.runners)}
              onChange={(ids) => setValue('runners', ids.join(' '))}
            />
          </>
        )}
        <TextInput
          control={control}
          name="note"
          label={t('entry.details.note')}
          hint={t('entry.details.noteHint')}
          maxLength={LIMITS.noteLength}
          autoCorrect
        />
        <SwitchRow {...switchFor('nonScoring')} />
        {result && !row.relay && (
          <AthleteSearch
            label={t('entry.details.otherAthlete')}
            hint={
              texts.athleteId === row.athleteId
                ? undefined
                : t('entry.details.movesTo', { name: nameOf(texts.athleteId ?? '', roster) })
            }
            sheet={sheet}
            onPick={({ id }) => setValue('athleteId', id)}
          />
        )}
        {isEdited && (
          <Button
            variant="plain"
            label={t('entry.details.discard')}
            onPress={closeAfter(() => desk.drop(detailsSlot(key)))}
          />
        )}
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('entry.details.remove')}
          onPress={closeAfter(() => removeLine(desk, key))}
        />
      </SubmitContext>
    </Sheet>
  );
}
