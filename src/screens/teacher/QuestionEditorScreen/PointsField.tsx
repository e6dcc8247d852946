import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { FieldFooter } from '../../../components/TextField/FieldFooter';
import { getFieldErrorText } from '../../../i18n/errorText';
import { limits } from '../../../services/api';
import { fonts } from '../../../theme';

export function PointsField() {
  const { t } = useTranslation('editor');
  const { input, meta } = useField<string>('points');
  const points = Math.trunc(Number(input.value)) || 0;
  const isErrorVisible =
    meta.error && (meta.submitFailed || input.value !== '');
  return (
    <Column gap="sm">
      <Row gap="sm">
        <Column isFlexible>
          <Text variant="label" aria-hidden>
            {t('points')}
          </Text>
        </Column>
        <IconButton
          variant="secondary"
          icon={Minus}
          label={t('fewerPoints')}
          isDisabled={points <= limits.minPoints}
          onPress={() =>
            input.onChange(String(Math.min(points - 1, limits.maxPoints)))
          }
        />
        <View style={styles.field}>
          <TextField
            label={t('points')}
            isLabelHidden
            value={input.value}
            onChangeText={input.onChange}
            inputMode="numeric"
            selectTextOnFocus
            maxFontSizeMultiplier={1.4}
            style={styles.input}
          />
        </View>
        <IconButton
          variant="secondary"
          icon={Plus}
          label={t('morePoints')}
          isDisabled={points >= limits.maxPoints}
          onPress={() =>
            input.onChange(String(Math.max(points + 1, limits.minPoints)))
          }
        />
      </Row>
      <FieldFooter
        error={isErrorVisible ? getFieldErrorText(meta.error) : undefined}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { width: 76 },
  input: { textAlign: 'center', fontFamily: fonts.bold },
});
