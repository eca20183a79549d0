import { meetProgress, type MeetView } from '@tfr/rules';
import { Suspense, useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, IconButton, LoadingState, Screen, Sheet, SubTabs, type IconName } from '../../components';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useSession } from '../../hooks/useSession';
import { lazyComponent } from '../../navigation/lazyComponent';
import { useAppNavigation, type MeetTab, type RouteParams } from '../../navigation/types';
import { ReportsTab } from '../reports/ReportsTab';
import { Rehearsal } from '../results/Rehearsal';
import { ScheduleTab } from '../schedule/ScheduleTab';
import { TeamScoresTab } from '../scores/TeamScoresTab';
import { FollowedShortcuts } from './FollowedShortcuts';
import { MeetFacts } from './MeetFacts';
import { ResultsTab } from './ResultsTab';
import { withMeet } from './withMeet';

const MeetLink = lazyComponent('MeetLink');

const TABS: { value: MeetTab; icon: IconName; Body: ComponentType<{ view: MeetView }> }[] = [
  { value: 'schedule', icon: 'time-outline', Body: ScheduleTab },
  { value: 'results', icon: 'stopwatch-outline', Body: ResultsTab },
  { value: 'scores', icon: 'trophy-outline', Body: TeamScoresTab },
  { value: 'reports', icon: 'document-text-outline', Body: ReportsTab },
];

export const MeetHomeScreen = withMeet<RouteParams['MeetHome']>(MeetHome);

function MeetHome({ view, tab: chosenTab }: { view: MeetView; tab?: MeetTab }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { meet } = view;
  const { timer } = useSession();
  const ownMeets = useApiQuery('GET /timer/meets', {}, { enabled: timer !== null });
  const isOwn = timer !== null && ownMeets.data?.meets.some(({ id }) => id === meet.id);
  const [sharing, setSharing] = useState(false);
  // Chosen once, so that the first mark does not turn the page under the reader.
  const [firstTab] = useState<MeetTab>(() => (meetProgress(view) === 'no_marks' ? 'schedule' : 'results'));
  const tab = TABS.find(({ value }) => value === chosenTab)?.value ?? firstTab;

  return (
    <Screen
      title={meet.name}
      actions={
        <>
          <IconButton
            icon="search-outline"
            label={t('finding.search.inMeet')}
            onPress={() => navigation.navigate('MeetSearch', { meetId: meet.id })}
          />
          {meet.published && (
            <IconButton
              icon="qr-code-outline"
              label={t('meet.link.title')}
              onPress={() => setSharing(true)}
            />
          )}
        </>
      }
      headerExtension={
        <>
          <MeetFacts meet={meet}>
            {isOwn && (
              <Chip
                icon="create-outline"
                label={t('meet.manage')}
                onPress={() => navigation.navigate('MeetSetup', { meetId: meet.id })}
              />
            )}
          </MeetFacts>
          <FollowedShortcuts view={view} />
          <SubTabs
            label={t('meet.tabs.label')}
            options={TABS.map(({ value, icon }) => ({ value, icon, label: t(`meet.tabs.${value}`) }))}
            value={tab}
            onChange={(next) => navigation.setParams({ tab: next })}
          />
        </>
      }
    >
      {TABS.map(({ value, Body }) => value === tab && <Body key={value} view={view} />)}
      <Rehearsal view={view} />
      <Sheet visible={sharing} title={t('meet.link.title')} onClose={() => setSharing(false)}>
        <Suspense fallback={<LoadingState />}>
          <MeetLink meet={meet} />
        </Suspense>
      </Sheet>
    </Screen>
  );
}
