import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../../components/Stack';
import { Text } from '../../../../components/Text';
import { TileStateIcon } from '../../../../components/TileStateIcon';
import { Touchable } from '../../../../components/Touchable';
import { useSnapshotSelector } from '../../../../hooks/queries/useTeacherSnapshot';
import { sizes, spacing, useTheme } from '../../../../theme';
import {
  findCommonMistake,
  formatLetteredAnswer,
} from '../../../../utils/liveSession/responseGroups';
import { selectRunTiles } from '../../../../utils/liveSession/tiles';
import { FlagGroupButton } from '../FlagGroupButton';
import type { QuestionView } from '../types';
import { usePresenceText } from '../usePresenceText';

interface InsightBarProps {
  view: QuestionView;
  onShowGroups: () => void;
}

/** The most common wrong answer, which one tap flags; until there is one, who is connected. */
export function InsightBar({ view, onShowGroups }: InsightBarProps) {
  const { t } = useTranslation('live');
  const { colors } = useTheme();
  const { outline, question, run } = view;
  const presenceText = usePresenceText(outline);
  const mistake = useSnapshotSelector(outline.session.id, snapshot =>
    findCommonMistake(selectRunTiles(snapshot, run?.id)),
  );
  if (!mistake) {
    return (
      <Row gap="sm" justify="center" style={styles.bar}>
        <Users size={17} color={colors.textSecondary} />
        <Text
          variant="caption"
          isSecondary
          maxFontSizeMultiplier={1.3}
          style={styles.presence}
        >
          {run ? presenceText : t('joinWithCode', { code: outline.joinCode })}
        </Text>
      </Row>
    );
  }
  const title = t('commonMistake');
  const answerText = formatLetteredAnswer(question, mistake.answer);
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };
  return (
    <Row gap="sm">
      <Touchable
        label={`${title}, ${answerText}`}
        onPress={onShowGroups}
        style={[styles.bar, styles.summary]}
      >
        <TileStateIcon state="wrong" />
        <Column isFlexible>
          <Text {...textProps} variant="caption" isSecondary>
            {title}
          </Text>
          <Text {...textProps} variant="bodyStrong">
            {answerText}
          </Text>
        </Column>
      </Touchable>
      <FlagGroupButton view={view} group={mistake} variant="accent" />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: sizes.touchTarget },
  presence: { flexShrink: 1 },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
