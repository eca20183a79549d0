import type { ImportPreview } from '@tfr/contract';
import { ApiError } from '@tfr/contract/client';
import { LIMITS } from '@tfr/contract/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { pickFile, type PickedFile } from '../../../services/device/pickFile';
import { errorMessage } from '../../../utils/errorMessage';

export interface Choices {
  answers: Record<string, string>;
  overwrite: boolean;
}

export interface Draft extends Choices {
  file: PickedFile;
  preview: ImportPreview;
}

interface Importer {
  /** The file that waits to be saved. Its preview always matches its choices. */
  draft?: Draft;
  savedName?: string;
  problem?: string;
  isPreviewing: boolean;
  pick: () => Promise<void>;
  choose: (choices: Partial<Choices>) => Promise<void>;
  /** Rejects with the server's refusal. */
  save: () => Promise<void>;
}

export function useImport(meetId: string): Importer {
  const { t } = useTranslation();
  const previewing = useApiMutation('POST /meets/:id/import/preview');
  const saving = useApiMutation('POST /meets/:id/import');
  const [draft, setDraft] = useState<Draft>();
  const [savedName, setSavedName] = useState<string>();
  const [problem, setProblem] = useState<string>();

  async function show(file: PickedFile, { answers, overwrite }: Choices): Promise<void> {
    setProblem(undefined);
    try {
      const preview = await previewing.mutateAsync({
        id: meetId,
        body: { file: file.base64, answers, overwrite },
      });
      setDraft({ file, answers, overwrite, preview });
    } catch (error) {
      setProblem(`${file.name}: ${errorMessage(error)}`);
    }
  }

  async function pick(): Promise<void> {
    const file = await pickFile(LIMITS.fileBytes).catch(() => undefined);
    if (file === 'cancelled') return;
    setDraft(undefined);
    setSavedName(undefined);
    if (typeof file === 'object') return show(file, { answers: {}, overwrite: false });
    setProblem(file ? t('files.tooLarge', { megabytes: LIMITS.fileBytes / 2 ** 20 }) : t('files.unreadable'));
  }

  async function save(): Promise<void> {
    if (!draft) return;
    const { file, answers, overwrite, preview } = draft;
    try {
      await saving.mutateAsync({
        id: meetId,
        body: { file: file.base64, name: file.name, answers, overwrite, previewId: preview.id },
      });
    } catch (error) {
      // The meet has moved on, so the timer needs to see what the file would do now.
      if (error instanceof ApiError && error.status === 409) await show(file, draft);
      throw error;
    }
    setDraft(undefined);
    setSavedName(file.name);
  }

  const choose = async (choices: Partial<Choices>): Promise<void> =>
    draft && show(draft.file, { ...draft, ...choices });
  return { draft, savedName, problem, isPreviewing: previewing.isPending, pick, choose, save };
}
