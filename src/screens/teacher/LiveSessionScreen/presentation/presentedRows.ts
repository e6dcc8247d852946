import { isTypedAnswer } from '../../../../utils/answers';
import { getDistribution } from '../../../../utils/liveSession/responseGroups';
import { countTiles } from '../../../../utils/liveSession/tiles';
import type {
  SessionQuestion,
  Tile,
} from '../../../../utils/liveSession/types';

const MAX_TYPED_ROW_COUNT = 5;

interface PresentedRow {
  /** Null for the pooled typed answers. */
  answer: string | null;
  count: number;
  isCorrect: boolean;
}

/** A typed answer that only one student gave could identify them, so it is pooled. */
export function getPresentedRows(
  question: SessionQuestion,
  tiles: Tile[],
): PresentedRow[] {
  const rows = getDistribution(question, tiles).map(group => ({
    answer: group.answer,
    count: group.studentIds.length,
    isCorrect: group.state === 'correct',
  }));
  if (!isTypedAnswer(question)) {
    return rows;
  }
  const sharedRows = rows
    .filter(row => row.count > 1)
    .slice(0, MAX_TYPED_ROW_COUNT);
  const otherCount = sharedRows.reduce(
    (count, row) => count - row.count,
    countTiles(tiles).answeredCount,
  );
  return otherCount > 0
    ? [...sharedRows, { answer: null, count: otherCount, isCorrect: false }]
    : sharedRows;
}
