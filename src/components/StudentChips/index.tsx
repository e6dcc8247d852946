import FlagIcon from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SessionOutline } from '../../utils/liveSession/types';
import { Badge } from '../Badge';
import { Chip } from '../Chip';
import { Row } from '../Stack';

const COLLAPSED_COUNT = 24;

interface StudentChipsProps {
  outline: SessionOutline;
  studentIds: string[];
  onSelectStudent?: (studentId: string) => void;
}

export function StudentChips({
  outline,
  studentIds,
  onSelectStudent,
}: StudentChipsProps) {
  const { t } = useTranslation('live');
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleIds = new Set(
    isExpanded ? studentIds : studentIds.slice(0, COLLAPSED_COUNT),
  );
  const flaggedIds = new Set(outline.flags.map(flag => flag.studentId));
  const hiddenCount = studentIds.length - visibleIds.size;
  return (
    <Row isWrapping style={[styles.chips, !onSelectStudent && styles.badges]}>
      {outline.students
        .filter(({ id }) => visibleIds.has(id))
        .map(({ id, displayName }) => {
          const icon = flaggedIds.has(id) ? FlagIcon : undefined;
          return onSelectStudent ? (
            <Chip
              key={id}
              role="button"
              icon={icon}
              label={displayName}
              onPress={() => onSelectStudent(id)}
            />
          ) : (
            <Badge key={id} icon={icon} label={displayName} />
          );
        })}
      {hiddenCount > 0 && (
        <Chip
          role="button"
          label={t('showMore', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: 6 },
  badges: { rowGap: 6 },
});
