import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/FormTextField';
import { ListGroup } from '../../../components/ListGroup';
import { SwitchRow } from '../../../components/SwitchRow';
import { useQuestionField } from './useQuestionField';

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
      {!requiresExactForm.value && (
        <FormTextField
          name="tolerance"
          label={t('tolerance')}
          placeholder="0"
          hint={t('toleranceHint')}
          inputMode="decimal"
        />
      )}
    </>
  );
}
