import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { limits, type Schemas } from '../../services/api';
import { createTextValidator } from '../../utils/validation';
import { FormTextField } from '../FormTextField';
import type { TextFieldProps } from '../TextField';

const validateDisplayName = createTextValidator({
  max: limits.displayNameMaxLength,
});

interface DisplayNameFieldProps extends Pick<
  TextFieldProps,
  'onSubmitEditing' | 'enterKeyHint' | 'submitBehavior'
> {
  userRole: Schemas['Role'] | undefined;
}

export function DisplayNameField({
  userRole,
  ...props
}: DisplayNameFieldProps) {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      name="displayName"
      label={t(`displayName.${userRole ?? 'unknown'}`)}
      icon={UserRound}
      validate={validateDisplayName}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
}
