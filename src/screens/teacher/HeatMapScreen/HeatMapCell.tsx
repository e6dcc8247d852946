import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { formatPercent } from '../../../i18n/format';
import { useTheme } from '../../../theme';
import { getMasteryTone } from '../../../utils/mastery';
import { MAX_FONT_SCALE } from './useColumnPage';

export function HeatMapCell({ percent }: { percent: number | null }) {
  const { colors } = useTheme();
  const { fill, onFill } =
    percent === null
      ? { fill: colors.muted, onFill: colors.textSecondary }
      : colors[getMasteryTone(percent)];
  return (
    <View style={[styles.cell, { backgroundColor: fill }]}>
      <Text
        variant="label"
        color={onFill}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatPercent(percent)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    height: 38,
    marginLeft: 4,
    borderRadius: 8,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
