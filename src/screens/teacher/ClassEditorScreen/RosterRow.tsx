import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { PersonRow } from '../../../components/PersonRow';
import type { RosterStudent } from '../../../hooks/queries/useRoster';
import { formatDate } from '../../../i18n/format';

interface RosterRowProps {
  student: RosterStudent;
  onPress: () => void;
  onRemove: () => void;
}

export function RosterRow({ student, ...handlers }: RosterRowProps) {
  const { t } = useTranslation('classes');
  const { displayName, accountName, openFlagCount: count } = student;
  const joinedText = t('joinedOn', { date: formatDate(student.joinedAt) });
  const subtitle =
    displayName === accountName ? joinedText : `${accountName} · ${joinedText}`;
  const flagText = count > 0 && t('roster.flagCount', { count });
  return (
    <PersonRow
      {...handlers}
      name={displayName}
      subtitle={subtitle}
      spokenLabel={[displayName, subtitle, flagText].filter(Boolean).join(', ')}
      trailing={
        count > 0 && <Badge tone="warning" icon={Flag} label={String(count)} />
      }
    />
  );
}
