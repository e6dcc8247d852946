import BookOpen from 'lucide-react-native/icons/book-open';
import Calculator from 'lucide-react-native/icons/calculator';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Pencil from 'lucide-react-native/icons/pencil';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { useLayout } from '../../hooks/useLayout';
import type { Schemas } from '../../services/api';
import { IconButton } from '../IconButton';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { RadioRow } from '../RadioRow';
import { Column, Row } from '../Stack';

const TILES = {
  math: { icon: Calculator, tint: 'yellow' },
  ela: { icon: BookOpen, tint: 'blue' },
  science: { icon: FlaskConical, tint: 'green' },
  custom: { icon: Target, tint: 'orange' },
} as const;

export interface StandardSelection {
  selectedIds: string[];
  isMultiple: boolean;
  onSelect: (standard: Schemas['Standard']) => void;
}

interface StandardRowProps {
  standard: Schemas['StandardMatch'];
  selection?: StandardSelection;
  onEdit?: () => void;
}

export function StandardRow({ standard, selection, onEdit }: StandardRowProps) {
  const { t } = useTranslation('standards');
  const { id, code, description, subject, isRecent } = standard;
  const source = subject ? t(`subjects.${subject}`) : t('target.label');
  const { isCompact } = useLayout();
  const rowProps = {
    leading: !isCompact && (
      <IconTile {...TILES[subject ?? 'custom']} size={36} />
    ),
    title: description,
    subtitle: [code, source, ...(isRecent ? [t('recent')] : [])].join(' · '),
  };
  return (
    <Row gap="xs">
      <Column isFlexible>
        {selection ? (
          <RadioRow
            {...rowProps}
            role={selection.isMultiple ? 'checkbox' : 'radio'}
            isSelected={selection.selectedIds.includes(id)}
            onPress={() => selection.onSelect(standard)}
          />
        ) : (
          <ListRow {...rowProps} />
        )}
      </Column>
      {onEdit && (
        <IconButton
          variant="plain"
          icon={Pencil}
          label={t('target.editLabel', { code })}
          onPress={onEdit}
        />
      )}
    </Row>
  );
}
