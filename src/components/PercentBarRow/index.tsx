import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { formatPercent } from '../../i18n/format';
import { sizes, spacing, useTheme } from '../../theme';
import { getMasteryTone } from '../../utils/mastery';
import { Badge } from '../Badge';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface PercentBarRowProps {
  /** The bold start of the line, such as a standard's code. */
  prefix: string;
  title: string;
  percent: number | null;
  /** Replaces the percentage and its bar while `percent` is null. */
  placeholder: string;
  caption?: string;
  onPress?: () => void;
}

export function PercentBarRow({
  prefix,
  title,
  percent,
  placeholder,
  caption,
  onPress,
}: PercentBarRowProps) {
  const { colors } = useTheme();
  const { isCompact } = useLayout();
  const value = percent === null ? placeholder : formatPercent(percent);
  const label = [prefix, title, value, caption].filter(Boolean).join(', ');
  const content = (
    <>
      <Row gap="sm" align="flex-start">
        <Text
          variant="caption"
          isSecondary
          numberOfLines={isCompact ? 3 : 2}
          style={styles.title}
        >
          <Text variant="label" style={styles.prefix}>
            {prefix}
          </Text>
          {title && `  ${title}`}
        </Text>
        {percent !== null && <Text variant="bodyStrong">{value}</Text>}
      </Row>
      {percent !== null && (
        <ProgressBar
          segments={[{ percent, color: colors[getMasteryTone(percent)].fill }]}
        />
      )}
      {(percent === null || caption) && (
        <Row gap="sm" isWrapping>
          {percent === null && <Badge label={placeholder} />}
          {caption ? (
            <Text variant="caption" isSecondary style={styles.caption}>
              {caption}
            </Text>
          ) : null}
        </Row>
      )}
    </>
  );
  return onPress ? (
    <Touchable label={label} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    gap: 6,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1, minWidth: 0, fontSize: 14, lineHeight: 21 },
  prefix: { fontSize: 14, lineHeight: 21 },
  caption: { flexShrink: 1 },
});
