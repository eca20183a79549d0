import type { ComponentProps, ReactElement } from 'react';
import { EmptyState, NoMatches } from '../../../../components';

type Props = ComponentProps<typeof EmptyState> & { isSearching: boolean };

/** A roster's list is empty either for the search, or because there is nobody to find. */
export function NobodyListed({ isSearching, ...empty }: Props): ReactElement {
  return isSearching ? <NoMatches /> : <EmptyState {...empty} />;
}
