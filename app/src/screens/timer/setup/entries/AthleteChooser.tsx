import { athleteName, findById } from '@tfr/rules';
import { certainAthlete, findAthletes, suits } from '@tfr/rules/entry';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, List, SearchBox, SectionHeading } from '../../../../components';
import { dotted } from '../../../../utils/wording';
import { CheckRow } from '../CheckRow';
import { listAthletes, rosterKey, rosterType } from '../roster/listAthletes';
import { NobodyListed } from '../roster/NobodyListed';
import type { ChooserProps } from './chooser';

export function AthleteChooser({
  event,
  roster,
  entered,
  settings,
  onEnter,
  onWithdraw,
}: ChooserProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [outcome, setOutcome] = useState<{ hint?: string; error?: string }>({});
  const { gender } = event;
  const { athletes, schools } = roster;
  const eligible = useMemo(
    () => ({ schools, athletes: athletes.filter((athlete) => suits(athlete, gender)) }),
    [athletes, schools, gender],
  );
  const items = useMemo(() => listAthletes(query, eligible, { gender }), [query, eligible, gender]);

  function enterTyped(): void {
    const athlete = certainAthlete(query, findAthletes(query, eligible, { gender }), { gender });
    if (athlete) {
      onEnter([{ athleteId: athlete.id }]);
      setOutcome({ hint: t('setup.entries.added', { name: athleteName(athlete) }) });
    } else if (query) {
      setOutcome({ error: t('setup.entries.unsure', { query }) });
    }
    // Left in the box, an unknown bib would run into the next one typed.
    if (athlete || /^\d+$/.test(query)) setQuery('');
  }

  return (
    <List
      data={items}
      keyExtractor={rosterKey}
      getItemType={rosterType}
      header={
        <>
          {settings}
          <SearchBox
            label={t('setup.athlete.search')}
            hint={outcome.hint ?? t('setup.entries.searchHint')}
            error={outcome.error}
            value={query}
            onChangeText={setQuery}
            blurOnSubmit={false}
            onSubmitEditing={enterTyped}
          />
        </>
      }
      empty={
        <NobodyListed
          isSearching={!!query}
          icon="people-outline"
          title={t('setup.entries.nobody')}
          message={t('setup.entries.nobodyHint')}
        />
      }
      renderItem={({ item }) => {
        if ('school' in item) {
          const all = item.athletes.map(({ id }) => ({ athleteId: id }));
          const enterAll = (
            <Chip
              icon="add"
              label={t('setup.entries.all', { count: all.length })}
              aria-label={t('setup.entries.allOf', { count: all.length, name: item.school.name })}
              onPress={() => onEnter(all)}
            />
          );
          return <SectionHeading title={item.school.name} action={enterAll} />;
        }
        const { athlete } = item;
        const competitor = { athleteId: athlete.id };
        const entry = entered.get(athlete.id);
        return (
          <CheckRow
            title={athleteName(athlete)}
            detail={dotted(
              athlete.bib && `#${athlete.bib}`,
              findById(schools, athlete.schoolId)?.name,
              athlete.grade,
            )}
            figure={entry?.lane && t('setup.entries.position', { heat: entry.heat || 1, lane: entry.lane })}
            checked={!!entry}
            onChange={(wanted) => (wanted ? onEnter([competitor]) : onWithdraw(competitor))}
          />
        );
      }}
    />
  );
}
