import FlagIcon from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { formatPercent } from '../../i18n/format';
import { sizes, spacing, useTheme } from '../../theme';
import { Avatar } from '../Avatar';
import { PercentBadge } from '../PercentBadge';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface StudentPercentRowProps {
  student: { displayName: string; isFlagged: boolean };
  subtitle?: string;
  /** Null shows no figure, so `subtitle` says why. */
  percent: number | null;
  onPress: () => void;
}

export function StudentPercentRow({
  student: { displayName, isFlagged },
  subtitle,
  percent,
  onPress,
}: StudentPercentRowProps) {
  const { t } = useTranslation('flags');
  const { colors } = useTheme();
  const { isCompact } = useLayout();
  const labelParts = [
    displayName,
    isFlagged && t('flagged'),
    percent !== null && formatPercent(percent),
    subtitle,
  ];
  return (
    <Touchable
      label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      {!isCompact && <Avatar name={displayName} />}
      <Column isFlexible>
        <Row gap="xs">
          <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
            {displayName}
          </Text>
          {isFlagged && <FlagIcon size={15} color={colors.warning.text} />}
        </Row>
        {subtitle ? (
          <Text variant="caption" isSecondary>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {percent !== null && <PercentBadge percent={percent} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 6,
  },
  name: { flexShrink: 1 },
});
