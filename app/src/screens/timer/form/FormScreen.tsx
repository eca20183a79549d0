import { ApiError } from '@tfr/contract/client';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, ConfirmDialog, Notice, ScrollBody } from '../../../components';
import { EditorScreen } from './EditorScreen';
import { SubmitContext } from './field';
import { useEditor } from './useEditor';
import type { Confirmation, Write } from './useWrite';

interface Removal {
  /** Names the act, such as "Delete event". */
  label: string;
  /** What goes with it. */
  message: string;
  write: Write;
}

interface FormScreenProps<Typed extends FieldValues, Parsed> {
  title: string;
  subtitle?: string;
  form: UseFormReturn<Typed, unknown, Parsed>;
  save: (values: Parsed, query: Confirmation) => Promise<unknown>;
  submitLabel?: string;
  canSubmit?: boolean;
  /** Where to go once saved, if not back. */
  onSaved?: () => void;
  /** Offers to save and stay, for typing in one thing after another. */
  onNext?: () => void;
  removal?: Removal;
  children: ReactNode;
}

export function FormScreen<Typed extends FieldValues, Parsed>(
  props: FormScreenProps<Typed, Parsed>,
): ReactElement {
  const { form, save, submitLabel, onSaved, onNext, removal, children, ...screen } = props;
  const { t } = useTranslation();
  const { isDirty, errors } = useFormState({ control: form.control });
  const editor = useEditor(isDirty);
  const [removing, setRemoving] = useState(false);
  // Each further thing gets its fields afresh, with the cursor in the first.
  const [round, setRound] = useState(0);

  const writing =
    (values: Parsed): Write =>
    (query) =>
      save(values, query).catch((refusal: unknown) => {
        for (const { path, message } of (refusal instanceof ApiError && refusal.answer.errors) || []) {
          const field = path.split('.').find((step) => step in form.getValues());
          if (field) form.setError(field as FieldPath<Typed>, { message });
        }
        throw refusal;
      });
  const submit = (): void => void form.handleSubmit((values) => editor.finish(writing(values), onSaved))();
  const submitAndStay = (): void =>
    void form.handleSubmit(async (values) => {
      if (!(await editor.run(writing(values)))) return;
      onNext?.();
      setRound(round + 1);
    })();

  return (
    <EditorScreen
      {...screen}
      editor={editor}
      submitLabel={submitLabel ?? t('common.save')}
      onSubmit={submit}
      problem={Object.keys(errors).length && !editor.error ? t('form.errors.seeAbove') : undefined}
      otherButton={
        onNext && (
          <Button
            variant="secondary"
            label={t('form.addAnother')}
            disabled={editor.busy}
            onPress={submitAndStay}
            style={styles.half}
          />
        )
      }
    >
      <ScrollBody>
        {round > 0 && <Notice tint="success" message={t('form.savedAddNext', { count: round })} />}
        <SubmitContext key={round} value={onNext ? submitAndStay : submit}>
          {children}
        </SubmitContext>
        {removal && (
          <Button
            variant="danger"
            icon="trash-outline"
            label={removal.label}
            onPress={() => setRemoving(true)}
          />
        )}
      </ScrollBody>
      {removal && (
        <ConfirmDialog
          visible={removing}
          destructive
          title={t('form.deleteTitle', { act: removal.label })}
          message={removal.message}
          confirmLabel={removal.label}
          onConfirm={() => {
            setRemoving(false);
            void editor.finish(removal.write);
          }}
          onCancel={() => setRemoving(false)}
        />
      )}
    </EditorScreen>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
