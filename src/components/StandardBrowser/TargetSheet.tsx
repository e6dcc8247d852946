import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useDraftStore } from '../../hooks/contexts';
import {
  useDeleteTarget,
  useSaveTarget,
} from '../../hooks/queries/useStandards';
import { limits, type Schemas } from '../../services/api';
import { createTextValidator, submitForm } from '../../utils/validation';
import { DeleteButton } from '../DeleteButton';
import { FormSheet } from '../FormSheet';
import { FormTextField } from '../FormTextField';

const validateCode = createTextValidator({ max: limits.targetCodeMaxLength });
const validateDescription = createTextValidator({
  max: limits.targetDescriptionMaxLength,
});

/** Without an `id`, the initial values of a new target. */
export type EditedTarget = Partial<Schemas['TargetRequest']> & { id?: string };

interface TargetSheetProps {
  target: EditedTarget | null;
  onClose: () => void;
  onSaved: (target: Schemas['Standard']) => void;
}

export function TargetSheet({ target, onClose, onSaved }: TargetSheetProps) {
  const { t } = useTranslation(['standards', 'common']);
  const descriptionRef = useRef<TextInput>(null);
  const draftStore = useDraftStore();
  const targetId = target?.id;
  const saveTarget = useSaveTarget(targetId);
  const deleteTarget = useDeleteTarget();

  async function saveValues(values: Schemas['TargetRequest']) {
    const saved = await saveTarget.mutateAsync(values);
    draftStore.renameTag(saved);
    onSaved(saved);
    onClose();
  }

  return (
    <FormSheet<Schemas['TargetRequest']>
      isVisible={target !== null}
      onClose={onClose}
      title={t(targetId ? 'target.edit' : 'target.new')}
      submitLabel={t('common:save')}
      initialValues={{ code: target?.code, description: target?.description }}
      onSubmit={values => submitForm(saveValues(values))}
    >
      {({ form }) => (
        <>
          <FormTextField
            name="code"
            label={t('target.code')}
            placeholder={t('target.codePlaceholder')}
            hint={t('target.codeHint')}
            validate={validateCode}
            autoFocus={!targetId}
            autoCorrect={false}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => descriptionRef.current?.focus()}
          />
          <FormTextField
            ref={descriptionRef}
            name="description"
            isWrapping
            label={t('target.description')}
            placeholder={t('target.descriptionPlaceholder')}
            hint={targetId && t('target.renameHint')}
            validate={validateDescription}
            enterKeyHint="done"
            onSubmitEditing={form.submit}
          />
          {targetId && (
            <DeleteButton
              label={t('target.delete')}
              title={t('target.deleteTitle', { code: target.code })}
              message={t('target.deleteMessage')}
              onDelete={() => deleteTarget.mutateAsync(targetId).then(onClose)}
            />
          )}
        </>
      )}
    </FormSheet>
  );
}
