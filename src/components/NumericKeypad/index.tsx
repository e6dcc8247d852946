import type { LucideIcon } from 'lucide-react-native';
import Delete from 'lucide-react-native/icons/delete';
import Minus from 'lucide-react-native/icons/minus';
import Space from 'lucide-react-native/icons/space';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../hooks/contexts';
import { useLayout } from '../../hooks/useLayout';
import { createStyles, radius, sizes, useTheme } from '../../theme';
import { Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { applyKey, DENSE_KEY_ROWS, KEY_ROWS, type Key } from './keys';

const KEY_PADDING = 3;

const KEY_ICONS: Partial<Record<Key, LucideIcon>> = {
  backspace: Delete,
  '-': Minus,
  ' ': Space,
};

interface NumericKeypadProps {
  value: string;
  onChange: (value: string) => void;
  isDisabled?: boolean;
}

/** Has the minus, slash and space that the system's number pads lack. */
export function NumericKeypad({
  value,
  onChange,
  isDisabled = false,
}: NumericKeypadProps) {
  const { t } = useTranslation('answer');
  const { haptics } = useServices();
  const { colors } = useTheme();
  const styles = useStyles();
  const { isDense, isShort } = useLayout();
  const spokenLabels: Partial<Record<Key, string>> = {
    backspace: t('keypad.backspace'),
    '/': t('keypad.slash'),
    '-': t('keypad.minus'),
    '.': t('keypad.point'),
    ' ': t('keypad.space'),
  };

  function renderKey(key: Key) {
    const Icon = KEY_ICONS[key];
    return (
      <Touchable
        key={key}
        label={spokenLabels[key] ?? key}
        disabled={isDisabled}
        onPress={() => {
          haptics.trigger('selection');
          onChange(applyKey(value, key));
        }}
        style={[
          styles.target,
          isShort && styles.shortTarget,
          isDense && styles.narrowTarget,
          !isDense && key === '0' && styles.wideTarget,
        ]}
      >
        <View style={styles.key}>
          {Icon ? (
            <Icon size={22} color={colors.text} />
          ) : (
            <Text variant="title" maxFontSizeMultiplier={1.2}>
              {key}
            </Text>
          )}
        </View>
      </Touchable>
    );
  }

  return (
    <View style={[styles.keypad, isDisabled && styles.disabled]}>
      {(isDense ? DENSE_KEY_ROWS : KEY_ROWS).map((keys, index) => (
        <Row key={index}>{keys.map(renderKey)}</Row>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  keypad: { margin: -KEY_PADDING },
  disabled: { opacity: 0.55 },
  // The gaps are part of the targets, so no tap falls between two keys.
  target: { width: '25%', height: 56, padding: KEY_PADDING },
  shortTarget: { height: sizes.touchTarget },
  narrowTarget: { width: '20%' },
  wideTarget: { width: '50%' },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.muted,
  },
}));
