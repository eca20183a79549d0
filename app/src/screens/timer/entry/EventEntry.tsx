import type { MeetSnapshot } from '@tfr/contract/feed';
import type { MeetEvent } from '@tfr/rules';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { IconButton, Screen } from '../../../components';
import type { Outbox } from '../../../services/outbox/outbox';
import { eventTitle } from '../../../utils/wording';
import { DeskContext } from './desk/context';
import { Cursor } from './desk/cursor';
import { Desk } from './desk/desk';
import { saveTypedMark } from './desk/edits';
import { HistorySheet } from './history/HistorySheet';
import { PublishSheet } from './publish/PublishSheet';
import { Worksheet } from './Worksheet';

interface EventEntryProps {
  outbox: Outbox;
  snapshot: MeetSnapshot;
  event: MeetEvent;
  refetch: () => Promise<void>;
  onOpenEvent: (eventId: string) => void;
}

export function EventEntry({ outbox, snapshot, event, refetch, onOpenEvent }: EventEntryProps): ReactElement {
  const { t } = useTranslation();
  const [context] = useState(() => ({ desk: new Desk(outbox, snapshot, event), cursor: new Cursor() }));
  const { desk, cursor } = context;
  desk.follow(snapshot, event);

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

  const position = snapshot.events.indexOf(event);
  const [previous, next] = [snapshot.events[position - 1], snapshot.events[position + 1]];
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
        <Worksheet onPublish={startPublishing} onOpenEvent={onOpenEvent} />
      </Screen>
      {shown === 'publish' && <PublishSheet snapshot={snapshot} refetch={refetch} onClose={close} />}
      {shown === 'history' && <HistorySheet timeZone={snapshot.meet.timeZone} onClose={close} />}
    </DeskContext>
  );
}
