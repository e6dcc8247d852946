import { groupBy } from '../../collections.ts';
import type { QuestionResult } from './schemas.ts';

function findMostCommonWrongAnswer({ id, tiles }: QuestionResult) {
  const wrongTiles = tiles.filter(tile => tile.state === 'wrong');
  const [largestGroup = []] = [
    ...groupBy(wrongTiles, tile => tile.normalizedAnswer).values(),
  ].sort((first, second) => second.length - first.length);
  const answer = largestGroup[0]?.answer;
  const studentIds = largestGroup.map(tile => tile.studentId);
  return answer ? { questionId: id, answer, studentIds } : null;
}

/** The question to reteach. The earlier question wins a tie. */
export function findLowestAccuracyQuestion(questions: QuestionResult[]) {
  const getAccuracy = (question: QuestionResult) => question.accuracyPct ?? 100;
  const [lowest] = questions
    .filter(question => !question.isExcluded)
    .sort((first, second) => getAccuracy(first) - getAccuracy(second));
  return lowest ? findMostCommonWrongAnswer(lowest) : null;
}
