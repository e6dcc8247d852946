import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTheme } from '../../theme';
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
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={isSelected}
      trailing={
        isSelected ? (
          <CircleCheck
            size={26}
            color={colors.onPrimary}
            fill={colors.primary}
          />
        ) : (
          <Circle size={26} strokeWidth={1.25} color={colors.textSecondary} />
        )
      }
    />
  );
}
