import { ApiError } from '@tfr/contract/client';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components';

/** The query of a write, which says whether the timer has confirmed it. */
export interface Confirmation {
  confirm?: 'true';
}

export type Write = (query: Confirmation) => Promise<unknown>;

export interface Writer {
  /** True once the server has stored it. A refusal is left in `error`. */
  run: (write: Write) => Promise<boolean>;
  busy: boolean;
  error: unknown;
  /** Render it: it puts the server's question to the timer. */
  dialog: ReactElement;
}

interface Question {
  message: string;
  answer: (confirmed: boolean) => void;
}

/** Runs a write. Where the server wants it confirmed, this asks in the server's words and sends it again. */
export function useWrite(): Writer {
  const { t } = useTranslation();
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<unknown>();
  const [question, setQuestion] = useState<Question>();
  const running = useRef(false);

  async function confirming(write: Write): Promise<boolean> {
    try {
      await write({});
    } catch (refusal) {
      if (!(refusal instanceof ApiError && refusal.answer.code === 'needs_confirmation')) throw refusal;
      const confirmed = await new Promise<boolean>((answer) =>
        setQuestion({ message: refusal.message, answer }),
      );
      setQuestion(undefined);
      if (!confirmed) return false;
      await write({ confirm: 'true' });
    }
    return true;
  }

  async function run(write: Write): Promise<boolean> {
    if (running.current) return false;
    running.current = true;
    setBusy(true);
    setError(undefined);
    const stored = await confirming(write).catch((refusal: unknown) => {
      setError(refusal);
      return false;
    });
    running.current = false;
    setBusy(false);
    return stored;
  }

  const dialog = (
    <ConfirmDialog
      visible={!!question}
      destructive
      title={t('form.confirm.title')}
      message={question?.message}
      confirmLabel={t('form.confirm.goAhead')}
      onConfirm={() => question?.answer(true)}
      onCancel={() => question?.answer(false)}
    />
  );
  return { run, busy, error, dialog };
}
