import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { useForm, useFormState } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Stack';
import { FieldFooter } from '../../../components/TextField/FieldFooter';
import { useLayout } from '../../../hooks/useLayout';
import type { ScreenProps } from '../../../navigation/routes';
import { limits } from '../../../services/api';
import {
  hasTypedText,
  type QuestionValues,
} from '../../../utils/editor/values';
import { generateId } from '../../../utils/generateId';

interface QuestionFooterProps {
  number: number;
  nextQuestionId: string | undefined;
}

export function QuestionFooter({
  number,
  nextQuestionId,
}: QuestionFooterProps) {
  const { t } = useTranslation(['editor', 'common']);
  const navigation =
    useNavigation<ScreenProps<'QuestionEditor'>['navigation']>();
  const { isCompact } = useLayout();
  const form = useForm<QuestionValues>();
  const { submitFailed, errors = {} } = useFormState({
    subscription: { submitFailed: true, errors: true },
  });
  const [firstErrorName] = Object.keys(errors);

  function leaveIfValid(leave: () => void) {
    if (firstErrorName) {
      Keyboard.dismiss();
      form.submit();
    } else {
      leave();
    }
  }

  function handleDone() {
    if (hasTypedText(form.getState().values)) {
      leaveIfValid(navigation.goBack);
    } else {
      navigation.goBack();
    }
  }

  const nextIcons = nextQuestionId
    ? { trailingIcon: ChevronRight }
    : { icon: Plus };
  return (
    <>
      {submitFailed && firstErrorName && (
        <FieldFooter
          error={t(firstErrorName === 'tags' ? 'fixTag' : 'fixErrors')}
        />
      )}
      <Row gap="sm" align="stretch">
        {number < limits.maxQuestionsPerAssessment && (
          <Button
            {...(!isCompact && nextIcons)}
            isFlexible
            variant="secondary"
            label={t(nextQuestionId ? 'nextQuestion' : 'addAnother')}
            onPress={() =>
              leaveIfValid(() =>
                navigation.setParams({
                  questionId: nextQuestionId ?? generateId(),
                }),
              )
            }
          />
        )}
        <Button isFlexible label={t('common:done')} onPress={handleDone} />
      </Row>
    </>
  );
}
