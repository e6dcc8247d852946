import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useDraftStore } from '../../hooks/contexts';
import {
  useDeleteTarget,
  useSaveTarget,
} from '../../hooks/queries/useStandards';
import { limits, type Schemas } from '../../services/api';
import { createTextValidator, submitForm } from '../../utils/validation';
import { Button } from '../Button';
import { ConfirmRequestSheet } from '../ConfirmRequestSheet';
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

function DeleteTargetButton({
  targetId,
  code,
  onDeleted,
}: {
  targetId: string;
  code?: string;
  onDeleted: () => void;
}) {
  const { t } = useTranslation(['standards', 'common']);
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteTarget = useDeleteTarget();
  return (
    <>
      <Button
        variant="plain"
        icon={Trash}
        label={t('target.delete')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmRequestSheet
        isDestructive
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon={Trash}
        title={t('target.deleteTitle', { code })}
        message={t('target.deleteMessage')}
        confirmLabel={t('common:delete')}
        onConfirm={() => deleteTarget.mutateAsync(targetId).then(onDeleted)}
      />
    </>
  );
}

export function TargetSheet({ target, onClose, onSaved }: TargetSheetProps) {
  const { t } = useTranslation(['standards', 'common']);
  const descriptionRef = useRef<TextInput>(null);
  const draftStore = useDraftStore();
  const saveTarget = useSaveTarget(target?.id);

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
      title={t(target?.id ? 'target.edit' : 'target.new')}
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
            autoFocus={!target?.id}
            autoCorrect={false}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => descriptionRef.current?.focus()}
          />
          <FormTextField
            ref={descriptionRef}
            name="description"
            label={t('target.description')}
            placeholder={t('target.descriptionPlaceholder')}
            hint={target?.id && t('target.renameHint')}
            validate={validateDescription}
            enterKeyHint="done"
            onSubmitEditing={form.submit}
          />
          {target?.id && (
            <DeleteTargetButton
              targetId={target.id}
              code={target.code}
              onDeleted={onClose}
            />
          )}
        </>
      )}
    </FormSheet>
  );
}
