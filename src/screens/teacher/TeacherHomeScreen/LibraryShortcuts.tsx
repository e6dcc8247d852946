import { useNavigation } from '@react-navigation/native';
import Library from 'lucide-react-native/icons/library';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { spacing, useTheme } from '../../../theme';

const SHORTCUTS = [
  { screen: 'Library', labelKey: 'home.library', Icon: Library },
  { screen: 'SharedLibrary', labelKey: 'home.sharedLibrary', Icon: Share2 },
] as const;

export function LibraryShortcuts() {
  const { t } = useTranslation('classes');
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <Row gap="md" align="stretch">
      {SHORTCUTS.map(({ screen, labelKey, Icon }) => (
        <Card
          key={screen}
          action={{
            label: t(labelKey),
            onPress: () => navigation.navigate('TeacherTabs', { screen }),
          }}
          style={styles.card}
        >
          <Icon size={22} color={colors.text} />
          <Text
            variant="label"
            maxFontSizeMultiplier={1.5}
            style={styles.label}
          >
            {t(labelKey)}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: spacing.sm },
  label: { fontSize: 14 },
});
