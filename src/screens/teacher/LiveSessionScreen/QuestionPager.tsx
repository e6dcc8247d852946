import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles, radius, sizes, spacing, useTheme } from '../../../theme';
import { getQuestionRuns } from '../../../utils/liveSession/tiles';
import { RunStatusBadge } from './RunStatusBadge';
import type { QuestionView } from './types';

interface QuestionPagerProps {
  view: QuestionView;
  onSelect: (questionId: string) => void;
  onAdd?: () => void;
}

export function QuestionPager({ view, onSelect, onAdd }: QuestionPagerProps) {
  const { t } = useTranslation(['live', 'common']);
  const { colors } = useTheme();
  const styles = useStyles();
  const scrollView = useRef<ScrollView>(null);
  const { outline, question: selectedQuestion } = view;

  useEffect(() => {
    const previousIndex = Math.max(0, selectedQuestion.position - 1);
    scrollView.current?.scrollTo({ x: previousIndex * sizes.touchTarget });
  }, [selectedQuestion.position]);

  return (
    <Row style={styles.bar}>
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroll}
      >
        <Row role="tablist">
          {outline.questions.map(({ id, position }) => {
            const isSelected = id === selectedQuestion.id;
            const run = getQuestionRuns(outline, id).at(-1);
            const status = run?.state ?? 'unlaunched';
            const name = t('common:questionNumber', { number: position + 1 });
            return (
              <Touchable
                key={id}
                role="tab"
                label={`${name}, ${t(`runStatus.${status}`)}`}
                aria-selected={isSelected}
                onPress={() => onSelect(id)}
                style={styles.target}
              >
                <View
                  style={[
                    styles.circle,
                    styles[status],
                    isSelected && styles.selected,
                  ]}
                >
                  <Text
                    variant="label"
                    color={isSelected ? colors.onPrimary : colors.textSecondary}
                    maxFontSizeMultiplier={1.3}
                  >
                    {position + 1}
                  </Text>
                </View>
              </Touchable>
            );
          })}
        </Row>
      </ScrollView>
      {onAdd && (
        <Touchable label={t('adHoc.add')} onPress={onAdd} style={styles.target}>
          <View style={[styles.circle, styles.closed]}>
            <Plus size={18} color={colors.textSecondary} />
          </View>
        </Touchable>
      )}
      <View style={styles.status}>
        <RunStatusBadge run={view.run} />
      </View>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { paddingLeft: spacing.md, paddingRight: spacing.lg },
  scroll: { flexGrow: 0, flexShrink: 1 },
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  unlaunched: { borderWidth: 1.5, borderColor: colors.border },
  open: {
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.accentSoft,
  },
  closed: { backgroundColor: colors.muted },
  selected: { borderWidth: 0, backgroundColor: colors.primary },
  status: { marginLeft: 'auto', paddingLeft: spacing.xs },
}));
