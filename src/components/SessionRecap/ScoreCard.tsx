import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useTranslation } from 'react-i18next';
import { formatPercent } from '../../i18n/format';
import { useTheme } from '../../theme';
import type { StudentSnapshot } from '../../utils/studentSnapshot';
import { Card } from '../Card';
import { ProgressRing } from '../ProgressRing';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

/** Without a score, as after a poll, the ring shows how much the student answered. */
export function ScoreCard({ snapshot }: { snapshot: StudentSnapshot }) {
  const { t } = useTranslation('answer');
  const { colors } = useTheme();
  const { score } = snapshot;
  const questions = snapshot.questions.filter(
    question => !question.isClosedBeforeJoin,
  );
  const scorePct = score?.scorePct ?? null;
  const answeredCount = questions.filter(({ response }) => response).length;
  const hasResponses = answeredCount > 0;
  const answeredPct = hasResponses
    ? (answeredCount / questions.length) * 100
    : null;
  const unscoredTitle = t(hasResponses ? 'recap.thanks' : 'recap.noAnswers');

  return (
    <Card variant="hero">
      <Row gap="lg" accessible>
        <ProgressRing
          percent={scorePct ?? answeredPct}
          size={88}
          color={colors.accent}
          trackColor={colors.heroTrack}
        >
          {scorePct === null && hasResponses ? (
            <PartyPopper size={30} color={colors.onHero} />
          ) : (
            <Text
              variant="title"
              color={colors.onHero}
              maxFontSizeMultiplier={1}
            >
              {formatPercent(scorePct)}
            </Text>
          )}
        </ProgressRing>
        <Column gap="xs" isFlexible>
          <Text variant="heading" color={colors.onHero}>
            {score && scorePct !== null
              ? t('recap.points', {
                  earned: score.earnedPoints,
                  count: score.possiblePoints,
                })
              : unscoredTitle}
          </Text>
          {questions.length > 0 && (
            <Text variant="caption" color={colors.onHeroSecondary}>
              {t('recap.answered', {
                answered: answeredCount,
                count: questions.length,
              })}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}
