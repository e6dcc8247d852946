import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { FormatIcon } from '../../../components/FormatIcon';
import { ListRow } from '../../../components/ListRow';
import { Sheet, type SheetProps } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useDraftStore } from '../../../hooks/contexts';
import { createStarterValues, STARTERS } from '../../../utils/editor/starters';

interface NewAssessmentSheetProps extends Pick<
  SheetProps,
  'isVisible' | 'onClose'
> {
  onCreate: () => void;
}

export function NewAssessmentSheet({
  isVisible,
  onClose,
  onCreate,
}: NewAssessmentSheetProps) {
  const { t } = useTranslation('assessments');
  const navigation = useNavigation();
  const draftStore = useDraftStore();

  function openEditor(assessmentId?: string) {
    onClose();
    onCreate();
    navigation.navigate('AssessmentEditor', { assessmentId });
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t('new.title')}>
      <Button icon={Plus} label={t('new.blank')} onPress={() => openEditor()} />
      <View>
        <Text variant="label" isSecondary>
          {t('new.starters')}
        </Text>
        {STARTERS.map(starter => (
          <ListRow
            key={starter.id}
            leading={<FormatIcon format={starter.format} size={40} />}
            title={t(`starters.${starter.id}.title`)}
            subtitle={t(`starters.${starter.id}.description`)}
            onPress={() =>
              openEditor(draftStore.addDraft(createStarterValues(starter)))
            }
          />
        ))}
      </View>
    </Sheet>
  );
}
