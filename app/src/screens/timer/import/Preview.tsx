import type { ImportPreview, PreviewLine } from '@tfr/contract';
import { groupBy, sum } from '@tfr/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, List, ListRow, Notice, SwitchRow, Text } from '../../../components';
import { spacing } from '../../../theme';
import { dotted, sentence } from '../../../utils/wording';
import { Questions } from './Questions';
import type { Choices, Draft } from './useImport';

const TINTS = {
  added: 'success',
  changed: 'info',
  removed: 'error',
  kept: 'warning',
  note: 'neutral',
} as const;

function KindBadge({ kind }: Pick<PreviewLine, 'kind'>): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`files.kinds.${kind}`)} tint={TINTS[kind]} />;
}

function PreviewRow({ item }: { item: PreviewLine | ImportPreview['problems'][number] }): ReactElement {
  const { t } = useTranslation();
  if ('line' in item)
    return <Notice tint="warning" title={t('files.line', { line: item.line })} message={item.message} />;
  const subject = t(`files.subjects.${item.what}`);
  const [title, detail] =
    item.what === 'event' && item.event ? [item.event, item.text] : [item.text, dotted(item.event, subject)];
  return (
    <ListRow
      title={title}
      detail={detail}
      label={sentence(t(`files.kinds.${item.kind}`), title, detail)}
      trailing={<KindBadge kind={item.kind} />}
    />
  );
}

interface PreviewProps {
  draft: Draft;
  onChoose: (choices: Partial<Choices>) => void;
}

export function Preview({
  draft: { file, preview, answers, overwrite },
  onChoose,
}: PreviewProps): ReactElement {
  const { t } = useTranslation();
  const { counts, lines, problems, problemCount, questions } = preview;
  const changes = counts.filter(({ kind }) => kind !== 'note');
  const keepsResults = counts.some(({ kind, what }) => kind === 'kept' && what === 'result');
  const isCutShort = lines.length < sum(counts.map(({ count }) => count)) || problems.length < problemCount;

  const header = (
    <>
      <Card>
        <Text variant="label">{file.name}</Text>
        {changes.some(({ kind }) => kind !== 'kept') && (
          <Text variant="caption" tone="secondary">
            {t('files.notYetSaved')}
          </Text>
        )}
        {[...groupBy(changes, ({ kind }) => kind)].map(([kind, ofKind]) => (
          <View key={kind} style={styles.count}>
            <KindBadge kind={kind} />
            <Text style={styles.fill}>
              {ofKind.map(({ what, count }) => t(`files.counts.${what}`, { count })).join(', ')}
            </Text>
          </View>
        ))}
        {problemCount > 0 && <Text tone="error">{t('files.problems', { count: problemCount })}</Text>}
        {changes.length + problemCount + questions.length === 0 && (
          <Text tone="secondary">{t('files.upToDate')}</Text>
        )}
        {(keepsResults || overwrite) && (
          <SwitchRow
            label={t('files.overwrite')}
            hint={t('files.overwriteHint')}
            value={overwrite}
            onChange={(value) => onChoose({ overwrite: value })}
          />
        )}
      </Card>
      <Questions
        questions={questions}
        onAnswer={(id, optionId) => onChoose({ answers: { ...answers, [id]: optionId } })}
      />
    </>
  );

  return (
    <List
      data={[...problems, ...lines]}
      getItemType={(item) => ('line' in item ? 'problem' : 'change')}
      header={header}
      footer={isCutShort && <Notice message={t('files.cutShort')} />}
      renderItem={({ item }) => <PreviewRow item={item} />}
    />
  );
}

const styles = StyleSheet.create({
  count: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
