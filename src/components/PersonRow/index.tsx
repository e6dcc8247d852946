import UserMinus from 'lucide-react-native/icons/user-round-minus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme';
import { Avatar } from '../Avatar';
import { IconButton } from '../IconButton';
import { ListRow, type ListRowProps } from '../ListRow';
import { Column, Row } from '../Stack';

interface PersonRowProps extends Pick<
  ListRowProps,
  'subtitle' | 'trailing' | 'spokenLabel' | 'onPress'
> {
  name: string;
  /** Shows the Remove button. */
  onRemove?: () => void;
}

/** A student on a roster, or a member of an org. */
export function PersonRow({
  name,
  onRemove,
  trailing = null,
  ...rowProps
}: PersonRowProps) {
  const { t } = useTranslation('classes');
  const { isCompact } = useLayout();
  return (
    <Row style={onRemove && styles.withButton}>
      <Column isFlexible>
        <ListRow
          {...rowProps}
          leading={!isCompact && <Avatar name={name} />}
          title={name}
          trailing={trailing}
        />
      </Column>
      {onRemove && (
        <IconButton
          variant="plain"
          icon={UserMinus}
          label={t('removal.spokenLabel', { name })}
          onPress={onRemove}
        />
      )}
    </Row>
  );
}

// Aligns the icon, not its larger touch target, with the edge of the content.
const styles = StyleSheet.create({ withButton: { marginRight: -spacing.md } });
