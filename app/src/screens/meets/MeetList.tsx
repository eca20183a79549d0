import type { UseQueryResult } from '@tanstack/react-query';
import type { MeetSummary } from '@tfr/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, List, LoadingState, SectionHeading } from '../../components';
import { useAppNavigation } from '../../navigation/types';
import { spacing } from '../../theme';
import { MeetCard, type ListedMeet } from './MeetCard';

const STATUSES = ['live', 'upcoming', 'final'] as const;

/** A heading, or a meet. */
export type MeetListItem = (typeof STATUSES)[number] | 'elsewhere' | ListedMeet;

/** Meets that come by start date, under Live now, Coming up and Recent, each nearest to today first. */
export const byStatus = (meets: MeetSummary[] = []): MeetListItem[] =>
  STATUSES.flatMap((status) => {
    const group = meets.filter((meet) => meet.status === status);
    return group.length ? [status, ...(status === 'final' ? group.reverse() : group)] : [];
  });

interface MeetListProps {
  /** What the items came from, for the loading and error states. */
  source: UseQueryResult<unknown>;
  items: MeetListItem[];
  header: ReactNode;
  empty?: ReactElement;
}

export function MeetList({ source, items, header, empty }: MeetListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const pending = source.error ? (
    <ErrorState error={source.error} onRetry={source.refetch} />
  ) : (
    <LoadingState />
  );
  return (
    <List
      data={items}
      gap={spacing.md}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      // The controls above the list must stay under the finger as meets come and go.
      holdsPlace={false}
      header={header}
      empty={source.data ? empty : pending}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <SectionHeading title={t(`finding.groups.${item}`)} />
        ) : (
          <MeetCard meet={item} onPress={() => navigation.navigate('MeetHome', { meetId: item.id })} />
        )
      }
    />
  );
}
