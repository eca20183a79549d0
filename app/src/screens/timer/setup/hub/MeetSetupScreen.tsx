import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Screen, SubTabs } from '../../../../components';
import { useAppNavigation, type SetupTab } from '../../../../navigation/types';
import { formatDays } from '../../../../utils/dates';
import { dotted } from '../../../../utils/wording';
import { meetScreen, type MeetScreenProps } from '../meetScreen';
import { EventsTab } from './EventsTab';
import { AthletesTab, SchoolsTab } from './RosterTabs';
import { ScoringTab } from './ScoringTab';

const TABS = [
  { value: 'events', icon: 'stopwatch-outline', Body: EventsTab },
  { value: 'schools', icon: 'school-outline', Body: SchoolsTab },
  { value: 'athletes', icon: 'people-outline', Body: AthletesTab },
  { value: 'scoring', icon: 'trophy-outline', Body: ScoringTab },
] as const satisfies { value: SetupTab; [more: string]: unknown }[];

function MeetSetup({ snapshot, meetId, tab }: MeetScreenProps<'MeetSetup'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { meet } = snapshot;
  const { value: shown, Body } = TABS.find(({ value }) => value === tab) ?? TABS[0];
  return (
    <Screen
      title={meet.name}
      subtitle={dotted(t(`common.meetStatus.${meet.status}`), formatDays(meet.startDate, meet.endDate))}
      actions={
        <>
          <IconButton
            icon="eye-outline"
            label={t('setup.spectatorView')}
            onPress={() => navigation.push('MeetHome', { meetId })}
          />
          <IconButton
            icon="create-outline"
            label={t('setup.meet.edit')}
            onPress={() => navigation.navigate('MeetDetails', { meetId })}
          />
        </>
      }
      headerExtension={
        <SubTabs
          label={t('setup.title')}
          options={TABS.map(({ value, icon }) => ({ value, icon, label: t(`setup.tabs.${value}`) }))}
          value={shown}
          onChange={(chosen) => navigation.setParams({ tab: chosen })}
        />
      }
    >
      <Body view={snapshot} />
    </Screen>
  );
}

export const MeetSetupScreen = meetScreen(MeetSetup);
