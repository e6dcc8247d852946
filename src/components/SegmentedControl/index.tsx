import { View } from 'react-native';
import { createStyles, radius, sizes, spacing } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** `tab` switches what is shown below; `radio` sets a value. */
  role?: 'tab' | 'radio';
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  role = 'tab',
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={role}
            label={option.label}
            aria-selected={role === 'tab' ? isSelected : undefined}
            aria-checked={role === 'radio' ? isSelected : undefined}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            {/* A flattened view loses its radius on Android when it gains a background. */}
            <View
              collapsable={false}
              style={[styles.segment, isSelected && styles.selected]}
            >
              <Text
                variant="label"
                align="center"
                isSecondary={!isSelected}
                numberOfLines={2}
                maxFontSizeMultiplier={1.3}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.field,
    backgroundColor: colors.muted,
  },
  target: { flex: 1, minHeight: sizes.touchTarget, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.field - 2,
  },
  selected: { backgroundColor: colors.raised, boxShadow: shadows.card },
}));
