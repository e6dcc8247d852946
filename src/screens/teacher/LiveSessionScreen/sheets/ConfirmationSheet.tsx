import CircleStop from 'lucide-react-native/icons/circle-stop';
import Lock from 'lucide-react-native/icons/lock';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import type { Confirmation } from '../useSessionActions';
import { UnfinishedWorkNotice } from './UnfinishedWorkNotice';

const ICONS = { end: CircleStop, closeAll: Lock, repeat: Repeat };

interface ConfirmationSheetProps {
  sessionId: string;
  confirmation: Confirmation | undefined;
  isLoading: boolean;
  error: unknown;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmationSheet({
  sessionId,
  confirmation,
  ...sheetProps
}: ConfirmationSheetProps) {
  const { t } = useTranslation('live');
  const type = confirmation?.type ?? 'end';
  return (
    <ConfirmSheet
      {...sheetProps}
      isVisible={confirmation !== undefined}
      icon={ICONS[type]}
      title={t(`confirm.${type}.title`)}
      message={t(`confirm.${type}.message`)}
      confirmLabel={t(`confirm.${type}.confirm`)}
    >
      {type !== 'repeat' && <UnfinishedWorkNotice sessionId={sessionId} />}
    </ConfirmSheet>
  );
}
