import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Notice, Screen, ScrollBody, SectionHeading, Text } from '../../../components';
import { EditorScreen, useEditor } from '../form';
import { meetScreen, type MeetScreenProps } from '../setup/meetScreen';
import { Exports } from './Exports';
import { Preview } from './Preview';
import { useImport, type Draft } from './useImport';

type Importer = ReturnType<typeof useImport>;

function Review({
  draft,
  importer,
  meetName,
}: {
  draft: Draft;
  importer: Importer;
  meetName: string;
}): ReactElement {
  const { t } = useTranslation();
  const { questions, counts } = draft.preview;
  const editor = useEditor(questions.some(({ answer }) => answer));
  const hasWork = questions.length > 0 || counts.some(({ kind }) => kind !== 'kept' && kind !== 'note');
  return (
    <EditorScreen
      title={t('files.title')}
      subtitle={meetName}
      editor={editor}
      problem={importer.problem}
      submitLabel={t('files.save')}
      canSubmit={hasWork && !importer.isPreviewing && questions.every(({ answer }) => answer)}
      onSubmit={() => void editor.run(importer.save)}
      otherButton={
        <Button
          variant="secondary"
          label={t('files.chooseAnother')}
          disabled={editor.busy}
          onPress={importer.pick}
          style={styles.half}
        />
      }
    >
      <Preview draft={draft} onChoose={importer.choose} />
    </EditorScreen>
  );
}

function Import({ snapshot }: MeetScreenProps<'Import'>): ReactElement {
  const { t } = useTranslation();
  const { id, name } = snapshot.meet;
  const importer = useImport(id);
  const { draft, savedName, problem } = importer;
  if (draft) return <Review draft={draft} importer={importer} meetName={name} />;

  return (
    <Screen title={t('files.title')} subtitle={name}>
      <ScrollBody>
        {!!savedName && (
          <Notice
            tint="success"
            title={t('files.saved', { name: savedName })}
            message={t('files.savedHint')}
          />
        )}
        {!!problem && <Notice tint="error" message={problem} />}
        <SectionHeading title={t('files.importHeading')} />
        <Card>
          <Text tone="secondary">{t('files.formats')}</Text>
          <Button
            icon="document-outline"
            label={t('files.choose')}
            busy={importer.isPreviewing}
            onPress={importer.pick}
          />
        </Card>
        <Exports snapshot={snapshot} />
      </ScrollBody>
    </Screen>
  );
}

export const ImportScreen = meetScreen(Import);

const styles = StyleSheet.create({ half: { flex: 1 } });
