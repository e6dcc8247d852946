import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../../components/Chip';
import { FormSheet } from '../../../../components/FormSheet';
import { FormTextField } from '../../../../components/FormTextField';
import { Row } from '../../../../components/Stack';
import { useAskAdHocQuestion } from '../../../../hooks/queries/useSessionControls';
import { limits } from '../../../../services/api';
import type { Tag } from '../../../../utils/assessments';
import { createTextValidator, submitForm } from '../../../../utils/validation';
import { AdHocScoringFields } from './AdHocScoringFields';

const TEMPLATE_NAMES = ['mc', 'tf', 'numeric', 'text', 'confidence'] as const;
const LETTER_CHOICES = ['A', 'B', 'C', 'D'];
const CONFIDENCE_LEVELS = ['high', 'medium', 'low'] as const;

type TemplateName = (typeof TEMPLATE_NAMES)[number];

interface AdHocValues {
  prompt?: string;
  correct?: string;
  standards?: Tag[];
}

const validatePrompt = createTextValidator({
  min: 0,
  max: limits.promptMaxLength,
});

interface AdHocQuestionSheetProps {
  sessionId: string;
  isVisible: boolean;
  onClose: () => void;
}

/** Every field is optional, so a question asked aloud takes one tap. */
export function AdHocQuestionSheet({
  sessionId,
  isVisible,
  onClose,
}: AdHocQuestionSheetProps) {
  const { t } = useTranslation(['live', 'common']);
  const askQuestion = useAskAdHocQuestion(sessionId);
  const [templateName, setTemplateName] = useState<TemplateName>('mc');
  const isPoll = templateName === 'confidence';
  const defaultPrompt = isPoll ? t('adHoc.confidence.prompt') : '';
  const format = isPoll
    ? {
        type: 'mc' as const,
        choices: CONFIDENCE_LEVELS.map(level => t(`adHoc.confidence.${level}`)),
      }
    : {
        type: templateName,
        choices: templateName === 'mc' ? LETTER_CHOICES : [],
      };

  function submitQuestion({ prompt, correct, standards = [] }: AdHocValues) {
    const request = askQuestion.mutateAsync({
      ...format,
      prompt: prompt?.trim() || defaultPrompt,
      correct,
      standardIds: isPoll ? [] : standards.map(standard => standard.id),
    });
    return submitForm(request.then(onClose));
  }

  return (
    <FormSheet<AdHocValues>
      isVisible={isVisible}
      onClose={onClose}
      title={t('common:quickQuestion')}
      submitLabel={t('adHoc.ask')}
      onSubmit={submitQuestion}
    >
      {({ form }) => (
        <>
          <Row
            isWrapping
            role="radiogroup"
            aria-label={t('adHoc.type')}
            style={styles.templates}
          >
            {TEMPLATE_NAMES.map(name => (
              <Chip
                key={name}
                label={t(`adHoc.templates.${name}`)}
                isSelected={name === templateName}
                onPress={() => {
                  setTemplateName(name);
                  if (name !== templateName) {
                    form.change('correct', undefined);
                  }
                }}
              />
            ))}
          </Row>
          <FormTextField
            name="prompt"
            validate={validatePrompt}
            multiline
            label={t('adHoc.prompt')}
            placeholder={defaultPrompt || t('adHoc.promptPlaceholder')}
            hint={isPoll ? format.choices.join(' · ') : undefined}
          />
          {!isPoll && <AdHocScoringFields format={format} />}
        </>
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({ templates: { columnGap: 6 } });
