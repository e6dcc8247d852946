import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Calculator from 'lucide-react-native/icons/calculator';
import { useState } from 'react';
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
import { PreviousResult } from './PreviousResult';
import { QuestionBody } from './QuestionBody';
import { LARGE_PROMPT_MAX_LENGTH, QuestionHeading } from './QuestionHeading';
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
  /** The closed question whose result is shown above this one. */
  previousQuestion: StudentQuestion | undefined;
  onDismissResult: (previousQuestion: StudentQuestion) => void;
  onChangeDraft: (draft: string | undefined) => void;
  onSelect: (question: StudentQuestion) => void;
}

/** Key it by the question: a press or keystroke in progress then ends with the question that it began on. */
export function QuestionView({
  snapshot,
  question,
  drafts,
  inputGuard,
  previousQuestion,
  onDismissResult,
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
  const { isDense } = useLayout();
  const [expandedSection, setExpandedSection] = useState<
    'prompt' | 'previousResult' | null
  >(null);
  const isNumeric = question.type === 'numeric';
  const isKeypadHidden = isNumeric && expandedSection !== null;
  const needsConfirmation = form.isEditing && inputGuard === 'confirmation';
  const listProps = { questions, drafts, onSelect };
  const hasTabs = session.launchMode === 'concurrent' && questions.length > 1;
  const hasProgressBar = !hasTabs && !(isNumeric && isDense);
  // A long prompt would push the result off the screen.
  const isResultFirst = question.prompt.length > LARGE_PROMPT_MAX_LENGTH;
  const result = !form.isEditing && (
    <QuestionResult
      question={question}
      unsentAnswer={getUnsentAnswer(question, drafts)}
    />
  );

  function startChange() {
    setExpandedSection(null);
    form.startChange();
  }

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
          onPress={() => setExpandedSection(null)}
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
        onChangeAnswer={isOpen(question) ? startChange : undefined}
        onNextQuestion={next && (() => onSelect(next))}
      />
    );
  }

  return (
    <AnswerFrame
      session={session}
      action={hasTabs && <OverviewButton {...listProps} />}
      footer={renderFooter()}
    >
      {hasTabs && <QuestionTabs {...listProps} current={question} />}
      <QuestionBody
        question={question}
        form={form}
        hasInput={form.isEditing && !needsConfirmation && !isKeypadHidden}
        onReadMore={() => setExpandedSection('prompt')}
      >
        {hasProgressBar && <LaunchProgress snapshot={snapshot} />}
        {previousQuestion && (
          <PreviousResult
            question={previousQuestion}
            unsentAnswer={getUnsentAnswer(previousQuestion, drafts)}
            isCollapsed={
              (isNumeric || isDense) && expandedSection !== 'previousResult'
            }
            onExpand={() => setExpandedSection('previousResult')}
            onDismiss={() => {
              setExpandedSection(null);
              onDismissResult(previousQuestion);
            }}
          />
        )}
        {isResultFirst && result}
        <QuestionHeading question={question} questionCount={questionCount} />
        {!isResultFirst && result}
      </QuestionBody>
    </AnswerFrame>
  );
}
