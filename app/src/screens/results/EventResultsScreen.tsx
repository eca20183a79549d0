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

type Props = ScreenPropsOf<'EventResults'>;

export function EventResultsScreen(props: Props): ReactElement {
  const { meetId } = props.route.params;
  return meetId ? <EventOfMeet {...props} meetId={meetId} /> : <LinkedEvent {...props} />;
}

/** A link to an event does not name its meet. */
function LinkedEvent(props: Props): ReactElement {
  const { meetId, error, refetch } = useEventMeetId(props.route.params.eventId);
  if (!meetId) return <MeetPending title={t('results.title')} error={error} onRetry={refetch} />;
  return <EventOfMeet {...props} meetId={meetId} />;
}

/** The frame that every kind of event shares. The body beneath it depends on the kind. */
function EventOfMeet({ route, navigation, meetId }: Props & { meetId: string }): ReactElement {
  const { eventId } = route.params;
  const { snapshot: view, error, refetch } = useMeet(meetId);
  const event = view && findById(view.events, eventId);
  if (!view || !event)
    return <MeetPending title={t('results.title')} missing={!!view} error={error} onRetry={refetch} />;

  const hasPlaces = view.results[eventId]?.rows.some((row) => row.place !== null);
  // After a link, Meet Home is not beneath it.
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
