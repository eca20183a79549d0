import type { SearchGroup } from '@tfr/rules/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, List, NoMatches, Notice, SectionHeading } from '../../components';
import { HitRow } from './HitRow';
import { searchItems, type Hits, type SearchItem } from './hits';

/** Give it the query as its `key`, so that each search starts folded and at the top. */
export function HitList({ hits }: { hits: Hits }): ReactElement {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useState<SearchGroup[]>([]);

  function row(item: SearchItem): ReactElement {
    if ('hit' in item) return <HitRow {...item} />;
    const { type, group } = item;
    if (type === 'heading') return <SectionHeading title={t(`finding.search.groups.${group}`)} />;
    if (type === 'thereIsMore') return <Notice tint="neutral" message={t('finding.search.thereIsMore')} />;
    return (
      <Button
        variant="plain"
        label={t(`finding.search.showMore.${group}`)}
        onPress={() => setUnfolded([...unfolded, group])}
      />
    );
  }

  return (
    <List
      data={searchItems(hits, unfolded)}
      keyExtractor={(item) => `${item.type}/${'hit' in item ? item.hit.id : item.group}`}
      getItemType={({ type }) => type}
      dragHidesKeyboard
      renderItem={({ item }) => row(item)}
      empty={<NoMatches />}
    />
  );
}
