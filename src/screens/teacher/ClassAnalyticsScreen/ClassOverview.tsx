import { useNavigation } from '@react-navigation/native';
import Grid from 'lucide-react-native/icons/grid-3x3';
import { useTranslation } from 'react-i18next';
import { ExpandableRows } from '../../../components/ExpandableRows';
import { IconTile } from '../../../components/IconTile';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { MasteryCard } from '../../../components/MasteryCard';
import { SectionCard } from '../../../components/SectionCard';
import { StudentPercentRow } from '../../../components/StudentPercentRow';
import { TrendCard } from '../../../components/TrendCard';
import { formatNotEnoughData } from '../../../i18n/masteryText';
import type { Schemas } from '../../../services/api';
import { findWeakest, getMasteryBand } from '../../../utils/mastery';
import { toTrendPoints } from '../../../utils/trend';

interface ClassOverviewProps {
  classId: string;
  analytics: Schemas['ClassAnalytics'];
}

export function ClassOverview({
  classId,
  analytics: { sessions, standards, students },
}: ClassOverviewProps) {
  const { t } = useTranslation(['analytics', 'common']);
  const navigation = useNavigation();

  function describeStudent(student: Schemas['ClassStudentMastery']) {
    if (student.masteryPct === null) {
      return formatNotEnoughData(student.questionCount);
    }
    const weakestId = findWeakest(student.standards)?.standardId;
    const weakest = standards.find(item => item.standardId === weakestId);
    if (!weakest) {
      return t('common:questionCount', { count: student.questionCount });
    }
    return getMasteryBand(student.masteryPct) === 'high'
      ? t('class.lowestStandard', { code: weakest.code })
      : t('class.needsHelp', { code: weakest.code });
  }

  return (
    <>
      <TrendCard
        title={t('class.trendTitle')}
        points={toTrendPoints(sessions, session => session.averagePct)}
        emptyMessage={t('noScores')}
        onSelectPoint={({ id }) =>
          navigation.navigate('SessionResults', { sessionId: id })
        }
      />
      <MasteryCard
        title={t('class.masteryTitle')}
        classId={classId}
        standards={standards}
      />
      {standards.length > 0 && (
        <ListGroup>
          <ListRow
            leading={<IconTile icon={Grid} size={40} />}
            title={t('heatMap.title')}
            subtitle={t('heatMap.description')}
            onPress={() => navigation.navigate('HeatMap', { classId })}
          />
        </ListGroup>
      )}
      {students.length > 0 && (
        <SectionCard title={t('students')} detail={t('lowestFirst')}>
          <ExpandableRows
            items={students}
            getKey={student => student.studentId}
            renderItem={student => (
              <StudentPercentRow
                student={student}
                subtitle={describeStudent(student)}
                percent={student.masteryPct}
                onPress={() =>
                  navigation.navigate('StudentProfile', {
                    classId,
                    studentId: student.studentId,
                  })
                }
              />
            )}
          />
        </SectionCard>
      )}
    </>
  );
}
