import FlagIcon from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AnalyticsFilterBar } from '../../../components/AnalyticsFilterBar';
import { AnalyticsSkeleton } from '../../../components/AnalyticsSkeleton';
import { Button } from '../../../components/Button';
import { FlagList } from '../../../components/FlagList';
import { FlagSheet } from '../../../components/FlagSheet';
import { NavigationHeader } from '../../../components/NavigationHeader';
import { getVisibleData, QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScreenScroll } from '../../../components/ScreenScroll';
import { SectionHeader } from '../../../components/SectionHeader';
import { useStudentProfile } from '../../../hooks/queries/useAnalytics';
import { useAnalyticsFilter } from '../../../hooks/useAnalyticsFilter';
import type { ScreenProps } from '../../../navigation/routes';
import { MasterySummary } from './MasterySummary';
import { SessionHistory } from './SessionHistory';

export function StudentProfileScreen({ route }: ScreenProps<'StudentProfile'>) {
  const { classId, studentId } = route.params;
  const { t } = useTranslation(['analytics', 'flags']);
  const { filterQuery } = useAnalyticsFilter();
  const query = useStudentProfile({ id: classId, studentId }, filterQuery);
  const profile = getVisibleData(query);
  const [isFlagSheetVisible, setIsFlagSheetVisible] = useState(false);
  const footer = profile && (
    <Button
      icon={FlagIcon}
      label={t('flags:flagForIntervention')}
      onPress={() => setIsFlagSheetVisible(true)}
    />
  );
  return (
    <Screen footer={footer}>
      <NavigationHeader
        title={profile?.displayName ?? t('profile.title')}
        subtitle={profile?.className}
      />
      <ScreenScroll onRefresh={query.refetch}>
        <AnalyticsFilterBar />
        <QueryState query={query} skeleton={<AnalyticsSkeleton />}>
          {data => (
            <>
              {data.overallMastery.questionCount > 0 && (
                <MasterySummary mastery={data.overallMastery} />
              )}
              <SectionHeader title={t('profile.flags')} />
              <FlagList classId={classId} studentId={studentId} />
              <SessionHistory {...route.params} profile={data} />
            </>
          )}
        </QueryState>
      </ScreenScroll>
      <FlagSheet
        isVisible={isFlagSheetVisible}
        onClose={() => setIsFlagSheetVisible(false)}
        classId={classId}
        studentId={studentId}
        studentName={profile?.displayName ?? ''}
      />
    </Screen>
  );
}
