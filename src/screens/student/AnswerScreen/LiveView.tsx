import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { ScreenScroll } from '../../../components/ScreenScroll';
import type { StudentSnapshot } from '../../../utils/studentSnapshot';
import { AnswerFrame } from './AnswerFrame';
import { hasResultToShow } from './questionSelection';
import { QuestionView } from './QuestionView';
import { StatusLine } from './StatusLine';
import type { AnswerState } from './useAnswerState';
import { useSelection } from './useSelection';

interface LiveViewProps {
  snapshot: StudentSnapshot;
  answerState: AnswerState;
  onChangeAnswerState: (answerState: AnswerState) => void;
}

export function LiveView({
  snapshot,
  answerState,
  onChangeAnswerState,
}: LiveViewProps) {
  const { t } = useTranslation('answer');
  const { drafts, dismissedRunId } = answerState;
  const { current, previous, inputGuard, selectQuestion } = useSelection(
    snapshot.questions,
    drafts,
  );

  if (!current) {
    return (
      <AnswerFrame session={snapshot.session} footer={<StatusLine />}>
        <ScreenScroll>
          <EmptyState
            icon={Bell}
            title={t('waiting.heading')}
            message={t('waiting.message')}
          />
        </ScreenScroll>
      </AnswerFrame>
    );
  }

  const isPreviousVisible =
    previous !== undefined &&
    previous.questionRun.id !== dismissedRunId &&
    hasResultToShow(previous, drafts);
  return (
    <QuestionView
      key={current.id}
      snapshot={snapshot}
      question={current}
      drafts={drafts}
      inputGuard={inputGuard}
      previousQuestion={isPreviousVisible ? previous : undefined}
      onDismissResult={({ questionRun }) =>
        onChangeAnswerState({ ...answerState, dismissedRunId: questionRun.id })
      }
      onChangeDraft={draft =>
        onChangeAnswerState({
          ...answerState,
          drafts: { ...drafts, [current.id]: draft },
        })
      }
      onSelect={selectQuestion}
    />
  );
}
