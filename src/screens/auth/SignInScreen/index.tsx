import LogOut from 'lucide-react-native/icons/log-out';
import { useRef } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { Button } from '../../../components/Button';
import {
  EmailField,
  PasswordField,
} from '../../../components/CredentialFields';
import { FormColumn } from '../../../components/FormColumn';
import { Logo } from '../../../components/Logo';
import { Notice, OfflineNotice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScreenScroll } from '../../../components/ScreenScroll';
import { Column, Row } from '../../../components/Stack';
import { SubmitButton } from '../../../components/SubmitButton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useSignIn } from '../../../hooks/queries/useAuth';
import { useLayout } from '../../../hooks/useLayout';
import type { ScreenProps } from '../../../navigation/routes';
import type { Schemas } from '../../../services/api';
import { useAuthStore } from '../../../store/authStore';
import { sizes, spacing } from '../../../theme';
import { submitForm } from '../../../utils/validation';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation(['auth', 'common']);
  const { isDense, isWide } = useLayout();
  const signIn = useSignIn();
  const signOutReason = useAuthStore(state => state.signOutReason);
  const passwordInput = useRef<TextInput>(null);
  return (
    <Screen hasGradient>
      <Form<Schemas['LoginRequest']>
        onSubmit={values => submitForm(signIn.mutateAsync(values))}
      >
        {({ form, values }) => (
          <ScreenScroll>
            <FormColumn>
              <Column
                gap="sm"
                align="center"
                style={[!isDense && styles.brand, isWide && styles.centered]}
              >
                <Logo size={isDense ? 56 : undefined} />
                <Text variant="display" role="heading" style={styles.name}>
                  {t('common:appName')}
                </Text>
                <Text isSecondary align="center">
                  {t('tagline')}
                </Text>
              </Column>
              <OfflineNotice />
              {signOutReason && (
                <Notice icon={LogOut} message={t('signedOut')} />
              )}
              <EmailField
                onSubmitEditing={() => passwordInput.current?.focus()}
              />
              <PasswordField
                ref={passwordInput}
                name="password"
                label={t('password')}
                onSubmitEditing={form.submit}
              />
              <SubmitButton label={t('signIn')} />
              <Button
                variant="plain"
                size="small"
                label={t('forgotPassword')}
                onPress={() =>
                  navigation.navigate('ResetPassword', { email: values.email })
                }
              />
              <Row gap="xs" justify="center" isWrapping style={styles.footer}>
                <Text isSecondary>{t('newHere')}</Text>
                <Touchable
                  label={t('createAccount')}
                  onPress={() =>
                    navigation.navigate('CreateAccount', {
                      email: values.email,
                    })
                  }
                  style={styles.link}
                >
                  <Text variant="bodyStrong" style={styles.linkText}>
                    {t('createAccount')}
                  </Text>
                </Touchable>
              </Row>
            </FormColumn>
          </ScreenScroll>
        )}
      </Form>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { paddingTop: 44, paddingBottom: spacing.xl },
  // Shares the free height with the footer's margin.
  centered: { marginTop: 'auto' },
  name: { marginTop: spacing.sm },
  footer: { marginTop: 'auto' },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  linkText: { textDecorationLine: 'underline' },
});
