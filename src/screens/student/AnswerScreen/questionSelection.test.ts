import {
  buildClosedQuestion as buildClosed,
  buildOpenQuestion as buildOpen,
  buildResponse,
} from '../../../../dev/testing/studentFixtures';
import type { StudentQuestion } from '../../../utils/studentSnapshot';
import { EMPTY_SELECTION, updateSelection } from './questionSelection';

const answered = { response: buildResponse() };

/** Applies each list of questions in turn, as successive snapshots. */
function selectAfter(snapshots: StudentQuestion[][], drafts = {}) {
  return snapshots.reduce(
    (selection, questions) => updateSelection(selection, questions, drafts),
    EMPTY_SELECTION,
  );
}

describe('the current question', () => {
  it('starts at the first open question without an answer', () => {
    const questions = [buildClosed(1), buildOpen(2, answered), buildOpen(3)];

    expect(selectAfter([questions]).currentId).toBe('question-3');
  });

  it('stays after it is answered', () => {
    const { currentId } = selectAfter([
      [buildOpen(1), buildOpen(2)],
      [buildOpen(1, answered), buildOpen(2)],
    ]);

    expect(currentId).toBe('question-1');
  });

  it('stays while unanswered when another question opens', () => {
    const { currentId } = selectAfter([
      [buildOpen(1)],
      [buildOpen(1), buildOpen(2)],
    ]);

    expect(currentId).toBe('question-1');
  });

  it('moves from an answered question to one that opens', () => {
    const { currentId } = selectAfter([
      [buildOpen(1, answered)],
      [buildOpen(1, answered), buildOpen(2)],
    ]);

    expect(currentId).toBe('question-2');
  });

  it('is the last one closed when none is open', () => {
    const { currentId } = selectAfter([
      [buildOpen(1)],
      [buildClosed(1), buildClosed(2)],
    ]);

    expect(currentId).toBe('question-2');
  });
});

describe('the previous result', () => {
  it('is the question that was replaced, even if unanswered', () => {
    const { previousId } = selectAfter([
      [buildOpen(1)],
      [buildClosed(1), buildOpen(2)],
    ]);

    expect(previousId).toBe('question-1');
  });

  it('is absent for a late joiner', () => {
    const { previousId } = selectAfter([[buildClosed(1), buildOpen(2)]]);

    expect(previousId).toBeUndefined();
  });
});

describe('the input guard', () => {
  const replacement = [buildClosed(1), buildOpen(2)];

  it('delays input when an open question is replaced', () => {
    expect(selectAfter([[buildOpen(1)], replacement]).inputGuard).toBe('delay');
  });

  it('needs a confirmation when typing was interrupted', () => {
    const { inputGuard } = selectAfter(
      [[buildOpen(1, { type: 'numeric' })], replacement],
      { 'question-1': '3/' },
    );

    expect(inputGuard).toBe('confirmation');
  });

  it('is off when the replaced question was already closed', () => {
    const { inputGuard } = selectAfter([[buildClosed(1)], replacement]);

    expect(inputGuard).toBe('none');
  });
});
