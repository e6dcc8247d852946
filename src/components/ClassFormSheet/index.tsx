import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useSaveClass, type Class } from '../../hooks/queries/useClasses';
import { limits, type Schemas } from '../../services/api';
import { createTextValidator, submitForm } from '../../utils/validation';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { FormSheet } from '../FormSheet';
import { FormTextField } from '../FormTextField';
import { Column } from '../Stack';

const SUBJECTS = ['math', 'science', 'ela', 'socialStudies'] as const;

const validateName = createTextValidator({ max: limits.classNameMaxLength });
const validateSubject = createTextValidator({ max: limits.subjectMaxLength });
const validatePeriod = createTextValidator({
  min: 0,
  max: limits.periodMaxLength,
});

interface ClassFormSheetProps {
  isVisible: boolean;
  onClose: () => void;
  /** Without it, the form adds a class. */
  schoolClass?: Class;
}

export function ClassFormSheet({
  schoolClass,
  ...sheetProps
}: ClassFormSheetProps) {
  const { t } = useTranslation(['classes', 'common']);
  const saveClass = useSaveClass(schoolClass?.id);
  const periodInput = useRef<TextInput>(null);
  const subjectInput = useRef<TextInput>(null);
  return (
    <FormSheet<Schemas['ClassRequest']>
      {...sheetProps}
      title={t(schoolClass ? 'editClass' : 'addClass')}
      submitLabel={t(schoolClass ? 'common:save' : 'form.create')}
      initialValues={{
        name: schoolClass?.name,
        period: schoolClass?.period ?? undefined,
        subject: schoolClass?.subject,
      }}
      onSubmit={values =>
        submitForm(saveClass.mutateAsync(values).then(sheetProps.onClose))
      }
    >
      {({ form, values }) => (
        <>
          <FormTextField
            name="name"
            label={t('form.name')}
            placeholder={t('form.nameExample')}
            validate={validateName}
            autoFocus={!schoolClass}
            autoCapitalize="words"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => periodInput.current?.focus()}
          />
          <FormTextField
            ref={periodInput}
            name="period"
            label={t('form.period')}
            placeholder={t('form.periodExample')}
            validate={validatePeriod}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => subjectInput.current?.focus()}
          />
          <Column gap="md">
            <FormTextField
              ref={subjectInput}
              name="subject"
              label={t('form.subject')}
              placeholder={t('form.subjectPlaceholder')}
              validate={validateSubject}
              enterKeyHint="done"
              onSubmitEditing={form.submit}
            />
            <ChipRow>
              {SUBJECTS.map(key => t(`subjects.${key}`)).map(subject => (
                <Chip
                  key={subject}
                  label={subject}
                  isSelected={values.subject === subject}
                  onPress={() => form.change('subject', subject)}
                />
              ))}
            </ChipRow>
          </Column>
        </>
      )}
    </FormSheet>
  );
}
