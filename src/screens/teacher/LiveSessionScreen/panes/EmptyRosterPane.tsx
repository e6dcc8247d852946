import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../../components/EmptyState';
import type { PaneProps } from '../types';
import { PaneScroll } from './PaneScroll';

export function EmptyRosterPane({ view, header }: PaneProps) {
  const { t } = useTranslation('live');
  return (
    <PaneScroll header={header}>
      <EmptyState
        icon={Users}
        title={t('noStudents')}
        message={t('joinWithCode', { code: view.outline.joinCode })}
      />
    </PaneScroll>
  );
}
