import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Stack';
import { SubjectIcon } from '../../../components/SubjectIcon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { Class } from '../../../hooks/queries/useClasses';
import { useLayout } from '../../../hooks/useLayout';
import { spacing, type Tint } from '../../../theme';
import { describeClass, spellCode } from '../../../utils/classes';

interface ClassCardProps {
  schoolClass: Class;
  /** Tells apart classes of the same subject. */
  tint: Tint | undefined;
  onStartSession: () => void;
}

export function ClassCard({
  schoolClass,
  tint,
  onStartSession,
}: ClassCardProps) {
  const { t } = useTranslation(['classes', 'common']);
  const navigation = useNavigation();
  const { isCompact } = useLayout();
  const { id, name, period, subject, joinCode } = schoolClass;
  const { studentCount, flaggedStudentCount } = schoolClass;
  const details = describeClass(
    period,
    t('common:studentCount', { count: studentCount }),
  );
  const flagLabel =
    flaggedStudentCount > 0 &&
    t('flaggedCount', { count: flaggedStudentCount });
  const spokenCode = `${t('code.label')} ${spellCode(joinCode)}`;

  return (
    <Card style={styles.card}>
      <Touchable
        label={[name, details, spokenCode, flagLabel]
          .filter(Boolean)
          .join(', ')}
        onPress={() => navigation.navigate('ClassEditor', { classId: id })}
        style={styles.summary}
      >
        {!isCompact && <SubjectIcon subject={subject} tint={tint} />}
        <Column isFlexible>
          <Text variant="heading">{name}</Text>
          <Text variant="caption" isSecondary>
            {details}
          </Text>
          <Row isWrapping style={styles.badges}>
            <Badge label={joinCode} />
            {flagLabel && (
              <Badge tone="warning" icon={Flag} label={flagLabel} />
            )}
          </Row>
        </Column>
      </Touchable>
      <IconButton
        variant="accent"
        icon={Play}
        label={t('home.startSessionIn', { name })}
        onPress={onStartSession}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
    paddingRight: spacing.lg,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingRight: spacing.sm,
  },
  badges: { gap: 6, marginTop: spacing.sm },
});
