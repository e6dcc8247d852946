import Backpack from 'lucide-react-native/icons/backpack';
import Presentation from 'lucide-react-native/icons/presentation';
import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { FieldFooter } from '../../../components/TextField/FieldFooter';
import { Touchable } from '../../../components/Touchable';
import type { Schemas } from '../../../services/api';
import { createStyles, radius, spacing, useTheme } from '../../../theme';

const OPTIONS = [
  { role: 'teacher', Icon: Presentation },
  { role: 'student', Icon: Backpack },
] as const;

/** Has no default: a role cannot be changed later, so it must be chosen on purpose. */
export function RoleField() {
  const { t } = useTranslation('auth');
  const { colors } = useTheme();
  const styles = useStyles();
  const { input, meta } = useField<Schemas['Role']>('role', {
    validate: role => (role ? undefined : { code: 'required' }),
  });
  return (
    <Column gap="sm">
      <Row
        role="radiogroup"
        aria-label={t('role.label')}
        gap="md"
        align="stretch"
      >
        {OPTIONS.map(({ role, Icon }) => (
          <Touchable
            key={role}
            role="radio"
            label={t(`role.${role}`)}
            aria-checked={input.value === role}
            onPress={() => input.onChange(role)}
            style={[styles.option, input.value === role && styles.selected]}
          >
            <Icon size={30} strokeWidth={1.8} color={colors.text} />
            <Text
              variant="bodyStrong"
              align="center"
              maxFontSizeMultiplier={1.5}
            >
              {t(`role.${role}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
      <FieldFooter
        error={meta.submitFailed && meta.error ? t('role.required') : undefined}
      />
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  option: {
    flex: 1,
    minHeight: 106,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.accentSoft,
  },
}));
