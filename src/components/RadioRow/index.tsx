import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { createStyles, radius, useTheme } from '../../theme';
import { ListRow, type ListRowProps } from '../ListRow';

interface RadioRowProps extends Omit<
  ListRowProps,
  'trailing' | 'role' | 'aria-checked'
> {
  isSelected: boolean;
  role?: 'radio' | 'checkbox';
}

export function RadioRow({
  isSelected,
  role = 'radio',
  ...rowProps
}: RadioRowProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={isSelected}
      trailing={
        <View style={[styles.indicator, isSelected && styles.selected]}>
          {isSelected && (
            <Check size={15} strokeWidth={3} color={colors.onPrimary} />
          )}
        </View>
      }
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  indicator: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
