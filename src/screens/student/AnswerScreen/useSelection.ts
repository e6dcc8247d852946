import { useEffect, useState } from 'react';
import type { StudentQuestion } from '../../../utils/studentSnapshot';
import type { Drafts } from './drafts';
import { EMPTY_SELECTION, updateSelection } from './questionSelection';

/** Longer than the time that it takes to notice a change and stop a tap. */
const INPUT_DELAY_MS = 700;

/** Follows the teacher's launches and the student's own movement between questions. */
export function useSelection(questions: StudentQuestion[], drafts: Drafts) {
  const [storedSelection, setSelection] = useState(EMPTY_SELECTION);
  const selection =
    storedSelection.questions === questions
      ? storedSelection
      : updateSelection(storedSelection, questions, drafts);
  if (selection !== storedSelection) {
    setSelection(selection);
  }
  const { currentId, previousId, inputGuard } = selection;

  useEffect(() => {
    if (inputGuard === 'delay') {
      const timer = setTimeout(
        () => setSelection(latest => ({ ...latest, inputGuard: 'none' })),
        INPUT_DELAY_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [inputGuard, currentId]);

  return {
    current: questions.find(({ id }) => id === currentId),
    previous: questions.find(({ id }) => id === previousId && id !== currentId),
    inputGuard,
    selectQuestion: ({ id }: StudentQuestion) =>
      setSelection({ ...selection, currentId: id, inputGuard: 'none' }),
  };
}
