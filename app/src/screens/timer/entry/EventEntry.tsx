import type { MeetSnapshot } from '@tfr/contract/feed';
import { partsOf, type MeetEvent } from '@tfr/rules';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton, Screen } from '../../../components';
import type { Outbox } from '../../../services/outbox/outbox';
import { column, spacing, useTheme } from '../../../theme';
import { eventTitle } from '../../../utils/wording';
import { ChutePanel } from './chute/ChutePanel';
import { DeskContext } from './desk/context';
import { Cursor } from './desk/cursor';
import { Desk } from './desk/desk';
import { saveTypedMark } from './desk/edits';
import { keepTextInReach } from './desk/unsent';
import { DetailsSheet } from './details/DetailsSheet';
import { EntryFooter } from './EntryFooter';
import { AthleteFinder } from './finder/AthleteFinder';
import { RelayFinder } from './finder/RelayFinder';
import { HistorySheet } from './history/HistorySheet';
import { LineList } from './lines/LineList';
import { MultiOverview } from './MultiOverview';
import { PublishSheet } from './publish/PublishSheet';
import { SheetHeader } from './SheetHeader';

interface EventEntryProps {
  outbox: Outbox;
  snapshot: MeetSnapshot;
  event: MeetEvent;
  refetch: () => Promise<void>;
  onOpenEvent: (eventId: string) => void;
}

export function EventEntry({ outbox, snapshot, event, refetch, onOpenEvent }: EventEntryProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [context] = useState(() => ({ desk: new Desk(outbox, snapshot, event), cursor: new Cursor() }));
  const { desk, cursor } = context;

  const sheet = useStore(outbox.store, () => desk.follow(snapshot, event).sheet);
  useEffect(() => outbox.caughtUp(snapshot.meet.id, snapshot.version), [outbox, snapshot, sheet]);
  useEffect(() => keepTextInReach(desk), [desk, sheet]);
  const detailed = sheet.lineByKey.get(useStore(cursor.store, ({ detailsOf }) => detailsOf ?? ''));
  const [shown, show] = useState<'publish' | 'history'>();
  const close = (): void => show(undefined);
  // On a phone a tap leaves the focus in the field, so its text is saved here.
  const finishTyping = (): void => {
    saveTypedMark(desk, cursor.lastLine ?? '');
    Keyboard.dismiss();
  };
  const goTo = (other: MeetEvent | undefined): void => {
    finishTyping();
    if (other) onOpenEvent(other.id);
  };
  const startPublishing = (): void => {
    finishTyping();
    show('publish');
  };

  const parts = partsOf(event, snapshot.events);
  const position = snapshot.events.indexOf(event);
  const [previous, next] = [snapshot.events[position - 1], snapshot.events[position + 1]];
  const Adder = event.kind === 'xc' ? ChutePanel : event.relay ? RelayFinder : AthleteFinder;
  const actions = (
    <>
      <IconButton icon="time-outline" label={t('entry.history.title')} onPress={() => show('history')} />
      <IconButton
        icon="chevron-back"
        label={t('entry.previous')}
        disabled={!previous}
        onPress={() => goTo(previous)}
      />
      <IconButton
        icon="chevron-forward"
        label={t('entry.next')}
        disabled={!next}
        onPress={() => goTo(next)}
      />
    </>
  );

  return (
    <DeskContext value={context}>
      <Screen title={eventTitle(event, t)} subtitle={snapshot.meet.name} actions={actions}>
        <View style={styles.footerFirst}>
          <EntryFooter sheet={sheet} onPublish={startPublishing} />
          <View style={styles.fill}>
            {parts.length === 0 && event.status !== 'official' && (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                style={[styles.adder, { backgroundColor: colors.surface, borderColor: colors.border }]}
                contentContainerStyle={styles.adderContent}
              >
                <Adder sheet={sheet} />
              </ScrollView>
            )}
            {parts.length ? (
              <MultiOverview sheet={sheet} parts={parts} onOpen={onOpenEvent} />
            ) : (
              <LineList sheet={sheet} header={<SheetHeader sheet={sheet} />} />
            )}
          </View>
        </View>
      </Screen>

      {detailed && (
        <DetailsSheet
          key={detailed.key}
          line={detailed}
          sheet={sheet}
          onClose={() => cursor.showDetails(undefined)}
        />
      )}
      {shown === 'publish' && (
        <PublishSheet sheet={sheet} snapshot={snapshot} refetch={refetch} onClose={close} />
      )}
      {shown === 'history' && (
        <HistorySheet sheet={sheet} timeZone={snapshot.meet.timeZone} onClose={close} />
      )}
    </DeskContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // In the order of Tab, Publish then comes just before the finder, and not after every line.
  footerFirst: { flex: 1, flexDirection: 'column-reverse' },
  adder: { flexGrow: 0, borderBottomWidth: 1 },
  adderContent: { ...column, gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
