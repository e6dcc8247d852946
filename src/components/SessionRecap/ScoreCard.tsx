import { useTranslation } from 'react-i18next';
import { formatPoints } from '../../i18n/masteryText';
import type { StudentSnapshot } from '../../utils/studentSnapshot';
import { HeroRingCard } from '../HeroRingCard';

export function ScoreCard({ snapshot }: { snapshot: StudentSnapshot }) {
  const { t } = useTranslation(['answer', 'mastery']);
  const { score } = snapshot;
  const questions = snapshot.questions.filter(
    question => !question.isClosedBeforeJoin,
  );
  const answeredCount = questions.filter(({ response }) => response).length;
  const unscoredTitle = t(
    answeredCount > 0 ? 'recap.thanks' : 'mastery:noAnswers',
  );
  return (
    <HeroRingCard
      percent={score?.scorePct ?? null}
      title={score?.possiblePoints ? formatPoints(score) : unscoredTitle}
      caption={t('recap.answered', {
        answered: answeredCount,
        count: questions.length,
      })}
    />
  );
}
