import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../services/api';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { RadioRow } from '../RadioRow';
import { Column, Row } from '../Stack';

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
  const rowProps = {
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
