import type { MeetSnapshot } from '@tfr/contract/feed';
import { findById } from '@tfr/rules';
import { useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState, LoadingState, Screen } from '../../../components';
import { useMeet } from '../../../hooks/useMeet';
import type { RouteName, RouteParams } from '../../../navigation/types';
import { TimerGate } from '../sign-in/TimerGate';

export type MeetScreenProps<Name extends RouteName> = RouteParams[Name] & { snapshot: MeetSnapshot };

interface Params {
  meetId: string;
  sessionId?: string;
  eventId?: string;
  schoolId?: string;
  athleteId?: string;
  recordId?: string;
}

function holdsAll(snapshot: MeetSnapshot, params: Params): boolean {
  const named: [{ id: string }[], string | undefined][] = [
    [snapshot.sessions, params.sessionId],
    [snapshot.events, params.eventId],
    [snapshot.schools, params.schoolId],
    [snapshot.athletes, params.athleteId],
    [snapshot.records, params.recordId],
  ];
  return named.every(([things, id]) => !id || findById(things, id));
}

/** A route's screen: behind the sign-in gate, and drawn once its meet and whatever its link names are there. */
export function meetScreen<Given extends Params>(
  Body: ComponentType<Given & { snapshot: MeetSnapshot }>,
): (props: { route: { params: Given } }) => ReactElement {
  function Loaded({ params }: { params: Given }): ReactElement {
    const { t } = useTranslation();
    const { snapshot, error, refetch } = useMeet(params.meetId);
    // A form outlives the deletion of its subject, so that it can finish, or show the server's refusal.
    const [usable, setUsable] = useState<MeetSnapshot>();
    if (snapshot && snapshot !== usable && holdsAll(snapshot, params)) setUsable(snapshot);

    if (usable) return <Body {...params} snapshot={usable} />;
    return (
      <Screen title={t('setup.title')}>
        {snapshot ? (
          <EmptyState icon="trash-outline" title={t('setup.gone')} message={t('setup.goneHint')} />
        ) : error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }

  return function MeetScreen({ route: { params } }): ReactElement {
    return (
      <TimerGate>
        <Loaded key={params.meetId} params={params} />
      </TimerGate>
    );
  };
}

/** A thing as it was when its form opened, which is what the timer's edits are measured against. */
export const useAsOpened = <Thing,>(thing: Thing): Thing => useState(thing)[0];

/** The thing that a route names, which `meetScreen` has seen to be there. */
export function named<Thing extends { id: string }>(things: Thing[], id: string): Thing {
  const thing = findById(things, id);
  if (!thing) throw new Error(`The meet holds nothing with the id ${id}`);
  return thing;
}
