import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { limits } from '../../services/api';
import { createStyles, radius, spacing } from '../../theme';
import { replaceTag, type Tag } from '../../utils/assessments';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Stack';
import { StandardPickerSheet } from '../StandardPickerSheet';
import { Text } from '../Text';
import { FieldFooter } from '../TextField/FieldFooter';

interface StandardTagsFieldProps {
  value: Tag[];
  onChange: (tags: Tag[]) => void;
  error?: string;
  hint?: string;
}

/** A question's tags, with the picker that adds to them. */
export function StandardTagsField({
  value,
  onChange,
  error,
  hint,
}: StandardTagsFieldProps) {
  const { t } = useTranslation('standards');
  const styles = useStyles();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const limit = limits.maxStandardsPerQuestion;

  function toggleTag({ id, code, description }: Tag) {
    if (value.some(tag => tag.id === id)) {
      onChange(value.filter(tag => tag.id !== id));
    } else if (value.length < limit) {
      onChange([...value, { id, code, description }]);
    }
  }

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  return (
    <Column gap="sm">
      <Text variant="label">{t('title')}</Text>
      {value.map(tag => (
        <Row key={tag.id} style={styles.tag}>
          <Column isFlexible>
            <Text variant="label">{tag.code}</Text>
            <Text variant="caption">{tag.description}</Text>
          </Column>
          <IconButton
            variant="plain"
            icon={X}
            label={t('removeTag', { code: tag.code })}
            onPress={() => toggleTag(tag)}
          />
        </Row>
      ))}
      <Button
        size="small"
        variant="secondary"
        icon={Plus}
        label={t('addTag')}
        onPress={openPicker}
      />
      <FieldFooter error={error} hint={hint} />
      <StandardPickerSheet
        isMultiple
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        selectedIds={value.map(tag => tag.id)}
        onSelect={toggleTag}
        onTargetRenamed={target => onChange(replaceTag(value, target))}
        notice={value.length >= limit ? t('tagLimit', { limit }) : undefined}
      />
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tag: {
    paddingVertical: spacing.sm,
    paddingLeft: 14,
    borderRadius: radius.field,
    backgroundColor: colors.accentSoft,
  },
}));
