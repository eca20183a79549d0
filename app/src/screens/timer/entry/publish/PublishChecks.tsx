import { competitorKey, competitorName, type ResultRow } from '@tfr/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../../../components';
import { ordinal } from '../../../../utils/wording';
import { useDesk } from '../desk/context';
import { putAhead, setTied } from '../desk/edits';
import type { EntrySheet } from '../desk/entrySheet';
import type { PublishPreview } from './publishPreview';

const SHOWN = 5;

interface PublishChecksProps {
  preview: PublishPreview;
  sheet: EntrySheet;
  onGoTo: (line: string) => void;
}

/** What must be settled first, then what is worth a second look. */
export function PublishChecks({ preview, sheet, onGoTo }: PublishChecksProps): ReactElement {
  const { t } = useTranslation();
  const { desk } = useDesk();
  const { openParts, undecided, unfinished, againstMarks, unmarkedEntries } = preview;
  const name = (row: ResultRow): string => competitorName(row, sheet.roster);
  const withMark = (row: ResultRow): string => `${name(row)} (${row.markText})`;
  const more = ({ length }: unknown[]): string[] =>
    length > SHOWN ? [t('entry.publish.more', { count: length - SHOWN })] : [];
  const pairs = againstMarks
    .slice(0, SHOWN)
    .map(([ahead, behind]) => t('entry.publish.pair', { ahead: withMark(ahead), behind: withMark(behind) }));

  return (
    <>
      {openParts.length > 0 && (
        <Notice
          tint="error"
          message={t('entry.publish.partsOpen', { parts: openParts.map((part) => part.name).join(', ') })}
        />
      )}
      {undecided.map(
        ([first, ...others]) =>
          first && (
            <Notice
              key={first.id}
              tint="warning"
              title={t('entry.publish.equalMarks', {
                mark: first.markText,
                place: ordinal(first.place ?? 0, t),
              })}
              message={t('entry.publish.settle')}
            >
              {[first, ...others].map((row) => (
                <Button
                  key={row.id}
                  variant="secondary"
                  label={name(row)}
                  onPress={() => putAhead(desk, competitorKey(row))}
                />
              ))}
              <Button
                variant="secondary"
                label={t('entry.line.tie')}
                onPress={() => setTied(desk, competitorKey(first), true)}
              />
            </Notice>
          ),
      )}
      {unfinished.slice(0, SHOWN).map(({ row, message }) => (
        <Notice key={row.id} tint="error" title={name(row)} message={message}>
          <Button
            variant="secondary"
            label={t('entry.publish.goTo')}
            onPress={() => onGoTo(competitorKey(row))}
          />
        </Notice>
      ))}
      {more(unfinished).map((message) => (
        <Notice key={message} tint="error" message={message} />
      ))}
      {pairs.length > 0 && (
        <Notice
          tint="warning"
          title={t('entry.publish.against')}
          message={[...pairs, ...more(againstMarks)].join('\n')}
        />
      )}
      {unmarkedEntries > 0 && (
        <Notice tint="neutral" message={t('entry.publish.unmarked', { count: unmarkedEntries })} />
      )}
    </>
  );
}
