import { useEffect, useState, type PropsWithChildren } from 'react';
import { LaunchView } from '../components/LaunchView';
import { useServices } from '../hooks/contexts';
import { applyLanguage } from '../i18n';
import { persistStores, restoreStores } from '../store/persistence';
import { usePreferencesStore } from '../store/preferencesStore';
import { showErrorToast } from '../store/toastStore';

/** Renders its children once the stored session, theme and language are in effect. */
export function BootstrapGate({ children }: PropsWithChildren) {
  const services = useServices();
  const language = usePreferencesStore(state => state.language);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    restoreStores(services)
      .catch(showErrorToast)
      .finally(() => setIsRestored(true));
  }, [services]);

  useEffect(() => {
    if (isRestored) {
      return persistStores(services, showErrorToast);
    }
  }, [services, isRestored]);

  useEffect(() => {
    applyLanguage(
      language === 'system' ? services.getLanguageTags() : [language],
    );
  }, [services, language]);

  return isRestored ? children : <LaunchView />;
}
