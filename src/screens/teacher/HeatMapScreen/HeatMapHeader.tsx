import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useLayout } from '../../../hooks/useLayout';
import { formatMastery } from '../../../i18n/masteryText';
import { spacing } from '../../../theme';
import { HeatMapCell } from './HeatMapCell';
import { MAX_FONT_SCALE, type ColumnPage } from './useColumnPage';

interface HeatMapHeaderProps {
  page: ColumnPage;
  onSelectStandard: (standardId: string) => void;
}

/** Each column's code and the whole class's mastery. */
export function HeatMapHeader({ page, onSelectStandard }: HeatMapHeaderProps) {
  const { t } = useTranslation('analytics');
  const { gutter } = useLayout();
  return (
    <Row
      align="flex-end"
      style={[styles.header, { paddingHorizontal: gutter + spacing.lg }]}
    >
      <Text
        variant="label"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.title}
      >
        {t('heatMap.wholeClass')}
      </Text>
      {page.standards.map(mastery => (
        <Touchable
          key={mastery.standardId}
          label={`${mastery.code}, ${mastery.description}, ${formatMastery(mastery)}`}
          onPress={() => onSelectStandard(mastery.standardId)}
          style={{ width: page.columnWidth }}
        >
          <Text
            variant="micro"
            align="center"
            numberOfLines={3}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.code}
          >
            {mastery.code}
          </Text>
          <HeatMapCell percent={mastery.masteryPct} />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  title: { flex: 1, paddingBottom: 10 },
  code: { marginLeft: spacing.xs, marginBottom: spacing.xs },
});
