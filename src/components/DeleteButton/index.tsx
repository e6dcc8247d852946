import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { ConfirmRequestSheet } from '../ConfirmRequestSheet';

interface DeleteButtonProps {
  label: string;
  /** Of the confirmation, as is `message`. */
  title: string;
  message: string;
  onDelete: () => Promise<unknown>;
}

/** Deletes the record that a sheet edits, after a confirmation. */
export function DeleteButton({
  label,
  onDelete,
  ...confirmationProps
}: DeleteButtonProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={label}
        variant="secondary"
        size="small"
        icon={Trash}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmRequestSheet
        {...confirmationProps}
        isDestructive
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon={Trash}
        confirmLabel={t('delete')}
        onConfirm={onDelete}
      />
    </>
  );
}
