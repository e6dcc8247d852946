import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import {
  useResetPermissions,
  useSetResetPermission,
} from '../../hooks/queries/useResetCodes';
import { ConfirmSheet } from '../ConfirmSheet';

interface ResetPermissionSheetProps {
  /** The teacher of the class just joined; null hides the sheet. */
  teacher: { id: string; name: string } | null;
  onClose: () => void;
}

/** Asks a student whether the teacher may issue reset codes, unless they already allow it. */
export function ResetPermissionSheet({
  teacher,
  onClose,
}: ResetPermissionSheetProps) {
  const { t } = useTranslation('account');
  const permissions = useResetPermissions();
  const setPermission = useSetResetPermission();
  const isAllowed = permissions.data?.some(
    permission => permission.teacherId === teacher?.id && permission.isAllowed,
  );

  function handleClose() {
    setPermission.reset();
    onClose();
  }

  return (
    <ConfirmSheet
      isVisible={teacher !== null && !isAllowed}
      onClose={handleClose}
      icon={KeyRound}
      title={t('permission.title', { name: teacher?.name })}
      message={t('permission.message')}
      confirmLabel={t('permission.allow')}
      cancelLabel={t('permission.decline')}
      isLoading={setPermission.isPending}
      error={setPermission.error}
      onConfirm={() =>
        teacher &&
        setPermission.mutate(
          { teacherId: teacher.id, isAllowed: true },
          { onSuccess: handleClose },
        )
      }
    />
  );
}
