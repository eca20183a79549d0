import { athleteName, type Athlete } from '@tfr/rules';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button, Notice, Text } from '../../../../components';
import { spacing } from '../../../../theme';
import { dotted, ordinal } from '../../../../utils/wording';
import { nextPlace } from '../desk/chute';
import { useCursorStop, useDesk } from '../desk/context';
import type { EntrySheet } from '../desk/entrySheet';
import { AthleteChoices } from '../finder/AthleteChoices';
import { BibOrNameField } from '../finder/BibOrNameField';
import { lookUp } from '../finder/lookUp';
import { NewcomerSheet } from '../finder/NewcomerSheet';
import { KeypadField } from '../KeypadField';
import { MarkQuestion } from '../MarkQuestion';
import { readWholeNumber } from '../wholeNumber';
import { spelledOut, whoIs } from '../wording';
import { ChutePoints } from './ChutePoints';
import { CHUTE_TIME, useChute } from './useChute';

/** It folds away while a line is edited, which a phone has no room for beside its keyboard. */
export function ChutePanel({ sheet }: { sheet: EntrySheet }): ReactElement {
  const { t } = useTranslation();
  const { cursor } = useDesk();
  const isOnALine = useStore(cursor.store, ({ line }) => line !== undefined);
  if (!isOnALine) return <ChuteFields sheet={sheet} />;
  return (
    <Button
      variant="secondary"
      icon="flag-outline"
      label={t('entry.chute.back')}
      onPress={() => cursor.leaveLines()}
    />
  );
}

/** Bib, time, Enter: each runner takes the next place. A typed place puts a missed runner in. */
function ChuteFields({ sheet }: { sheet: EntrySheet }): ReactElement {
  const { t } = useTranslation();
  const chute = useChute();
  const timeInput = useCursorStop(CHUTE_TIME);
  const [isAdding, setAdding] = useState(false);
  const { fields, snag, set, record } = chute;
  const [runner, reading] = [chute.runnerOf(fields), chute.readTime(fields)];

  const next = nextPlace(sheet);
  const place = readWholeNumber(fields.place) ?? next;
  const isInsert = place < next && sheet.lines.some(({ result }) => result?.place === place);
  const finishLabel = t(isInsert ? 'entry.chute.insert' : 'entry.chute.record', { place: ordinal(place, t) });
  // Suggestions for every digit of a bib would make the screen jump all through the race.
  const needsChoice = !runner && (snag?.kind === 'runner' || /\p{L}/u.test(fields.bib));
  const choices = needsChoice ? lookUp(fields.bib, sheet).matches : [];
  const pick = (athlete: Athlete): void => {
    set({ athleteId: athlete.id, bib: athlete.bib ?? athlete.last });
    chute.submitBib();
  };

  return (
    <>
      <ChutePoints sheet={sheet} mile={fields.mile} bibsOnly={!!fields.bibsOnly} onChange={set} />
      <View style={styles.fields}>
        <BibOrNameField
          label={t('entry.chute.bib')}
          value={fields.bib}
          onChangeText={(bib) => set({ bib, athleteId: '' })}
          onSubmitEditing={chute.submitBib}
          containerStyle={styles.wide}
        />
        {(!fields.bibsOnly || !!fields.mile || !!fields.time) && (
          <KeypadField
            ref={timeInput}
            label={t('entry.mark.time')}
            value={fields.time}
            onChangeText={(time) => set({ time })}
            onSubmitEditing={() => record()}
            containerStyle={styles.wide}
          />
        )}
        {!fields.mile && (
          <KeypadField
            label={t('entry.chute.place')}
            inputMode="numeric"
            placeholder={String(next)}
            value={fields.place}
            onChangeText={(typed) => set({ place: typed })}
            onSubmitEditing={() => record()}
            containerStyle={styles.narrow}
          />
        )}
      </View>
      <Text role="status" variant="label" tone={runner ? 'text' : 'muted'} tabular style={styles.reading}>
        {dotted(
          runner && athleteName(runner),
          runner && whoIs({ athleteId: runner.id }, sheet.roster, t, true),
          reading.kind === 'read' && spelledOut(reading.markText, 'time', t),
        )}
      </Text>
      {snag?.kind === 'time' && <MarkQuestion reading={snag.reading} measure="time" onAnswer={record} />}
      {snag?.kind === 'problem' && <Notice tint="error" message={snag.message} />}
      {snag?.kind === 'runner' && (
        <Notice
          tint="error"
          message={t(choices.length ? 'entry.chute.unsure' : 'entry.chute.unknown', { query: fields.bib })}
        />
      )}
      {needsChoice ? (
        <>
          <AthleteChoices athletes={choices} roster={sheet.roster} onPick={pick} />
          <Button
            variant="plain"
            icon="person-add-outline"
            label={t('entry.finder.add')}
            onPress={() => setAdding(true)}
          />
        </>
      ) : (
        <Button label={fields.mile ? t('entry.chute.recordSplit') : finishLabel} onPress={() => record()} />
      )}
      {isAdding && (
        <NewcomerSheet query={fields.bib} sheet={sheet} onAdded={pick} onClose={() => setAdding(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: spacing.sm },
  wide: { flex: 5 },
  narrow: { flex: 3 },
  reading: { minHeight: 20 },
});
