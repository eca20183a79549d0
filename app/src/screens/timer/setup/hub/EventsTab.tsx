import {
  isCrossCountryMeet,
  sessionReport,
  type MeetEvent,
  type MeetView,
  type SessionProgramme,
} from '@tfr/rules';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  EmptyState,
  EventStatusBadge,
  IconButton,
  List,
  Notice,
  SectionHeading,
  Segmented,
} from '../../../../components';
import { useUnsentCount } from '../../../../hooks/useOutbox';
import { useAppNavigation } from '../../../../navigation/types';
import { formatDay, formatVenueTime } from '../../../../utils/dates';
import { dotted, eventTitle } from '../../../../utils/wording';
import { ActionSheet, type Action, type Menu } from '../ActionSheet';
import { MeetActDialog } from '../meet/MeetActDialog';
import { MenuRow } from '../MenuRow';
import { Toolbar } from './Toolbar';
import { useScheduleMenus } from './useScheduleMenus';

function EventRow({
  event,
  view,
  onMenu,
}: {
  event: MeetEvent;
  view: MeetView;
  onMenu: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const entries = view.entries[event.id]?.length ?? 0;
  const results = view.results[event.id]?.rows.length ?? 0;
  return (
    <MenuRow
      lead={formatVenueTime(event.scheduledAt, view.meet.timeZone)}
      title={eventTitle(event, t)}
      detail={dotted(
        entries > 0 && t('setup.entries.count', { count: entries }),
        results > 0 && t('setup.results', { count: results }),
      )}
      status={t(`common.eventStatus.${event.status}`)}
      badge={<EventStatusBadge status={event.status} />}
      unsent={useUnsentCount(event.meetId, event.id)}
      onPress={() => navigation.navigate('ResultEntry', { meetId: event.meetId, eventId: event.id })}
      onMenu={onMenu}
    />
  );
}

export function EventsTab({ view }: { view: MeetView }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { meet, events, sessions } = view;
  const meetId = meet.id;
  const menus = useScheduleMenus(view);
  const [menu, setMenu] = useState<Menu>();
  const [publishing, setPublishing] = useState(false);
  const [onlyToDo, setOnlyToDo] = useState(false);

  const toDo = events.filter((event) => event.status !== 'official');
  const canFilter = toDo.length > 0 && toDo.length < events.length;
  const items = sessionReport({ sessions, events: canFilter && onlyToDo ? toDo : events }).flatMap(
    (session): (SessionProgramme | MeetEvent)[] => [session, ...session.events],
  );
  const template: Action = {
    label: t('setup.template.title'),
    icon: 'albums-outline',
    onPress: () => navigate('Template', { meetId }),
  };
  const addSession: Action = {
    label: t('setup.session.add'),
    icon: 'add',
    onPress: () => navigate('SessionForm', { meetId }),
  };

  const files: Action = {
    label: t('files.title'),
    icon: 'document-attach-outline',
    onPress: () => navigate('Import', { meetId }),
  };
  const firstStep = sessions[0]
    ? {
        label: t('setup.event.add'),
        onPress: () => navigate('EventForm', { meetId, sessionId: sessions[0]?.id }),
      }
    : { label: t('setup.template.choose'), onPress: template.onPress };

  const header = (
    <>
      {!meet.published && sessions.length > 0 && (
        <Notice tint="warning" icon="eye-off" message={t('setup.draft')}>
          <Button label={t('myMeets.publish.label')} onPress={() => setPublishing(true)} />
        </Notice>
      )}
      {meet.level === 'college' && isCrossCountryMeet(events) && toDo.length === events.length && (
        <Notice
          message={t('setup.scoring.tieBreakNow', { rule: t(`setup.scoring.tieBreaks.${meet.xcTieBreak}`) })}
        >
          <Button
            variant="secondary"
            label={t('setup.scoring.edit')}
            onPress={() => navigate('Scoring', { meetId })}
          />
        </Notice>
      )}
      <Toolbar actions={[template, addSession, files]} />
      {canFilter && (
        <Segmented
          label={t('setup.tabs.events')}
          options={[
            { value: false, label: t('setup.allEvents', { count: events.length }) },
            { value: true, label: t('setup.toScore', { count: toDo.length }) },
          ]}
          value={onlyToDo}
          onChange={setOnlyToDo}
        />
      )}
    </>
  );

  return (
    <>
      <List
        data={items}
        keyExtractor={(item) => item.id}
        getItemType={(item) => ('events' in item ? 'session' : 'event')}
        header={header}
        renderItem={({ item }) =>
          'events' in item ? (
            <SectionHeading
              title={item.name}
              detail={formatDay(item.day)}
              action={
                <View style={styles.sessionButtons}>
                  <IconButton
                    icon="add-circle"
                    tone="accentText"
                    label={t('setup.event.addTo', { name: item.name })}
                    onPress={() => navigate('EventForm', { meetId, sessionId: item.id })}
                  />
                  <IconButton
                    icon="ellipsis-vertical"
                    tone="muted"
                    label={t('setup.more', { name: item.name })}
                    onPress={() => setMenu(menus.ofSession(item))}
                  />
                </View>
              }
            />
          ) : (
            <EventRow event={item} view={view} onMenu={() => setMenu(menus.ofEvent(item))} />
          )
        }
        footer={
          events.length === 0 && (
            <EmptyState
              icon="calendar-outline"
              title={t('setup.noEvents')}
              message={t('setup.noEventsHint')}
              action={firstStep}
            />
          )
        }
      />
      <ActionSheet menu={menu} onClose={() => setMenu(undefined)} />
      {publishing && <MeetActDialog act="publish" meet={meet} onClose={() => setPublishing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  sessionButtons: { flexDirection: 'row', marginRight: -3 },
});
