import { partsOf } from '@tfr/rules';
import { useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { column, spacing, useTheme } from '../../../theme';
import { ChutePanel } from './chute/ChutePanel';
import { useDesk, useSheet } from './desk/context';
import { keepTextInReach } from './desk/unsent';
import { DetailsSheet } from './details/DetailsSheet';
import { EntryFooter } from './EntryFooter';
import { AthleteFinder } from './finder/AthleteFinder';
import { RelayFinder } from './finder/RelayFinder';
import { LineList } from './lines/LineList';
import { MultiOverview } from './MultiOverview';
import { SheetHeader } from './SheetHeader';

interface WorksheetProps {
  onPublish: () => void;
  onOpenEvent: (eventId: string) => void;
}

/** Everything under the header: the part of the screen that each save draws again. */
export function Worksheet({ onPublish, onOpenEvent }: WorksheetProps): ReactElement {
  const { colors } = useTheme();
  const { desk, cursor } = useDesk();
  const sheet = useSheet();
  const { event } = sheet;
  const { meet, version, events } = desk.snapshot;
  useEffect(() => desk.outbox.caughtUp(meet.id, version), [desk, meet.id, version, sheet]);
  useEffect(() => keepTextInReach(desk), [desk, sheet]);
  const detailed = sheet.lineByKey.get(useStore(cursor.store, ({ detailsOf }) => detailsOf ?? ''));

  const parts = partsOf(event, events);
  const Adder = event.kind === 'xc' ? ChutePanel : event.relay ? RelayFinder : AthleteFinder;
  return (
    <View style={styles.footerFirst}>
      <EntryFooter sheet={sheet} onPublish={onPublish} />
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
      {detailed && (
        <DetailsSheet
          key={detailed.key}
          line={detailed}
          sheet={sheet}
          onClose={() => cursor.showDetails(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // In the order of Tab, Publish then comes just before the finder, and not after every line.
  footerFirst: { flex: 1, flexDirection: 'column-reverse' },
  adder: { flexGrow: 0, borderBottomWidth: 1 },
  adderContent: { ...column, gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
