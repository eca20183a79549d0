import { competitorKey } from '@tfr/rules';
import { startsInLanes, USUAL_LANES } from '@tfr/rules/programme';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, ChipRow, Notice, SubTabs } from '../../../../components';
import { useApiMutation } from '../../../../hooks/useApiMutation';
import { column, spacing } from '../../../../theme';
import { eventTitle } from '../../../../utils/wording';
import { EditorScreen, useEditor, useStableIds } from '../../form';
import { FieldFrame } from '../../form/FieldFrame';
import { meetScreen, named, type MeetScreenProps } from '../meetScreen';
import { optionsOf } from '../options';
import { AthleteChooser } from './AthleteChooser';
import { EnteredList } from './EnteredList';
import { RelayChooser } from './RelayChooser';
import { draftOf, entryOf, entryProblems, withEntered, type DraftEntry } from './startList';

const LANE_COUNTS = [0, 4, 6, 8, 9];

const spelt = (drafts: DraftEntry[]): string =>
  drafts
    .map((draft) => [competitorKey(draft), draft.heat, draft.lane].join())
    .sort()
    .join();

function Entries({ snapshot, eventId }: MeetScreenProps<'Entries'>): ReactElement {
  const { t } = useTranslation();
  const event = named(snapshot.events, eventId);
  const storedEntries = snapshot.entries[eventId];
  const stored = useMemo(() => (storedEntries ?? []).map(draftOf), [storedEntries]);
  // Until the timer edits, the list follows the server's.
  const [edit, setEdit] = useState<{ drafts: DraftEntry[]; base: DraftEntry[] }>();
  const { drafts, base } = edit ?? { drafts: stored, base: stored };
  const setDrafts = (edited: DraftEntry[]): void => setEdit({ drafts: edited, base });

  const [tab, setTab] = useState<'choose' | 'entered'>(stored.length ? 'entered' : 'choose');
  const [laneCount, setLaneCount] = useState(startsInLanes(event) ? USUAL_LANES : 0);
  const idFor = useStableIds();
  const changed = spelt(drafts) !== spelt(stored);
  const overtaken = changed && base !== stored && spelt(base) !== spelt(stored);
  const problems = useMemo(() => entryProblems(drafts), [drafts]);
  const editor = useEditor(changed);
  const replace = useApiMutation('PUT /events/:id/entries');

  const Chooser = event.relay ? RelayChooser : AthleteChooser;
  const lanes = t('setup.entries.lanes');
  const settings = event.kind !== 'xc' && event.kind !== 'multi' && (
    <FieldFrame label={lanes}>
      <ChipRow
        wrap
        label={lanes}
        options={optionsOf(LANE_COUNTS, (count) => (count ? String(count) : t('setup.entries.noLanes')))}
        value={laneCount}
        onChange={setLaneCount}
      />
    </FieldFrame>
  );

  return (
    <EditorScreen
      title={t('setup.entries.title')}
      subtitle={eventTitle(event, t)}
      headerExtension={
        <SubTabs
          label={t('setup.entries.title')}
          options={[
            { value: 'choose', label: t('setup.entries.choose'), icon: 'person-add-outline' },
            {
              value: 'entered',
              label: t('setup.entries.startList', { count: drafts.length }),
              icon: 'list-outline',
            },
          ]}
          value={tab}
          onChange={setTab}
        />
      }
      editor={editor}
      submitLabel={t('setup.entries.save', { count: drafts.length })}
      canSubmit={!!edit && !overtaken && problems.size === 0}
      problem={problems.size ? t('setup.entries.hasProblems', { count: problems.size }) : undefined}
      onSubmit={() =>
        void editor.finish((query) =>
          replace.mutateAsync({
            id: eventId,
            query,
            body: { entries: drafts.map(entryOf), baseVersion: event.version },
          }),
        )
      }
    >
      {overtaken && (
        <View style={styles.notice}>
          <Notice tint="warning" message={t('setup.entries.overtaken', { count: stored.length })}>
            <Button
              variant="secondary"
              label={t('setup.entries.takeTheirs')}
              onPress={() => setEdit(undefined)}
            />
            <Button
              variant="secondary"
              label={t('setup.entries.keepMine')}
              onPress={() => setEdit({ drafts, base: stored })}
            />
          </Notice>
        </View>
      )}
      {tab === 'entered' ? (
        <EnteredList
          drafts={drafts}
          problems={problems}
          roster={snapshot}
          onChange={setDrafts}
          onAdd={() => setTab('choose')}
        />
      ) : (
        <Chooser
          event={event}
          roster={snapshot}
          entered={new Map(drafts.map((draft) => [competitorKey(draft), draft]))}
          settings={settings}
          onEnter={(competitors) => setDrafts(withEntered(drafts, competitors, laneCount, idFor))}
          onWithdraw={(competitor) =>
            setDrafts(drafts.filter((draft) => competitorKey(draft) !== competitorKey(competitor)))
          }
        />
      )}
    </EditorScreen>
  );
}

export const EntriesScreen = meetScreen(Entries);

const styles = StyleSheet.create({ notice: { ...column, padding: spacing.md, paddingBottom: 0 } });
