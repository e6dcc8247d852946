import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import {
  createStyles,
  fonts,
  radius,
  sizes,
  spacing,
  useTheme,
} from '../../theme';
import { IconButton } from '../IconButton';
import { Column } from '../Stack';
import { Text } from '../Text';
import { FieldFooter } from './FieldFooter';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** The label is then only spoken. */
  isLabelHidden?: boolean;
  icon?: LucideIcon;
  trailing?: ReactNode;
  error?: string;
  hint?: string;
  /** Shows "51 / 280". Unlike `maxLength`, it never cuts pasted text. */
  characterLimit?: number;
  isPassword?: boolean;
  /** Wraps long text onto more lines, while the return key still submits. */
  isWrapping?: boolean;
  ref?: Ref<TextInput>;
}

function replaceLineBreaks(text: string) {
  return text.replace(/[\r\n]+/g, ' ');
}

export function TextField({
  label,
  isLabelHidden = false,
  icon: Icon,
  trailing,
  error,
  hint,
  characterLimit,
  isPassword = false,
  isWrapping = false,
  onChangeText,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Column gap="sm">
      {!isLabelHidden && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {Icon && (
          <View style={styles.icon}>
            <Icon size={19} color={colors.textSecondary} />
          </View>
        )}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          secureTextEntry={isPassword && !isRevealed}
          autoCapitalize={isPassword ? 'none' : undefined}
          autoCorrect={isPassword ? false : undefined}
          {...(isWrapping && {
            multiline: true,
            submitBehavior: 'blurAndSubmit',
          })}
          onChangeText={text =>
            onChangeText?.(isWrapping ? replaceLineBreaks(text) : text)
          }
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            isWrapping && styles.wrapping,
            style,
          ]}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            variant="plain"
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'hidePassword' : 'showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
      <FieldFooter
        error={error}
        hint={hint}
        characterCount={inputProps.value?.length ?? 0}
        characterLimit={characterLimit}
      />
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // A shadow thickens the border without moving the text.
  focused: {
    borderColor: colors.primary,
    boxShadow: `0px 0px 0px 1px ${colors.primary}`,
  },
  invalid: {
    borderColor: colors.wrong.fill,
    boxShadow: `0px 0px 0px 1px ${colors.wrong.fill}`,
  },
  icon: { marginLeft: 14, marginRight: -spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    fontFamily: fonts.medium,
    fontSize: 16,
    color: colors.text,
  },
  wrapping: { lineHeight: 22, paddingVertical: 14 },
  multiline: { minHeight: 88, lineHeight: 22, textAlignVertical: 'top' },
}));
