import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/FormTextField';
import { ListGroup } from '../../../components/ListGroup';
import { SwitchRow } from '../../../components/SwitchRow';
import { TextField } from '../../../components/TextField';
import { getFieldErrorText } from '../../../i18n/errorText';
import type { FieldError } from '../../../services/api';
import { useQuestionField } from './useQuestionField';

function ToleranceField() {
  const { t } = useTranslation('editor');
  const { input, meta } = useField<string>('tolerance');
  const error: FieldError | undefined = meta.touched ? meta.error : undefined;
  return (
    <TextField
      label={t('tolerance')}
      placeholder="0"
      hint={t('toleranceHint')}
      error={
        error?.code === 'invalid'
          ? t('toleranceInvalid')
          : error && getFieldErrorText(error)
      }
      inputMode="decimal"
      value={input.value}
      onChangeText={input.onChange}
      onBlur={() => input.onBlur()}
    />
  );
}

export function NumericFields() {
  const { t } = useTranslation('editor');
  const requiresExactForm = useQuestionField('requiresExactForm');
  return (
    <>
      <FormTextField
        name="correctNumber"
        label={t('correctAnswer')}
        hint={t('numberHint')}
        // The number pads have no minus or slash. Android shows its full keyboard for this type.
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <ListGroup>
        <SwitchRow
          title={t('exactForm')}
          subtitle={t(requiresExactForm.value ? 'exactFormOn' : 'exactFormOff')}
          value={requiresExactForm.value}
          onChange={requiresExactForm.onChange}
        />
      </ListGroup>
      {!requiresExactForm.value && <ToleranceField />}
    </>
  );
}
