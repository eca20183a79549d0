import { findById } from '@tfr/rules';
import type { ReactElement } from 'react';
import { IconButton, Screen } from '../../components';
import { useEventMeetId } from '../../hooks/useEventMeetId';
import { useMeet } from '../../hooks/useMeet';
import { t } from '../../i18n';
import type { ScreenPropsOf } from '../../navigation/types';
import { eventTitle } from '../../utils/wording';
import { MeetPending } from '../meet/MeetPending';
import { EventBody } from './EventBody';
import { EventPager } from './EventPager';
import { EventStatusStrip } from './EventStatusStrip';

/** The frame that every kind of event shares. The body beneath it depends on the kind. */
export function EventResultsScreen({ route, navigation }: ScreenPropsOf<'EventResults'>): ReactElement {
  const { eventId } = route.params;
  const link = useEventMeetId(eventId, route.params.meetId);
  const { snapshot: view, error, refetch } = useMeet(link.meetId);
  const event = view && findById(view.events, eventId);
  if (!view || !event) {
    const onRetry = link.meetId ? refetch : link.refetch;
    return (
      <MeetPending
        title={t('results.title')}
        missing={!!view}
        error={link.error ?? error}
        onRetry={onRetry}
      />
    );
  }

  const { meetId } = event;
  const hasPlaces = view.results[eventId]?.rows.some((row) => row.place !== null);
  // A link to an event does not name its meet, so Meet Home could not be put beneath it.
  const goBack = (): void => {
    const beneath = navigation.getState().routes.at(-2);
    if (beneath?.name === 'Meets') navigation.replace('MeetHome', { meetId });
    else navigation.goBack();
  };

  return (
    <Screen
      title={eventTitle(event, t)}
      subtitle={view.meet.name}
      onBack={goBack}
      actions={
        hasPlaces && (
          <IconButton
            icon="share-outline"
            label={t('common.share')}
            onPress={() => navigation.navigate('Share', { meetId, card: 'podium', eventId })}
          />
        )
      }
      headerExtension={
        <>
          <EventPager
            events={view.events}
            current={event}
            onTurn={({ id }) => navigation.setParams({ eventId: id, meetId })}
          />
          <EventStatusStrip event={event} timeZone={view.meet.timeZone} />
        </>
      }
    >
      <EventBody view={view} event={event} />
    </Screen>
  );
}
