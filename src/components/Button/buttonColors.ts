import type { Colors } from '../../theme';

export type ButtonVariant =
  'primary' | 'accent' | 'secondary' | 'surface' | 'danger' | 'plain';

export function getButtonColors(
  colors: Colors,
  variant: ButtonVariant,
  isDisabled: boolean,
): { background: string; foreground: string } {
  if (isDisabled) {
    const background = variant === 'plain' ? 'transparent' : colors.waiting;
    return { background, foreground: colors.textSecondary };
  }
  return {
    primary: { background: colors.primary, foreground: colors.onPrimary },
    accent: { background: colors.accent, foreground: colors.onAccent },
    secondary: { background: colors.muted, foreground: colors.text },
    surface: { background: colors.surface, foreground: colors.text },
    danger: { background: colors.wrong.fill, foreground: colors.wrong.onFill },
    plain: { background: 'transparent', foreground: colors.text },
  }[variant];
}
