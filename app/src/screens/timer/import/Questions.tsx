import type { ImportQuestion } from '@tfr/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, ListRow, SectionHeading } from '../../../components';
import { ActionSheet, type Menu } from '../setup/ActionSheet';

interface QuestionsProps {
  questions: ImportQuestion[];
  onAnswer: (questionId: string, optionId: string) => void;
}

export function Questions({ questions, onAnswer }: QuestionsProps): ReactElement {
  const { t } = useTranslation();
  const [menu, setMenu] = useState<Menu>();
  const count = questions.filter(({ answer }) => !answer).length;

  const menuOf = ({ id, text, options, answer }: ImportQuestion): Menu => ({
    title: text,
    actions: options.map((option) => ({
      label: option.label,
      icon: option.id === answer ? 'checkmark-circle' : 'ellipse-outline',
      onPress: () => onAnswer(id, option.id),
    })),
  });

  return (
    <>
      {count > 0 && <SectionHeading title={t('files.questions', { count })} />}
      {questions.map((question) => (
        <ListRow
          key={question.id}
          title={question.text}
          detail={question.options.find(({ id }) => id === question.answer)?.label ?? t('files.unanswered')}
          leading={
            <Icon name={question.answer ? 'checkmark-circle' : 'help-circle-outline'} tone="accentText" />
          }
          highlighted={!question.answer}
          onPress={() => setMenu(menuOf(question))}
        />
      ))}
      <ActionSheet menu={menu} onClose={() => setMenu(undefined)} />
    </>
  );
}
