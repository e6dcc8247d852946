import CircleAlert from 'lucide-react-native/icons/circle-alert';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Column, Row } from '../../../components/Stack';
import { TagBadges } from '../../../components/TagBadges';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles, radius, sizes, spacing, useTheme } from '../../../theme';
import { getPoints } from '../../../utils/editor/requests';
import { listQuestionErrors } from '../../../utils/editor/validation';
import {
  isQuestionScored,
  type QuestionValues,
} from '../../../utils/editor/values';

/** Short enough that a drag from the handle starts before the list would scroll. */
const HANDLE_DRAG_DELAY_MS = 150;

interface QuestionCardProps {
  question: QuestionValues;
  number: number;
  isPoll: boolean;
  isDragged: boolean;
  onOpen: (questionId: string) => void;
  onOpenMenu: (questionId: string) => void;
  onDragStart: () => void;
}

export const QuestionCard = memo(function QuestionCardView({
  question,
  number,
  isPoll,
  isDragged,
  onOpen,
  onOpenMenu,
  onDragStart,
}: QuestionCardProps) {
  const { t } = useTranslation(['editor', 'common']);
  const { colors } = useTheme();
  const styles = useStyles();
  const prompt = question.prompt?.trim() || t('noPrompt');
  const details = [
    t(`common:questionTypes.${question.type}`),
    isQuestionScored(question, isPoll)
      ? t('shortPointCount', { count: getPoints(question) })
      : t('unscored'),
  ].join(' · ');
  const [firstError] = listQuestionErrors(question, isPoll);
  const problem =
    firstError && t(firstError.name === 'tags' ? 'needsTag' : 'incomplete');

  return (
    <View style={styles.cell}>
      <Row align="stretch" style={[styles.card, isDragged && styles.dragged]}>
        <Touchable
          label={[
            t('common:questionNumber', { number }),
            prompt,
            details,
            problem,
          ]
            .filter(Boolean)
            .join(', ')}
          onPress={() => onOpen(question.id)}
          onLongPress={onDragStart}
          style={styles.body}
        >
          <View style={styles.number}>
            <Text variant="label" isSecondary maxFontSizeMultiplier={1.1}>
              {number}
            </Text>
          </View>
          <Column isFlexible gap="xs">
            <Text
              variant="bodyStrong"
              numberOfLines={3}
              isSecondary={!question.prompt}
            >
              {prompt}
            </Text>
            <Row isWrapping style={styles.details}>
              {problem && (
                <Badge tone="warning" icon={CircleAlert} label={problem} />
              )}
              <TagBadges tags={question.tags} maxCount={1} />
              <Text variant="caption" isSecondary style={styles.caption}>
                {details}
              </Text>
            </Row>
          </Column>
        </Touchable>
        <Touchable
          label={t('questionMenu', { number })}
          onPress={() => onOpenMenu(question.id)}
          onLongPress={onDragStart}
          delayLongPress={HANDLE_DRAG_DELAY_MS}
          style={styles.handle}
        >
          <GripVertical size={20} color={colors.textSecondary} />
        </Touchable>
      </Row>
    </View>
  );
});

const useStyles = createStyles(({ colors, shadows }) => ({
  cell: { paddingBottom: spacing.md },
  card: {
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  dragged: { boxShadow: shadows.floating, transform: [{ scale: 1.02 }] },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    paddingVertical: spacing.md,
  },
  number: {
    minWidth: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.muted,
  },
  details: { columnGap: spacing.sm, rowGap: spacing.xs },
  caption: { flexShrink: 1 },
  handle: {
    width: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
