import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { ExpandableRows } from '../../../components/ExpandableRows';
import { FlagAllButton } from '../../../components/FlagAllButton';
import { SectionHeader } from '../../../components/SectionHeader';
import { Row } from '../../../components/Stack';
import { StudentPercentRow } from '../../../components/StudentPercentRow';
import { Text } from '../../../components/Text';
import { useFlags } from '../../../hooks/queries/useFlags';
import { formatPoints, formatQuestionsSoFar } from '../../../i18n/masteryText';
import type { Schemas } from '../../../services/api';
import { spacing } from '../../../theme';
import {
  bandThresholdsPct,
  bandTones,
  groupByBand,
} from '../../../utils/mastery';

const LOW_BAND_ROW_COUNT = 12;
const OTHER_BAND_ROW_COUNT = 4;

interface StudentGroupsProps {
  classId: string;
  code: string;
  students: Schemas['StudentMastery'][];
}

export function StudentGroups({ classId, code, students }: StudentGroupsProps) {
  const { t } = useTranslation(['analytics', 'mastery', 'common']);
  const navigation = useNavigation();
  const openFlags = useFlags({ classId, isResolved: false }).data;

  function renderStudent(student: Schemas['StudentMastery']) {
    const { studentId, masteryPct, questionCount } = student;
    return (
      <StudentPercentRow
        student={student}
        percent={masteryPct}
        subtitle={
          masteryPct === null
            ? formatQuestionsSoFar(questionCount)
            : formatPoints(student)
        }
        onPress={() =>
          navigation.navigate('StudentProfile', { classId, studentId })
        }
      />
    );
  }

  return (
    <>
      <SectionHeader title={t('standard.groups')} />
      {groupByBand(students).map(({ band, items }) => (
        <Card key={band ?? 'none'} style={styles.card}>
          <Row gap="sm" justify="space-between" isWrapping>
            <Badge
              tone={band ? bandTones[band] : 'neutral'}
              label={
                band
                  ? t(`standard.bands.${band}`, bandThresholdsPct)
                  : t('mastery:notEnoughData')
              }
            />
            <Text variant="caption" isSecondary>
              {t('common:studentCount', { count: items.length })}
            </Text>
          </Row>
          <ExpandableRows
            items={items}
            initialCount={
              band === 'low' ? LOW_BAND_ROW_COUNT : OTHER_BAND_ROW_COUNT
            }
            getKey={student => student.studentId}
            renderItem={renderStudent}
          />
          {band === 'low' && (
            <FlagAllButton
              classId={classId}
              studentIds={items.map(student => student.studentId)}
              note={t('class.needsHelp', { code })}
              openFlags={openFlags}
            />
          )}
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
