import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Play from 'lucide-react-native/icons/play';
import Radio from 'lucide-react-native/icons/radio';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Stack';
import { StartSessionSheet } from '../../../components/StartSessionSheet';
import { useRestoreClass, type Class } from '../../../hooks/queries/useClasses';
import { useLiveSessions } from '../../../hooks/queries/useLiveSessions';
import { useLayout } from '../../../hooks/useLayout';
import { showErrorToast } from '../../../store/toastStore';

export function ClassActions({ schoolClass }: { schoolClass: Class }) {
  const { t } = useTranslation(['classes', 'common']);
  const navigation = useNavigation();
  const hasIcons = !useLayout().isCompact;
  const { id: classId, archived } = schoolClass;
  const restoreClass = useRestoreClass(classId);
  const [isStarting, setIsStarting] = useState(false);
  const liveSession = useLiveSessions().data?.find(
    session => session.classId === classId,
  );

  function renderMainAction() {
    if (archived) {
      return (
        <Button
          isFlexible
          icon={hasIcons ? ArchiveRestore : undefined}
          label={t('archive.restore')}
          isLoading={restoreClass.isPending}
          onPress={() =>
            restoreClass.mutate(undefined, { onError: showErrorToast })
          }
        />
      );
    }
    if (liveSession) {
      return (
        <Button
          isFlexible
          variant="accent"
          icon={hasIcons ? Radio : undefined}
          label={t('openLiveSession')}
          onPress={() =>
            navigation.navigate('LiveSession', { sessionId: liveSession.id })
          }
        />
      );
    }
    return (
      <Button
        isFlexible
        variant="accent"
        icon={hasIcons ? Play : undefined}
        label={t('common:startSession')}
        onPress={() => setIsStarting(true)}
      />
    );
  }

  return (
    <Row gap="md" align="stretch">
      <Button
        isFlexible
        variant="secondary"
        icon={hasIcons ? ChartLine : undefined}
        label={t('analytics')}
        onPress={() => navigation.navigate('ClassAnalytics', { classId })}
      />
      {renderMainAction()}
      <StartSessionSheet
        isVisible={isStarting}
        classId={classId}
        onClose={() => setIsStarting(false)}
      />
    </Row>
  );
}
