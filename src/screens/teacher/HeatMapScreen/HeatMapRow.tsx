import FlagIcon from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatMastery } from '../../../i18n/masteryText';
import type { Schemas } from '../../../services/api';
import { spacing, useTheme } from '../../../theme';
import { HeatMapCell } from './HeatMapCell';
import { MAX_FONT_SCALE, type ColumnPage } from './useColumnPage';

interface HeatMapRowProps {
  student: Schemas['ClassStudentMastery'];
  page: ColumnPage;
  onPress: () => void;
}

export function HeatMapRow({ student, page, onPress }: HeatMapRowProps) {
  const { t } = useTranslation('flags');
  const { colors } = useTheme();
  const cells = page.standards.map(({ standardId, code }) => ({
    questionCount: 0,
    masteryPct: null,
    ...student.standards.find(cell => cell.standardId === standardId),
    standardId,
    code,
  }));
  const labelParts = [
    student.displayName,
    ...(student.isFlagged ? [t('flagged')] : []),
    ...cells.map(cell => `${cell.code}: ${formatMastery(cell)}`),
  ];
  return (
    <Touchable
      label={labelParts.join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <Row gap="xs" isFlexible>
        <Text
          variant="label"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.name}
        >
          {student.displayName}
        </Text>
        {student.isFlagged && (
          <FlagIcon size={14} color={colors.warning.text} />
        )}
      </Row>
      {cells.map(({ standardId, masteryPct }) => (
        <View key={standardId} style={{ width: page.columnWidth }}>
          <HeatMapCell percent={masteryPct} />
        </View>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
  },
  name: { flexShrink: 1 },
});
