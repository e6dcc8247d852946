import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SubjectIcon } from '../../../components/SubjectIcon';
import type { Class } from '../../../hooks/queries/useClasses';
import { useTheme } from '../../../theme';
import { describeClass } from '../../../utils/classes';

export function ArchivedClasses({ classes }: { classes: Class[] }) {
  const { t } = useTranslation(['classes', 'common']);
  const { colors } = useTheme();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (classes.length === 0) {
    return null;
  }
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <ListGroup>
      <ListRow
        icon={Archive}
        title={t('home.archived', { count: classes.length })}
        aria-expanded={isExpanded}
        trailing={<Chevron size={20} color={colors.textSecondary} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        classes.map(({ id, name, period, subject, studentCount }) => (
          <ListRow
            key={id}
            leading={<SubjectIcon subject={subject} size={40} />}
            title={name}
            subtitle={describeClass(
              period,
              t('common:studentCount', { count: studentCount }),
            )}
            onPress={() => navigation.navigate('ClassEditor', { classId: id })}
          />
        ))}
    </ListGroup>
  );
}
