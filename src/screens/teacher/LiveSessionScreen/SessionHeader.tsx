import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useLayout } from '../../../hooks/useLayout';
import type { Schemas } from '../../../services/api';
import { spacing } from '../../../theme';
import { usePaneLayout } from './usePaneLayout';

interface SessionHeaderProps {
  session: Schemas['SessionHeader'];
  onPresent: () => void;
  onEnd: () => void;
}

export function SessionHeader({
  session,
  onPresent,
  onEnd,
}: SessionHeaderProps) {
  const { t } = useTranslation('live');
  const navigation = useNavigation();
  const { isCompact } = useLayout();
  const { isDense } = usePaneLayout();
  const endProps = {
    variant: 'secondary',
    label: t('endSession'),
    onPress: onEnd,
  } as const;
  const endButton = isCompact ? (
    <IconButton {...endProps} icon={CircleStop} />
  ) : (
    <Button {...endProps} size="small" />
  );
  return (
    <Row gap="sm" style={[styles.header, isDense && styles.denseHeader]}>
      <IconButton
        icon={ChevronDown}
        label={t('minimize')}
        onPress={navigation.goBack}
      />
      <Column isFlexible>
        <Text
          variant="heading"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {session.title}
        </Text>
        <Text
          variant="caption"
          isSecondary
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {session.className}
        </Text>
      </Column>
      <IconButton
        icon={EyeOff}
        label={t('presentation.open')}
        onPress={onPresent}
      />
      {session.state === 'live' && endButton}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  denseHeader: { paddingVertical: 0 },
});
