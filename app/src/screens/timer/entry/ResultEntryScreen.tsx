import { findById, type Roster } from '@tfr/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState, LoadingState, Screen, ScrollBody } from '../../../components';
import { useMeet } from '../../../hooks/useMeet';
import { useOutbox, useOutboxState } from '../../../hooks/useOutbox';
import type { ScreenPropsOf } from '../../../navigation/types';
import { errorMessage } from '../../../utils/errorMessage';
import { TimerGate } from '../sign-in/TimerGate';
import { EventEntry } from './EventEntry';
import { StopNotice } from './lines/StopNotice';

export function ResultEntryScreen(props: ScreenPropsOf<'ResultEntry'>): ReactElement {
  return (
    <TimerGate>
      <ResultEntry {...props} />
    </TimerGate>
  );
}

function ResultEntry({ route, navigation }: ScreenPropsOf<'ResultEntry'>): ReactElement {
  const { t } = useTranslation();
  const { meetId, eventId } = route.params;
  const { snapshot, error, refetch } = useMeet(meetId);
  const outbox = useOutbox();
  const isReady = useOutboxState(({ ready }) => ready);
  const event = snapshot && findById(snapshot.events, eventId);

  if (outbox && isReady && snapshot && event) {
    const openEvent = (id: string): void => navigation.setParams({ eventId: id });
    return (
      <EventEntry
        key={eventId}
        outbox={outbox}
        snapshot={snapshot}
        event={event}
        refetch={refetch}
        onOpenEvent={openEvent}
      />
    );
  }
  return (
    <Screen title={t('entry.title')}>
      {snapshot && !event ? (
        <EventGone eventId={eventId} roster={snapshot} />
      ) : error && !snapshot ? (
        <ErrorState error={{ message: errorMessage(error) }} onRetry={refetch} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

/** What was typed for it stays in view, so that it can be entered elsewhere. */
function EventGone({ eventId, roster }: { eventId: string; roster: Roster }): ReactElement {
  const { t } = useTranslation();
  const saves = useOutboxState((state) => state.saves).filter((save) => save.eventId === eventId);
  return (
    <ScrollBody>
      <EmptyState
        icon="help-circle-outline"
        title={t('entry.gone.title')}
        message={t('entry.gone.message')}
      />
      {saves.map((save) => (
        <StopNotice key={save.id} save={save} roster={roster} standsAlone />
      ))}
    </ScrollBody>
  );
}
