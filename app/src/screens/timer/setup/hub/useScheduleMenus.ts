import type { MeetEvent, MeetView, SessionProgramme } from '@tfr/rules';
import { earlierRounds } from '@tfr/rules/schedule';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../../navigation/types';
import { eventTitle } from '../../../../utils/wording';
import type { Action, Menu } from '../ActionSheet';

interface ScheduleMenus {
  ofSession: (session: SessionProgramme) => Menu;
  ofEvent: (event: MeetEvent) => Menu;
}

export function useScheduleMenus({ meet: { id: meetId }, events }: MeetView): ScheduleMenus {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();

  const pushBackFrom = (event: MeetEvent): Action => ({
    label: t('setup.delay.title'),
    detail: t('setup.delay.from', { event: eventTitle(event, t) }),
    icon: 'time-outline',
    onPress: () => navigate('PushBack', { meetId, eventId: event.id }),
  });

  return {
    ofSession: (session) => {
      const params = { meetId, sessionId: session.id };
      const next = session.events.find((event) => event.status === 'scheduled');
      return {
        title: session.name,
        actions: [
          next && pushBackFrom(next),
          session.events.length > 1 && {
            label: t('setup.reorder.title'),
            icon: 'swap-vertical-outline',
            onPress: () => navigate('Reorder', params),
          },
          {
            label: t('setup.session.edit'),
            icon: 'create-outline',
            onPress: () => navigate('SessionForm', params),
          },
        ],
      };
    },
    ofEvent: (event) => {
      const params = { meetId, eventId: event.id };
      return {
        title: eventTitle(event, t),
        actions: [
          {
            label: t('setup.entries.title'),
            icon: 'people-outline',
            onPress: () => navigate('Entries', params),
          },
          earlierRounds(event, events).length > 0 && {
            label: t('setup.fill.title'),
            icon: 'funnel-outline',
            onPress: () => navigate('FillFinal', params),
          },
          event.status === 'scheduled' && pushBackFrom(event),
          {
            label: t('setup.event.edit'),
            icon: 'create-outline',
            onPress: () => navigate('EventForm', params),
          },
        ],
      };
    },
  };
}
