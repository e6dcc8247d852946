import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useLayout } from '../../../hooks/useLayout';
import { createStyles, radius, sizes, spacing, useTheme } from '../../../theme';
import type { StudentQuestion } from '../../../utils/studentSnapshot';
import {
  getQuestionStatus,
  STATUS_ICONS,
  type QuestionListProps,
} from './questionStatus';

const TAB_WIDTH = 60;
const TAB_GAP = 6;
/** How many tabs stay in view before the current one. */
const LEADING_TAB_COUNT = 2;

/** Mounted anew for each question, and scrolled to it. */
export function QuestionTabs({
  questions,
  current,
  drafts,
  onSelect,
}: QuestionListProps & { current: StudentQuestion }) {
  const { t } = useTranslation('answer');
  const { colors } = useTheme();
  const { gutter } = useLayout();
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);

  function scrollToCurrent() {
    const index = Math.max(0, questions.indexOf(current) - LEADING_TAB_COUNT);
    const x = index * (TAB_WIDTH + TAB_GAP);
    scrollRef.current?.scrollTo({ x, animated: false });
  }

  function renderTab(question: StudentQuestion) {
    const status = getQuestionStatus(question, drafts);
    const Icon = STATUS_ICONS[status];
    const number = question.position + 1;
    const isSelected = question === current;
    const statusColor =
      status === 'submitted' ? colors.answered.text : colors.text;
    const color = isSelected ? colors.onPrimary : statusColor;
    return (
      <Touchable
        key={question.id}
        role="tab"
        aria-selected={isSelected}
        label={t('overview.spokenLabel', {
          number,
          status: t(`statuses.${status}`),
        })}
        onPress={() => onSelect(question)}
        style={[
          styles.tab,
          status === 'submitted' && styles.submitted,
          isSelected && styles.selected,
        ]}
      >
        <Text variant="bodyStrong" color={color} maxFontSizeMultiplier={1.2}>
          {number}
        </Text>
        <Icon size={14} color={color} />
      </Touchable>
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={scrollToCurrent}
      style={styles.scroll}
      contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}
    >
      {questions.map(renderTab)}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scroll: { flexGrow: 0, flexShrink: 0, marginBottom: spacing.sm },
  content: { gap: TAB_GAP },
  tab: {
    width: TAB_WIDTH,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    borderRadius: radius.field,
    backgroundColor: colors.muted,
  },
  submitted: { backgroundColor: colors.answered.soft },
  selected: { backgroundColor: colors.primary },
}));
