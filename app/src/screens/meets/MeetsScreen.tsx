import type { MeetSummary } from '@tfr/contract';
import { addDays } from '@tfr/rules';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  ErrorState,
  IconButton,
  List,
  LoadingState,
  Screen,
  SectionHeading,
} from '../../components';
import { useMeetList } from '../../hooks/useMeetList';
import { useServerAddress } from '../../hooks/useServerAddress';
import type { ScreenPropsOf } from '../../navigation/types';
import { spacing } from '../../theme';
import { MeetCard } from './MeetCard';

const GROUPS = ['live', 'upcoming', 'final'] as const;
const RECENT_DAYS = 60;

type Item = (typeof GROUPS)[number] | MeetSummary;

const grouped = (meets: MeetSummary[]): Item[] =>
  GROUPS.flatMap((status) => {
    const group = meets.filter((meet) => meet.status === status);
    return group.length ? [status, ...(status === 'final' ? group.reverse() : group)] : [];
  });

export function MeetsScreen({ navigation }: ScreenPropsOf<'Meets'>): ReactElement {
  const { t } = useTranslation();
  const { address } = useServerAddress();
  const [from] = useState(() => addDays(new Date().toISOString().slice(0, 10), -RECENT_DAYS));
  const { data, error, refetch } = useMeetList({ from });
  const openSettings = (): void => navigation.navigate('Settings');

  function whenEmpty(): ReactElement {
    if (!address) {
      return (
        <EmptyState
          icon="server-outline"
          title={t('meet.list.noServerTitle')}
          message={t('meet.list.noServerHint')}
          action={{ label: t('meet.list.openSettings'), onPress: openSettings }}
        />
      );
    }
    if (!data) return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
    return (
      <EmptyState
        icon="calendar-outline"
        title={t('meet.list.emptyTitle')}
        message={t('meet.list.emptyHint')}
      />
    );
  }

  return (
    <Screen
      root
      title={t('common.tabs.meets')}
      actions={<IconButton icon="settings-outline" label={t('settings.title')} onPress={openSettings} />}
    >
      <List
        data={grouped(data ?? [])}
        gap={spacing.md}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
        getItemType={(item) => typeof item}
        empty={whenEmpty()}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <SectionHeading title={t(`meet.list.${item}`)} />
          ) : (
            <MeetCard meet={item} onPress={() => navigation.navigate('MeetHome', { meetId: item.id })} />
          )
        }
      />
    </Screen>
  );
}
