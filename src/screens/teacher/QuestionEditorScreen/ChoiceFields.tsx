import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { useFieldArray } from 'react-final-form-arrays';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/FormTextField';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { FieldFooter } from '../../../components/TextField/FieldFooter';
import { Touchable } from '../../../components/Touchable';
import { getFieldErrorText } from '../../../i18n/errorText';
import { limits } from '../../../services/api';
import { sizes } from '../../../theme';
import { getChoiceLetter } from '../../../utils/answers';
import { createTextItem, type TextItem } from '../../../utils/editor/values';
import { CorrectMarker } from './CorrectMarker';
import { useQuestionField } from './useQuestionField';

export function ChoiceFields({ isScored }: { isScored: boolean }) {
  const { t } = useTranslation('editor');
  const { fields } = useFieldArray('choices');
  const correctChoiceId = useQuestionField('correctChoiceId');
  const inputRefs = useRef<(TextInput | null)[]>([]);
  const choices: TextItem[] = fields.value;

  function renderChoice({ id }: TextItem, index: number) {
    const name = `choices[${index}].text`;
    const letter = getChoiceLetter(index);
    const isCorrect = isScored && id === correctChoiceId.value;
    const isLast = index === choices.length - 1;
    const marker = <CorrectMarker letter={letter} isCorrect={isCorrect} />;
    return (
      <Row key={name} gap="xs" align="flex-start">
        {isScored ? (
          <Touchable
            role="radio"
            aria-checked={isCorrect}
            label={t('markCorrect', { letter })}
            onPress={() => correctChoiceId.onChange(id)}
            style={styles.marker}
          >
            {marker}
          </Touchable>
        ) : (
          <View aria-hidden style={styles.marker}>
            {marker}
          </View>
        )}
        <Column isFlexible>
          <FormTextField
            ref={input => {
              inputRefs.current[index] = input;
            }}
            name={name}
            label={t('choice', { letter })}
            isLabelHidden
            isWrapping
            placeholder={t(
              index < limits.minChoices ? 'choice' : 'optionalChoice',
              { letter },
            )}
            enterKeyHint={isLast ? 'done' : 'next'}
            submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
            onSubmitEditing={() => inputRefs.current[index + 1]?.focus()}
            trailing={
              choices.length > limits.minChoices && (
                <IconButton
                  variant="plain"
                  icon={X}
                  label={t('removeChoice', { letter })}
                  onPress={() => fields.remove(index)}
                />
              )
            }
          />
        </Column>
      </Row>
    );
  }

  return (
    <Column gap="sm">
      <Text variant="label">
        {t('choices')}
        {isScored && (
          <Text variant="caption" isSecondary>
            {` · ${t('choicesHint')}`}
          </Text>
        )}
      </Text>
      {choices.map(renderChoice)}
      <FieldFooter
        error={
          correctChoiceId.error && getFieldErrorText(correctChoiceId.error)
        }
      />
      {choices.length < limits.maxChoices && (
        <Button
          size="small"
          variant="secondary"
          icon={Plus}
          label={t('addChoice')}
          onPress={() => fields.push(createTextItem())}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: sizes.touchTarget,
    height: sizes.control,
    justifyContent: 'center',
  },
});
