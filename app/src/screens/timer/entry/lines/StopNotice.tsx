import { athleteName, competitorName, type Roster } from '@tfr/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../../../components';
import { useOutbox } from '../../../../hooks/useOutbox';
import { replay } from '../../../../services/outbox/changes';
import type { RowChange, Save } from '../../../../services/outbox/model';
import { rowInWords } from '../wording';

interface StopNoticeProps {
  save: Save;
  roster: Roster;
  /** Where no line shows the save, the notice says what is in it. */
  standsAlone?: boolean;
}

/** Why a save did not go, and the timer's two ways on. */
export function StopNotice({ save, roster, standsAlone }: StopNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const { failure, changes, newcomers } = save;
  const stop =
    save.stop ??
    (failure && { kind: 'failing' as const, message: failure.message ?? t('entry.stop.silence') });
  if (!stop) return null;

  const nameIn = ({ after, before }: RowChange): string => competitorName(after ?? before ?? {}, roster);
  const contents = [
    ...(newcomers?.athletes.map(athleteName) ?? []),
    ...changes.map((change) => `${nameIn(change)}: ${rowInWords(change.after, change.before, roster, t)}`),
  ];
  const reasons =
    stop.kind === 'clash'
      ? changes.flatMap((change) => {
          const theirs = stop.theirs[change.id];
          if (theirs === undefined) return [];
          const mine = replay(change, theirs);
          return t('entry.stop.values', {
            name: nameIn(change),
            mine: rowInWords(mine, theirs, roster, t),
            theirs: rowInWords(theirs, mine, roster, t),
          });
        })
      : [...(standsAlone ? contents : []), stop.kind === 'held' ? t('entry.stop.held') : stop.message];
  const together = changes.length > 1 ? [t('entry.stop.together', { count: changes.length - 1 })] : [];
  const promise = stop.kind === 'failing' ? [t('entry.stop.triedAgain')] : [];
  const isClash = stop.kind === 'clash';

  return (
    <Notice
      tint={stop.kind === 'refused' ? 'error' : 'warning'}
      title={stop.kind === 'held' ? undefined : t(`entry.stop.${stop.kind}`)}
      message={[...reasons, ...together, ...promise].join('\n')}
    >
      <Button
        variant="secondary"
        label={t(isClash ? 'entry.stop.keepMine' : 'entry.stop.again')}
        onPress={() => void outbox?.sendAgain(save.id)}
      />
      <Button
        variant="secondary"
        label={t(isClash ? 'entry.stop.keepTheirs' : 'entry.stop.discard')}
        onPress={() => outbox?.discard(save.id)}
      />
    </Notice>
  );
}
