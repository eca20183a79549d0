import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState, LoadingState, Screen } from '../../components';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useDebounced } from '../../hooks/useDebounced';
import { useServerAddress } from '../../hooks/useServerAddress';
import { NoServer } from '../meets/NoServer';
import { HitList } from './HitList';
import { QueryBox } from './QueryBox';

const FEWEST_LETTERS = 2;

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const { address } = useServerAddress();
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim());
  const enabled = q.length >= FEWEST_LETTERS;
  const { data, error, refetch } = useApiQuery(
    'GET /search',
    { query: { q } },
    { enabled, isPublic: true, keepPrevious: true },
  );

  function body(): ReactElement {
    if (!address) return <NoServer />;
    if (!enabled) {
      const [title, message] = [t('finding.search.startTitle'), t('finding.search.startInAll')];
      return <EmptyState icon="search-outline" title={title} message={message} />;
    }
    if (data) return <HitList key={q} hits={data} />;
    return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
  }

  return (
    <Screen
      root
      title={t('finding.search.title')}
      headerExtension={<QueryBox label={t('finding.search.inAll')} value={typed} onChangeText={setTyped} />}
    >
      {body()}
    </Screen>
  );
}
