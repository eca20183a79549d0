import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton, List, Notice, RowSurface, Text, Touchable } from '../../../../components';
import { useApiMutation } from '../../../../hooks/useApiMutation';
import { spacing } from '../../../../theme';
import { formatVenueTime } from '../../../../utils/dates';
import { eventTitle } from '../../../../utils/wording';
import { EditorScreen, useEditor } from '../../form';
import { meetScreen, named, useAsOpened, type MeetScreenProps } from '../meetScreen';

function Reorder({ snapshot, sessionId }: MeetScreenProps<'Reorder'>): ReactElement {
  const { t } = useTranslation();
  const opened = useAsOpened(snapshot.events.filter((event) => event.sessionId === sessionId));
  const [events, setEvents] = useState(opened);
  const [lifted, setLifted] = useState<number>();
  const changed = events.some((event, index) => event !== opened[index]);
  const editor = useEditor(changed);
  const reorder = useApiMutation('POST /sessions/:id/reorder');

  function move(from: number, to: number): void {
    const moved = [...events];
    moved.splice(to, 0, ...moved.splice(from, 1));
    setEvents(moved);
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
        data={events}
        keyExtractor={(event) => event.id}
        maintainVisibleContentPosition={{ disabled: true }}
        header={<Notice message={t('setup.reorder.hint')} />}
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
                    : formatVenueTime((opened[index] ?? item).scheduledAt, snapshot.meet.timeZone)}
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
                disabled={index === events.length - 1}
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
