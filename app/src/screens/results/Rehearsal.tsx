import type { MeetEvent, MeetView } from '@tfr/rules';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { EventBody } from './EventBody';
import { EventPager } from './EventPager';
import { EventStatusStrip } from './EventStatusStrip';

const PAUSE_MS = 150;

/** Since the page loaded. */
const rehearsed = new Set<MeetEvent['kind']>();

/**
 * A browser compiles code as it first runs, so the first event opened would take twice as long as the next. While
 * the reader looks over the meet, this draws one event of each kind, and takes it away before it is painted.
 */
export function Rehearsal({ view }: { view: MeetView }): ReactElement | null {
  const [event, setEvent] = useState<MeetEvent>();
  const next = view.events.find(
    ({ kind, status }) => status !== 'scheduled' && kind !== 'multi_part' && !rehearsed.has(kind),
  );
  useEffect(() => {
    if (!next || Platform.OS !== 'web') return undefined;
    const timer = setTimeout(() => {
      rehearsed.add(next.kind);
      setEvent(next);
    }, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [next]);

  if (!event) return null;
  return (
    <View aria-hidden style={styles.stage} ref={() => setEvent(undefined)}>
      <EventPager events={view.events} current={event} onTurn={setEvent} />
      <EventStatusStrip event={event} timeZone={view.meet.timeZone} />
      <EventBody view={view} event={event} />
    </View>
  );
}

const styles = StyleSheet.create({ stage: { position: 'absolute', inset: 0 } });
