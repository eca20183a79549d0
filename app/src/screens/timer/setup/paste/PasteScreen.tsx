import { GENDERS, type Gender } from '@tfr/rules';
import type { TFunction } from 'i18next';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Card, List, ListRow, Notice, SectionHeading } from '../../../../components';
import { useApiMutation } from '../../../../hooks/useApiMutation';
import { dotted, sentence } from '../../../../utils/wording';
import { ChoiceInput, EditorScreen, SchoolInput, TextInput, useEditor, useStableIds } from '../../form';
import { meetScreen, type MeetScreenProps } from '../meetScreen';
import { optionsOf } from '../options';
import { planAthletes, planSchools, type PastedLine, type PasteProblem } from './planPaste';

const SCHOOLS_NAMED = 12;
const TINTS = { new: 'success', changed: 'info', known: 'neutral' } as const;

function problemText(problem: PasteProblem, t: TFunction): string {
  if (problem.cause === 'unreadable') return problem.message;
  if (problem.cause === 'invalid')
    return t(`setup.paste.invalid.${problem.field}`, { message: problem.message });
  return t(`setup.paste.${problem.cause}`);
}

function PreviewRow({ item }: { item: PastedLine | PasteProblem }): ReactElement {
  const { t } = useTranslation();
  if ('cause' in item) {
    const title = item.line ? t('setup.paste.skipped', { line: item.line }) : undefined;
    return <Notice tint="warning" title={title} message={problemText(item, t)} />;
  }
  const detail = dotted(...item.details, item.gender && t(`common.gender.${item.gender}`));
  const outcome = t(`setup.paste.outcomes.${item.outcome}`);
  return (
    <ListRow
      title={item.name}
      detail={detail}
      label={sentence(item.name, detail, outcome)}
      trailing={<Badge label={outcome} tint={TINTS[item.outcome]} />}
    />
  );
}

function Paste({ snapshot, kind: asked }: MeetScreenProps<'Paste'>): ReactElement {
  const { t } = useTranslation();
  const kind = asked === 'schools' ? 'schools' : 'athletes';
  const { meet, schools, athletes } = snapshot;
  const idFor = useStableIds();
  const { control } = useForm<{ text: string; schoolId?: string; gender?: Gender }>({
    defaultValues: { text: '' },
  });
  const { text: typed = '', schoolId, gender } = useWatch({ control });
  const text = useDeferredValue(typed);
  const { batch, lines, problems } = useMemo(
    () =>
      (kind === 'schools' ? planSchools : planAthletes)(
        text,
        { schools, athletes },
        { schoolId, gender, idFor },
      ),
    [kind, text, schools, athletes, schoolId, gender, idFor],
  );
  const count = batch[kind].length;
  const editor = useEditor(count > 0 || problems.length > 0);
  const add = useApiMutation('POST /meets/:id/setup');
  const lacks = (cause: PasteProblem['cause']): boolean =>
    problems.some((problem) => problem.cause === cause);

  const header = (
    <>
      <Card>
        <TextInput
          control={control}
          name="text"
          multiline
          label={t('setup.paste.rows')}
          hint={t(`setup.paste.${kind}.hint`)}
          placeholder={t(`setup.paste.${kind}.example`)}
          autoCapitalize="none"
          style={styles.sheet}
        />
        {(!!schoolId || lacks('no_school')) && schools.length > 0 && (
          <SchoolInput
            control={control}
            name="schoolId"
            label={t('setup.paste.defaultSchool')}
            schools={schools}
          />
        )}
        {(!!gender || lacks('no_gender')) && (
          <ChoiceInput
            control={control}
            name="gender"
            label={t('setup.paste.defaultGender')}
            options={optionsOf(GENDERS, (option) => t(`common.gender.${option}`))}
          />
        )}
      </Card>
      {kind === 'athletes' && batch.schools.length > 0 && (
        <Notice
          title={t('setup.paste.newSchools', { count: batch.schools.length })}
          message={
            batch.schools
              .slice(0, SCHOOLS_NAMED)
              .map((school) => school.name)
              .join(', ') + (batch.schools.length > SCHOOLS_NAMED ? '…' : '')
          }
        />
      )}
      {lines.length > 0 && count === 0 && <Notice tint="success" message={t('setup.paste.nothingNew')} />}
      {lines.length + problems.length > 0 && (
        <SectionHeading
          title={t('setup.paste.preview')}
          detail={dotted(
            t('setup.paste.read', { count: lines.length }),
            problems.length > 0 && t('setup.paste.unread', { count: problems.length }),
          )}
        />
      )}
    </>
  );

  return (
    <EditorScreen
      title={t(`setup.paste.${kind}.title`)}
      subtitle={meet.name}
      editor={editor}
      submitLabel={t(`setup.paste.${kind}.save`, { count })}
      canSubmit={count > 0 && text === typed}
      onSubmit={() => {
        // With lines left over the page stays, so that they can be mended and saved too.
        const send = problems.length ? editor.run : editor.finish;
        void send((query) => add.mutateAsync({ id: meet.id, query, body: batch }));
      }}
    >
      <List
        data={[...problems, ...lines]}
        getItemType={(item) => ('cause' in item ? 'problem' : 'line')}
        header={header}
        renderItem={({ item }) => <PreviewRow item={item} />}
      />
    </EditorScreen>
  );
}

export const PasteScreen = meetScreen(Paste);

const styles = StyleSheet.create({ sheet: { height: 148, textAlignVertical: 'top' } });
