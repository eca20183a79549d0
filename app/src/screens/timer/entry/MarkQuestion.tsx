import type { Measure } from '@tfr/rules';
import type { KeyedMark } from '@tfr/rules/entry';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../../components';
import { doubtAbout, spelledOut } from './wording';

interface MarkQuestionProps {
  reading: KeyedMark;
  measure: Measure;
  onAnswer: (markText: string) => void;
}

/** Asks about keys that could be two marks, or no possible one. */
export function MarkQuestion({ reading, measure, onAnswer }: MarkQuestionProps): ReactElement | null {
  const { t } = useTranslation();
  if (reading.kind === 'read') return null;
  if (reading.kind === 'unreadable') return <Notice tint="error" message={reading.problem} />;
  const doubt = reading.kind === 'impossible' && doubtAbout(reading, measure, t);
  return (
    <Notice tint="warning" message={doubt || t('entry.mark.which')}>
      {reading.choices.map((choice) => (
        <Button key={choice} label={spelledOut(choice, measure, t)} onPress={() => onAnswer(choice)} />
      ))}
      {reading.kind === 'impossible' && (
        <Button
          variant="secondary"
          label={t('entry.mark.saveAnyway', { mark: spelledOut(reading.markText, measure, t) })}
          onPress={() => onAnswer(reading.markText)}
        />
      )}
    </Notice>
  );
}
