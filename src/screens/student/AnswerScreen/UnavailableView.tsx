import { useNavigation } from '@react-navigation/native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ScreenScroll } from '../../../components/ScreenScroll';
import { AnswerFrame } from './AnswerFrame';

export function UnavailableView({ reason }: { reason: 'removed' | 'deleted' }) {
  const { t } = useTranslation('answer');
  const navigation = useNavigation();
  return (
    <AnswerFrame
      footer={<Button label={t('backToHome')} onPress={navigation.goBack} />}
    >
      <ScreenScroll>
        <EmptyState
          icon={DoorOpen}
          badgeIcon={Info}
          title={t(`${reason}.title`)}
          message={t(`${reason}.message`)}
        />
      </ScreenScroll>
    </AnswerFrame>
  );
}
