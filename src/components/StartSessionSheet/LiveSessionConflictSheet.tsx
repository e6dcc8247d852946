import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { hasErrorCode, type Schemas } from '../../services/api';
import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';

interface LiveSessionConflictSheetProps {
  /** Undefined hides the sheet. */
  liveSession: Schemas['LiveSession'] | undefined;
  isLoading: boolean;
  error: unknown;
  onClose: () => void;
  onOpen: (sessionId: string) => void;
  onReplace: (sessionId: string) => void;
}

export function LiveSessionConflictSheet({
  liveSession,
  error,
  onOpen,
  onReplace,
  ...sheetProps
}: LiveSessionConflictSheetProps) {
  const { t } = useTranslation('live');
  const { id = '', title, className } = liveSession ?? {};
  return (
    <ConfirmSheet
      {...sheetProps}
      isVisible={liveSession !== undefined}
      icon={Radio}
      title={t('start.conflict.title', { title })}
      message={t('start.conflict.message', { className })}
      confirmLabel={t('start.conflict.replace')}
      error={hasErrorCode(error, 'liveSessionExists') ? null : error}
      onConfirm={() => onReplace(id)}
    >
      <Button
        variant="secondary"
        label={t('start.conflict.open')}
        onPress={() => onOpen(id)}
      />
    </ConfirmSheet>
  );
}
