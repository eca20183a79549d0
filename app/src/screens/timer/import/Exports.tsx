import type { MeetSnapshot } from '@tfr/contract/feed';
import { resultsCsv, teamScoresCsv } from '@tfr/timing-files/table';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Notice, SectionHeading } from '../../../components';
import { shareFile } from '../../../services/device/shareFile';

const TABLES = [
  { key: 'results', icon: 'list-outline', write: resultsCsv },
  { key: 'teamScores', icon: 'trophy-outline', write: teamScoresCsv },
] as const;

export function Exports({ snapshot }: { snapshot: MeetSnapshot }): ReactElement {
  const { t } = useTranslation();
  const [failed, setFailed] = useState(false);

  function send(table: string, content: string): void {
    setFailed(false);
    const file = { title: `${snapshot.meet.name} ${table}`, extension: 'csv', mimeType: 'text/csv', content };
    shareFile(file).catch(() => setFailed(true));
  }

  return (
    <>
      <SectionHeading title={t('files.exportHeading')} />
      {TABLES.map(({ key, icon, write }) => (
        <ListRow
          key={key}
          icon={icon}
          title={t(`files.exports.${key}.title`)}
          detail={t(`files.exports.${key}.detail`)}
          onPress={() => send(t(`files.exports.${key}.title`), write(snapshot))}
        />
      ))}
      {failed && <Notice tint="error" message={t('files.exportFailed')} />}
    </>
  );
}
