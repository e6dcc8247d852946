import { useTranslation } from 'react-i18next';
import type { SessionOutline } from '../../../utils/liveSession/types';

export function countConnected({ students }: SessionOutline): number {
  return students.filter(student => student.isConnected).length;
}

/** "27 of 30 here" */
export function usePresenceText(outline: SessionOutline): string {
  const { t } = useTranslation('live');
  if (outline.students.length === 0) {
    return t('noPresence');
  }
  return t('presence', {
    connectedCount: countConnected(outline),
    enrolledCount: outline.students.length,
  });
}
