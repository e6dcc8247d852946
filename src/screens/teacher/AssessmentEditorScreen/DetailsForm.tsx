import type { Ref } from 'react';
import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { Chip } from '../../../components/Chip';
import { DraftForm } from '../../../components/DraftForm';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Row } from '../../../components/Stack';
import { TextField } from '../../../components/TextField';
import { useDraftStore } from '../../../hooks/contexts';
import { getFieldErrorText } from '../../../i18n/errorText';
import type { Draft } from '../../../store/drafts';
import { fonts, spacing } from '../../../theme';
import {
  ASSESSMENT_FORMATS,
  ASSESSMENT_KINDS,
} from '../../../utils/assessments';
import { validateTitle } from '../../../utils/editor/validation';
import type { AssessmentValues } from '../../../utils/editor/values';

type Details = Pick<AssessmentValues, 'title' | 'format' | 'kind'>;

interface DetailsFormProps {
  draft: Draft;
  titleRef: Ref<TextInput>;
}

function DetailsFields({ draft, titleRef }: DetailsFormProps) {
  const { t } = useTranslation(['editor', 'common']);
  const title = useField<string>('title', { validate: validateTitle });
  const format = useField<Details['format']>('format').input;
  const kind = useField<Details['kind']>('kind').input;

  function getTitleError() {
    if (title.meta.error?.code !== 'required') {
      return title.meta.error && getFieldErrorText(title.meta.error);
    }
    return draft.values.questions.length > 0 ? t('titleRequired') : undefined;
  }

  return (
    <>
      <TextField
        ref={titleRef}
        label={t('titleLabel')}
        isLabelHidden
        isWrapping
        placeholder={t('titlePlaceholder')}
        value={title.input.value}
        onChangeText={title.input.onChange}
        error={getTitleError()}
        enterKeyHint="done"
        style={styles.title}
      />
      <Row isWrapping style={styles.formats}>
        {ASSESSMENT_FORMATS.map(value => (
          <Chip
            key={value}
            label={t(`common:formats.${value}`)}
            isSelected={value === format.value}
            onPress={() => format.onChange(value)}
          />
        ))}
      </Row>
      <SegmentedControl
        role="radio"
        options={ASSESSMENT_KINDS.map(value => ({
          value,
          label: t(`common:kinds.${value}`),
        }))}
        value={kind.value}
        onChange={kind.onChange}
      />
    </>
  );
}

export function DetailsForm(props: DetailsFormProps) {
  const draftStore = useDraftStore();
  const { id, values } = props.draft;
  return (
    <DraftForm<Details>
      initialValues={{
        title: values.title,
        format: values.format,
        kind: values.kind,
      }}
      onChange={({ title, format, kind }) =>
        draftStore.editDraft(id, { title, format, kind })
      }
    >
      <DetailsFields {...props} />
    </DraftForm>
  );
}

const styles = StyleSheet.create({
  // The negative margin cancels the chips' invisible touch area.
  formats: { columnGap: spacing.xs, marginVertical: -spacing.xs },
  title: { fontFamily: fonts.bold, fontSize: 17 },
});
