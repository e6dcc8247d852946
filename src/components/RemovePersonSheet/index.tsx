import UserMinus from 'lucide-react-native/icons/user-round-minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../store/toastStore';
import { ConfirmRequestSheet } from '../ConfirmRequestSheet';
import { SwitchRow } from '../SwitchRow';

interface RemovePersonSheetProps {
  isVisible: boolean;
  onClose: () => void;
  name: string;
  message: string;
  onRemove: (replacesCode: boolean) => Promise<unknown>;
}

/** Removes a student or an org member, and offers to replace the code with which they could rejoin. */
export function RemovePersonSheet({
  name,
  onRemove,
  onClose,
  ...sheetProps
}: RemovePersonSheetProps) {
  const { t } = useTranslation('classes');
  const [replacesCode, setReplacesCode] = useState(false);

  function handleClose() {
    setReplacesCode(false);
    onClose();
  }

  async function removePerson() {
    await onRemove(replacesCode);
    showToast({ message: t('removal.done', { name }) });
  }

  return (
    <ConfirmRequestSheet
      {...sheetProps}
      onClose={handleClose}
      icon={UserMinus}
      title={t('removal.title', { name })}
      confirmLabel={t('removal.confirm')}
      isDestructive
      onConfirm={removePerson}
    >
      <SwitchRow
        title={t('removal.replaceCode')}
        subtitle={t('removal.replaceCodeHint')}
        value={replacesCode}
        onChange={setReplacesCode}
      />
    </ConfirmRequestSheet>
  );
}
