import Percent from 'lucide-react-native/icons/percent';
import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { formatPercent } from '../../i18n/format';
import { limits } from '../../services/api';
import { parseTargetPct } from '../../utils/goals';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { Column } from '../Stack';
import { TextField } from '../TextField';

const PRESET_PCTS = [60, 70, 80, 90, 100];

function validateTarget(text = '') {
  return parseTargetPct(text) === null ? { code: 'invalid' } : undefined;
}

export function TargetField() {
  const { t } = useTranslation('goals');
  const { input, meta } = useField<string>('targetPct', {
    validate: validateTarget,
  });
  const isErrorVisible =
    meta.error && (meta.submitFailed || input.value !== '');
  const error = t('form.invalidTarget', {
    min: limits.minTargetPct,
    max: limits.maxTargetPct,
  });
  return (
    <Column gap="sm">
      <TextField
        label={t('form.target')}
        icon={Percent}
        keyboardType="number-pad"
        returnKeyType="done"
        selectTextOnFocus
        value={input.value}
        onChangeText={input.onChange}
        error={isErrorVisible ? error : undefined}
      />
      <ChipRow>
        {PRESET_PCTS.map(percent => (
          <Chip
            key={percent}
            label={formatPercent(percent)}
            isSelected={parseTargetPct(input.value) === percent}
            onPress={() => input.onChange(String(percent))}
          />
        ))}
      </ChipRow>
    </Column>
  );
}
