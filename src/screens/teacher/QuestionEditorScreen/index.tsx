import { setIn, type ValidationErrors } from 'final-form';
import { DraftForm } from '../../../components/DraftForm';
import { useDraftStore } from '../../../hooks/contexts';
import { useDraftState } from '../../../hooks/useDrafts';
import type { ScreenProps } from '../../../navigation/routes';
import type { Draft } from '../../../store/drafts';
import { upsertById } from '../../../utils/lists';
import { listQuestionErrors } from '../../../utils/editor/validation';
import {
  createQuestionValues,
  hasTypedText,
  type QuestionValues,
} from '../../../utils/editor/values';
import { QuestionEditor } from './QuestionEditor';

function validateQuestion(
  question: QuestionValues,
  isPoll: boolean,
): ValidationErrors {
  return listQuestionErrors(question, isPoll).reduce<object>(
    (errors, { name, error }) => setIn(errors, name, error) ?? errors,
    {},
  );
}

function QuestionForm({
  draft,
  questionId,
}: {
  draft: Draft;
  questionId: string;
}) {
  const draftStore = useDraftStore();
  const { format, questions } = draft.values;
  const question = questions.find(({ id }) => id === questionId);

  // A new question joins the assessment with its first text, so an abandoned one leaves nothing behind.
  function handleChange(values: QuestionValues) {
    if (question || hasTypedText(values)) {
      draftStore.editQuestions(draft.id, current =>
        upsertById(current, values),
      );
    }
  }

  return (
    <DraftForm
      initialValues={
        question ?? {
          ...createQuestionValues(questions.at(-1)),
          id: questionId,
        }
      }
      validate={values => validateQuestion(values, format === 'poll')}
      onChange={handleChange}
    >
      <QuestionEditor draft={draft} questionId={questionId} />
    </DraftForm>
  );
}

export function QuestionEditorScreen({ route }: ScreenProps<'QuestionEditor'>) {
  const { assessmentId, questionId } = route.params;
  const draft = useDraftState().drafts[assessmentId];
  return draft ? (
    <QuestionForm
      key={`${questionId}:${draft.loadCount}`}
      draft={draft}
      questionId={questionId}
    />
  ) : null;
}
