import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { useDeleteSession } from '../../hooks/queries/useAnalytics';
import { formatDate } from '../../i18n/format';
import type { Schemas } from '../../services/api';
import { showToast } from '../../store/toastStore';
import { ConfirmSheet } from '../ConfirmSheet';

interface DeleteSessionSheetProps {
  session: Schemas['ClassSession'] | null;
  onClose: () => void;
}

export function DeleteSessionSheet({
  session,
  onClose,
}: DeleteSessionSheetProps) {
  const { t } = useTranslation('analytics');
  const deleteSession = useDeleteSession();

  function closeSheet() {
    deleteSession.reset();
    onClose();
  }

  function handleDeleted() {
    closeSheet();
    showToast({ message: t('sessions.deleted') });
  }

  return (
    <ConfirmSheet
      isVisible={session !== null}
      onClose={closeSheet}
      icon={Trash}
      isDestructive
      title={t('sessions.deleteTitle')}
      message={t('sessions.deleteMessage', {
        title: session?.title,
        date: session && formatDate(session.startedAt),
      })}
      confirmLabel={t('sessions.delete')}
      isLoading={deleteSession.isPending}
      error={deleteSession.error}
      onConfirm={() =>
        session &&
        deleteSession.mutate(session.id, { onSuccess: handleDeleted })
      }
    />
  );
}
