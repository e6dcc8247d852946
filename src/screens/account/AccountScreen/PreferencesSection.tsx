import type { LucideIcon } from 'lucide-react-native';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { SegmentedControl } from '../../../components/SegmentedControl';
import {
  updatePreferences,
  usePreferencesStore,
} from '../../../store/preferencesStore';
import { spacing } from '../../../theme';
import { SettingsSection } from '../SettingsSection';

const THEME_MODES = ['system', 'light', 'dark'] as const;
const LANGUAGES = ['system', 'en', 'es'] as const;

function PreferenceRow({
  icon,
  title,
  children,
}: PropsWithChildren<{ icon: LucideIcon; title: string }>) {
  return (
    <View style={styles.row}>
      <ListRow icon={icon} title={title} />
      {children}
    </View>
  );
}

export function PreferencesSection() {
  const { t } = useTranslation('account');
  const preferences = usePreferencesStore();
  return (
    <SettingsSection title={t('preferences.title')}>
      <PreferenceRow icon={SunMoon} title={t('preferences.theme')}>
        <SegmentedControl
          role="radio"
          options={THEME_MODES.map(value => ({
            value,
            label: t(`preferences.themeModes.${value}`),
          }))}
          value={preferences.themeMode}
          onChange={themeMode => updatePreferences({ themeMode })}
        />
      </PreferenceRow>
      <PreferenceRow icon={Languages} title={t('preferences.language')}>
        <SegmentedControl
          role="radio"
          options={LANGUAGES.map(value => ({
            value,
            label: t(`preferences.languages.${value}`),
          }))}
          value={preferences.language}
          onChange={language => updatePreferences({ language })}
        />
      </PreferenceRow>
    </SettingsSection>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: spacing.md } });
