import { useTranslation } from 'react-i18next';
import { useRunTiles } from '../../../../hooks/queries/useTeacherSnapshot';
import { formatPercent } from '../../../../i18n/format';
import { useTheme } from '../../../../theme';
import { countTiles, getPercent } from '../../../../utils/liveSession/tiles';
import type { QuestionView } from '../types';
import { countConnected } from '../usePresenceText';

export interface Figure {
  value: string;
  caption: string;
  /** Follows the caption where there is room. */
  detail?: string;
}

interface Totals {
  figures: Figure[];
  segments: { percent: number; color: string }[];
}

/** The results of the question's run or, before its launch, who is connected. */
export function useTotals({
  outline,
  question,
  run,
}: QuestionView): Totals | undefined {
  const { t } = useTranslation('live');
  const { colors } = useTheme();
  const counts = countTiles(useRunTiles(outline.session.id, run?.id));

  if (run) {
    const { enrolledCount, answeredCount, correctCount } = counts;
    const getShare = (count: number) => getPercent(count, enrolledCount) ?? 0;
    const correct = {
      value: formatPercent(getPercent(correctCount, answeredCount)),
      caption: t(question.isExcluded ? 'totals.excluded' : 'totals.correct'),
    };
    const answered = {
      value: formatPercent(getPercent(answeredCount, enrolledCount)),
      caption: t('totals.answered'),
      detail: `${answeredCount}/${enrolledCount}`,
    };
    return {
      figures: question.isScored ? [correct, answered] : [answered],
      segments: [
        { percent: getShare(correctCount), color: colors.correct.fill },
        { percent: getShare(counts.wrongCount), color: colors.wrong.fill },
        {
          percent: getShare(counts.unscoredCount),
          color: colors.answered.fill,
        },
      ],
    };
  }
  if (outline.session.state !== 'live' || outline.students.length === 0) {
    return undefined;
  }
  const connectedCount = countConnected(outline);
  const enrolledCount = outline.students.length;
  return {
    figures: [
      {
        value: String(connectedCount),
        caption: t('totals.connected', { enrolledCount }),
      },
    ],
    segments: [
      {
        percent: getPercent(connectedCount, enrolledCount) ?? 0,
        color: colors.primary,
      },
    ],
  };
}
