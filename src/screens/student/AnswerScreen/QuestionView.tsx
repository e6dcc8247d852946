import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Calculator from 'lucide-react-native/icons/calculator';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useLayout } from '../../../hooks/useLayout';
import {
  isOpen,
  type StudentQuestion,
  type StudentSnapshot,
} from '../../../utils/studentSnapshot';
import { AnswerFrame } from './AnswerFrame';
import { getUnsentAnswer, type Drafts } from './drafts';
import { LaunchProgress } from './LaunchProgress';
import { OverviewButton } from './OverviewButton';
import { QuestionBody } from './QuestionBody';
import { QuestionHeading } from './QuestionHeading';
import { QuestionResult } from './QuestionResult';
import {
  findNextIncomplete,
  isIncomplete,
  type InputGuard,
} from './questionSelection';
import { QuestionTabs } from './QuestionTabs';
import { ResultFooter } from './ResultFooter';
import { SubmitFooter } from './SubmitFooter';
import { useAnswerForm } from './useAnswerForm';

interface QuestionViewProps {
  snapshot: StudentSnapshot;
  question: StudentQuestion;
  drafts: Drafts;
  inputGuard: InputGuard;
  previousResult: ReactNode;
  onChangeDraft: (draft: string | undefined) => void;
  onSelect: (question: StudentQuestion) => void;
}

/** Key it by the question: a press or keystroke in progress then ends with the question that it began on. */
export function QuestionView({
  snapshot,
  question,
  drafts,
  inputGuard,
  previousResult,
  onChangeDraft,
  onSelect,
}: QuestionViewProps) {
  const { t } = useTranslation('answer');
  const { session, questions, questionCount } = snapshot;
  const form = useAnswerForm({
    question,
    draft: drafts[question.id],
    onChangeDraft,
    isDisabled: inputGuard !== 'none',
  });
  const [isKeypadHidden, setIsKeypadHidden] = useState(false);
  const needsConfirmation = form.isEditing && inputGuard === 'confirmation';
  const listProps = { questions, drafts, onSelect };
  const hasFreeMovement =
    session.launchMode === 'concurrent' && questions.length > 1;
  const { isShort, isCompact } = useLayout();
  // The keypad leaves room for the question or the previous result, but not for both.
  const isQuestionFirst = question.type === 'numeric' && (isShort || isCompact);

  function renderFooter() {
    if (needsConfirmation) {
      return (
        <Button
          label={t('startQuestion', { number: question.position + 1 })}
          trailingIcon={ArrowRight}
          onPress={() => onSelect(question)}
        />
      );
    }
    if (form.isEditing && isKeypadHidden) {
      return (
        <Button
          label={t('input.textPlaceholder')}
          icon={Calculator}
          onPress={() => setIsKeypadHidden(false)}
        />
      );
    }
    if (form.isEditing) {
      return <SubmitFooter question={question} form={form} />;
    }
    const next = findNextIncomplete(questions, question, drafts);
    return (
      <ResultFooter
        remainingCount={
          questions.filter(item => isIncomplete(item, drafts)).length
        }
        onChangeAnswer={isOpen(question) ? form.startChange : undefined}
        onNextQuestion={next && (() => onSelect(next))}
      />
    );
  }

  return (
    <AnswerFrame
      session={session}
      action={hasFreeMovement && <OverviewButton {...listProps} />}
      footer={renderFooter()}
    >
      {hasFreeMovement && <QuestionTabs {...listProps} current={question} />}
      <QuestionBody
        question={question}
        form={form}
        hasInput={form.isEditing && !needsConfirmation && !isKeypadHidden}
        onReadMore={() => setIsKeypadHidden(true)}
      >
        {!hasFreeMovement && <LaunchProgress snapshot={snapshot} />}
        {!isQuestionFirst && previousResult}
        <QuestionHeading question={question} questionCount={questionCount} />
        {!form.isEditing && (
          <QuestionResult
            question={question}
            unsentAnswer={getUnsentAnswer(question, drafts)}
          />
        )}
        {isQuestionFirst && previousResult}
      </QuestionBody>
    </AnswerFrame>
  );
}
