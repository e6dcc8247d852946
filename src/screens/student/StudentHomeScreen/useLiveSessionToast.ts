import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useServerEvent } from '../../../hooks/useServerEvent';
import { showToast } from '../../../store/toastStore';

/** Tells a student who is on another tab, and cannot see the banner, that a session started. */
export function useLiveSessionToast() {
  const { t } = useTranslation('studentHome');
  const navigation = useNavigation();
  useServerEvent('sessionStarted', ({ sessionId }) => {
    if (navigation.getParent()?.isFocused() && !navigation.isFocused()) {
      showToast({
        message: t('sessionStarted'),
        action: {
          label: t('banner.action'),
          onPress: () => navigation.navigate('Answer', { sessionId }),
        },
      });
    }
  });
}
