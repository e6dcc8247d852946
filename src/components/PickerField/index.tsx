import type { LucideIcon } from 'lucide-react-native';
import { Keyboard, View } from 'react-native';
import { createStyles, radius } from '../../theme';
import { ListRow, type ListRowProps } from '../ListRow';
import { Column } from '../Stack';
import { Text } from '../Text';
import { FieldFooter } from '../TextField/FieldFooter';

interface PickerFieldProps extends Pick<ListRowProps, 'title' | 'subtitle'> {
  label: string;
  icon: LucideIcon;
  hint?: string;
  error?: string;
  onPress: () => void;
}

/** Looks like a text field, and opens a picker. */
export function PickerField({
  label,
  hint,
  error,
  onPress,
  ...rowProps
}: PickerFieldProps) {
  const styles = useStyles();
  return (
    <Column gap="sm">
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <View style={[styles.box, Boolean(error) && styles.invalid]}>
        <ListRow
          {...rowProps}
          spokenLabel={`${label}: ${rowProps.title}`}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
        />
      </View>
      <FieldFooter hint={hint} error={error} />
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    paddingHorizontal: 14,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
  },
  invalid: { borderColor: colors.wrong.fill },
}));
