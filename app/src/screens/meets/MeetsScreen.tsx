import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderBand, IconButton, Notice, Screen, Segmented } from '../../components';
import { usePosition } from '../../hooks/usePosition';
import { useServerAddress } from '../../hooks/useServerAddress';
import type { ScreenPropsOf } from '../../navigation/types';
import { Calendar } from './Calendar';
import { NearMe } from './NearMe';
import { NoServer } from './NoServer';
import { Unlocated } from './Unlocated';

type Segment = 'near' | 'calendar';

export function MeetsScreen({ navigation }: ScreenPropsOf<'Meets'>): ReactElement {
  const { t } = useTranslation();
  const { address } = useServerAddress();
  const [wanted, setWanted] = useState<Segment>('near');
  // A link to a meet opens over this screen, and must not bring up the permission prompt.
  const location = usePosition(useIsFocused() && address !== null && wanted === 'near');
  const { answer } = location;
  const isDenied = wanted === 'near' && answer?.status === 'denied';
  // Leaving for a meet redraws this screen, and the month's grid need not hold that up.
  const calendar = useMemo(() => {
    const [title, message] = [t('finding.near.deniedTitle'), t('finding.near.deniedHint')];
    return <Calendar notice={isDenied && <Notice icon="location" title={title} message={message} />} />;
  }, [isDenied, t]);

  function choose(segment: Segment): void {
    setWanted(segment);
    if (segment === 'near' && answer?.status === 'denied') location.retry();
  }

  function body(): ReactElement {
    if (!address) return <NoServer />;
    if (wanted === 'calendar' || isDenied) return calendar;
    if (answer?.status !== 'found') return <Unlocated {...location} />;
    return <NearMe position={answer.position} onOpenCalendar={() => choose('calendar')} />;
  }

  return (
    <Screen
      root
      title={t('common.tabs.meets')}
      actions={
        <IconButton
          icon="settings-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
      headerExtension={
        <HeaderBand>
          <Segmented
            label={t('finding.segments.label')}
            options={[
              { value: 'near', icon: 'location-outline', label: t('finding.segments.near') },
              { value: 'calendar', icon: 'calendar-outline', label: t('finding.segments.calendar') },
            ]}
            value={isDenied ? 'calendar' : wanted}
            onChange={choose}
          />
        </HeaderBand>
      }
    >
      {body()}
    </Screen>
  );
}
