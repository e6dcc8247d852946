import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ProgressRing } from '../../../components/ProgressRing';
import { Column, Row } from '../../../components/Stack';
import { SubjectIcon } from '../../../components/SubjectIcon';
import { Text } from '../../../components/Text';
import type { StudentClass } from '../../../hooks/queries/useClasses';
import { useLayout } from '../../../hooks/useLayout';
import { formatPercent } from '../../../i18n/format';
import { useTheme } from '../../../theme';
import { getMasteryTone } from '../../../utils/mastery';

/** Opens My progress for this class. */
export function ClassCard({ studentClass }: { studentClass: StudentClass }) {
  const { t } = useTranslation('studentHome');
  const { colors } = useTheme();
  const { isCompact } = useLayout();
  const navigation = useNavigation();
  const { id, name, subject, teacherName, averagePct } = studentClass;
  const percent = formatPercent(averagePct);
  const average =
    averagePct === null ? t('noAverage') : t('average', { percent });
  const label = [name, teacherName, average].filter(Boolean).join(', ');

  function openProgress() {
    navigation.navigate('StudentTabs', {
      screen: 'Progress',
      params: { classId: id },
    });
  }

  return (
    <Card action={{ label, onPress: openProgress }}>
      <Row gap="md">
        {!isCompact && <SubjectIcon subject={subject} />}
        <Column isFlexible>
          <Text variant="heading">{name}</Text>
          <Text variant="caption" isSecondary>
            {teacherName ?? subject}
          </Text>
        </Column>
        <ProgressRing
          percent={averagePct}
          size={56}
          color={colors[getMasteryTone(averagePct ?? 0)].fill}
        >
          <Text variant="label" maxFontSizeMultiplier={1}>
            {percent}
          </Text>
        </ProgressRing>
      </Row>
    </Card>
  );
}
