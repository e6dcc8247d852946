import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { limits, type Schemas } from '../../services/api';
import { createTextValidator } from '../../utils/validation';
import { FormTextField } from '../FormTextField';

const validateName = createTextValidator({ max: limits.orgNameMaxLength });

export function OrgNameField({ type }: { type: Schemas['OrgType'] }) {
  const { t } = useTranslation('orgs');
  return (
    <FormTextField
      name="name"
      label={t('name')}
      placeholder={t(`nameExamples.${type}`)}
      validate={validateName}
      autoFocus
      autoCapitalize="words"
      enterKeyHint="done"
      onSubmitEditing={useForm().submit}
    />
  );
}
