import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, useTheme } from '../../theme';
import { Column } from '../Stack';
import { Text } from '../Text';
import { Touchable, type TouchableProps } from '../Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-expanded' | 'disabled'
> {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Defaults to a chevron on a pressable row. Not a button if the row is pressable. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  spokenLabel?: string;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon: Icon,
  leading,
  trailing,
  isDestructive = false,
  spokenLabel = subtitle ? `${title}, ${subtitle}` : title,
  onPress,
  ...touchableProps
}: ListRowProps) {
  const { colors } = useTheme();
  const color = isDestructive ? colors.wrong.text : colors.text;
  const content = (
    <>
      {Icon && <Icon size={21} color={color} />}
      {leading}
      <Column isFlexible>
        <Text variant="bodyStrong" color={color}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" isSecondary>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing === undefined && onPress ? (
        <ChevronRight size={20} color={colors.textSecondary} />
      ) : (
        trailing
      )}
    </>
  );
  return onPress ? (
    <Touchable
      label={spokenLabel}
      onPress={onPress}
      style={styles.row}
      {...touchableProps}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
});
