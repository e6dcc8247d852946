import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { FieldFooter } from '../../../components/TextField/FieldFooter';
import { getFieldErrorText } from '../../../i18n/errorText';
import { getAnswerOptions } from '../../../utils/answers';
import { CorrectMarker } from './CorrectMarker';
import { useQuestionField } from './useQuestionField';

export function BooleanFields() {
  const { t } = useTranslation('editor');
  const correct = useQuestionField('correctBoolean');
  return (
    <Column gap="sm">
      <Text variant="label">{t('correctAnswer')}</Text>
      <ListGroup>
        {getAnswerOptions({ type: 'tf', choices: [] }).map(
          ({ value, label, letter }) => (
            <ListRow
              key={value}
              role="radio"
              aria-checked={value === correct.value}
              title={label}
              leading={
                <CorrectMarker
                  letter={letter}
                  isCorrect={value === correct.value}
                />
              }
              trailing={null}
              onPress={() => correct.onChange(value)}
            />
          ),
        )}
      </ListGroup>
      <FieldFooter error={correct.error && getFieldErrorText(correct.error)} />
    </Column>
  );
}
