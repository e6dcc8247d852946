import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { IconButton } from '../IconButton';
import { TextField } from '../TextField';

/** Above this text scale, a descriptive label is wider than the field. */
const MAX_LABEL_FONT_SCALE = 1.3;

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (value: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={fontScale > MAX_LABEL_FONT_SCALE ? t('search') : label}
      icon={Search}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            variant="plain"
            icon={X}
            label={t('clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
