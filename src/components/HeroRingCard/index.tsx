import { formatPercent } from '../../i18n/format';
import { useTheme } from '../../theme';
import { Card } from '../Card';
import { ProgressRing } from '../ProgressRing';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

interface HeroRingCardProps {
  /** Null leaves out the ring. */
  percent: number | null;
  title: string;
  caption: string;
}

/** The headline figure of a results screen. */
export function HeroRingCard({ percent, title, caption }: HeroRingCardProps) {
  const { colors } = useTheme();
  const figure = formatPercent(percent);
  const labelParts = percent === null ? [title] : [title, figure];
  return (
    <Card variant="hero">
      <Row
        gap="lg"
        accessible
        role="group"
        aria-label={[...labelParts, caption].join(', ')}
      >
        {percent !== null && (
          <ProgressRing
            percent={percent}
            size={84}
            color={colors.accent}
            trackColor={colors.heroTrack}
          >
            <Text
              variant={figure.length > 3 ? 'heading' : 'title'}
              color={colors.onHero}
              maxFontSizeMultiplier={1}
            >
              {figure}
            </Text>
          </ProgressRing>
        )}
        <Column isFlexible>
          <Text variant="heading" color={colors.onHero}>
            {title}
          </Text>
          <Text variant="caption" color={colors.onHeroSecondary}>
            {caption}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
