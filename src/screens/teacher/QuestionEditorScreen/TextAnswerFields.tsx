import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useFieldArray } from 'react-final-form-arrays';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/FormTextField';
import { IconButton } from '../../../components/IconButton';
import { ListGroup } from '../../../components/ListGroup';
import { Column } from '../../../components/Stack';
import { SwitchRow } from '../../../components/SwitchRow';
import { limits } from '../../../services/api';
import { createTextItem } from '../../../utils/editor/values';
import { useQuestionField } from './useQuestionField';

function AcceptedAnswerFields() {
  const { t } = useTranslation('editor');
  const { fields } = useFieldArray('acceptedAnswers');
  return (
    <Column gap="sm">
      <FormTextField
        name="correctText"
        label={t('correctAnswer')}
        hint={t('textHint')}
        autoCapitalize="none"
        enterKeyHint="done"
      />
      {fields.map((name, index) => (
        <FormTextField
          key={name}
          name={`${name}.text`}
          label={t('acceptedAnswer', { number: index + 1 })}
          isLabelHidden
          placeholder={t('acceptedAnswerPlaceholder')}
          autoCapitalize="none"
          enterKeyHint="done"
          trailing={
            <IconButton
              variant="plain"
              icon={X}
              label={t('removeAcceptedAnswer', { number: index + 1 })}
              onPress={() => fields.remove(index)}
            />
          }
        />
      ))}
      {(fields.length ?? 0) < limits.maxAcceptedAnswers && (
        <Button
          size="small"
          variant="secondary"
          icon={Plus}
          label={t('addAcceptedAnswer')}
          onPress={() => fields.push(createTextItem())}
        />
      )}
    </Column>
  );
}

export function TextAnswerFields() {
  const { t } = useTranslation('editor');
  const isOpenEnded = useQuestionField('isOpenEnded');
  return (
    <>
      {!isOpenEnded.value && <AcceptedAnswerFields />}
      <ListGroup>
        <SwitchRow
          title={t('openEnded')}
          subtitle={t('openEndedHint')}
          value={isOpenEnded.value}
          onChange={isOpenEnded.onChange}
        />
      </ListGroup>
    </>
  );
}
