import { measureOf, type MeetEvent } from '@tfr/rules';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton, List, Notice, RowSurface, Segmented, Text, Touchable } from '../../../../components';
import { useApiMutation } from '../../../../hooks/useApiMutation';
import { spacing } from '../../../../theme';
import { formatVenueTime } from '../../../../utils/dates';
import { eventTitle } from '../../../../utils/wording';
import { EditorScreen, useEditor } from '../../form';
import { meetScreen, named, useAsOpened, type MeetScreenProps } from '../meetScreen';
import { optionsOf } from '../options';

const AREAS = ['track', 'field'] as const;
type Area = (typeof AREAS)[number];

/** Races and field events run side by side, so moving one of either leaves the other's times alone. */
const areaOf = (event: MeetEvent): Area | undefined =>
  event.kind === 'multi' ? undefined : measureOf(event) === 'time' ? 'track' : 'field';

function Reorder({ snapshot, sessionId }: MeetScreenProps<'Reorder'>): ReactElement {
  const { t } = useTranslation();
  const opened = useAsOpened(snapshot.events.filter((event) => event.sessionId === sessionId));
  const [events, setEvents] = useState(opened);
  const [lifted, setLifted] = useState<number>();
  const areas = AREAS.filter((option) => opened.some((event) => areaOf(event) === option));
  const [area, setArea] = useState(areas[0]);
  const isShown = (event: MeetEvent): boolean => areaOf(event) === area;
  const [shown, slots] = [events.filter(isShown), opened.filter(isShown)];
  const changed = events.some((event, index) => event !== opened[index]);
  const editor = useEditor(changed);
  const reorder = useApiMutation('POST /sessions/:id/reorder');

  function move(from: number, to: number): void {
    const moved = [...shown];
    moved.splice(to, 0, ...moved.splice(from, 1));
    setEvents(events.map((event) => (isShown(event) && moved.shift()) || event));
    setLifted(undefined);
  }

  return (
    <EditorScreen
      title={t('setup.reorder.title')}
      subtitle={named(snapshot.sessions, sessionId).name}
      editor={editor}
      submitLabel={t('setup.reorder.save')}
      canSubmit={changed}
      onSubmit={() =>
        void editor.finish((query) =>
          reorder.mutateAsync({ id: sessionId, query, body: { eventIds: events.map(({ id }) => id) } }),
        )
      }
    >
      <List
        data={shown}
        keyExtractor={(event) => event.id}
        holdsPlace={false}
        header={
          <>
            {areas.length > 1 && (
              <Segmented
                label={t('setup.reorder.which')}
                options={optionsOf(areas, (option) => t(`setup.event.kinds.${option}`))}
                value={area}
                onChange={(chosen) => {
                  setArea(chosen);
                  setLifted(undefined);
                }}
              />
            )}
            <Notice message={t('setup.reorder.hint')} />
          </>
        }
        renderItem={({ item, index }) => {
          const name = eventTitle(item, t);
          return (
            <RowSurface highlighted={index === lifted} style={styles.row}>
              <Touchable
                aria-label={t(lifted === undefined ? 'setup.reorder.lift' : 'setup.reorder.drop', { name })}
                onPress={() => (lifted === undefined ? setLifted(index) : move(lifted, index))}
                style={styles.main}
              >
                <Text variant="caption" weight={600} tone="secondary" tabular>
                  {index === lifted
                    ? t('setup.reorder.lifted')
                    : formatVenueTime((slots[index] ?? item).scheduledAt, snapshot.meet.timeZone)}
                </Text>
                <Text variant="label">{name}</Text>
              </Touchable>
              <IconButton
                icon="arrow-up"
                tone="accentText"
                label={t('setup.reorder.up', { name })}
                disabled={index === 0}
                onPress={() => move(index, index - 1)}
              />
              <IconButton
                icon="arrow-down"
                tone="accentText"
                label={t('setup.reorder.down', { name })}
                disabled={index === shown.length - 1}
                onPress={() => move(index, index + 1)}
              />
            </RowSurface>
          );
        }}
      />
    </EditorScreen>
  );
}

export const ReorderScreen = meetScreen(Reorder);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 0, padding: 0 },
  main: { flex: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
