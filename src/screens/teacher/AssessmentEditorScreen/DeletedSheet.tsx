import { useNavigation } from '@react-navigation/native';
import FilePlus from 'lucide-react-native/icons/file-plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Sheet, type SheetProps } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useDraftStore } from '../../../hooks/contexts';
import { useRefreshRoots } from '../../../hooks/queries/queryRoots';
import type { Draft } from '../../../store/drafts';

interface DeletedSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  draft: Draft;
}

/** Asks what to do with edits to an assessment that another device deleted. */
export function DeletedSheet({
  draft: { id, values },
  ...sheetProps
}: DeletedSheetProps) {
  const { t } = useTranslation(['editor', 'assessments']);
  const navigation = useNavigation();
  const draftStore = useDraftStore();
  const refreshRoots = useRefreshRoots();
  const title = values.title?.trim() || t('assessments:untitled');

  function discardDraft() {
    navigation.goBack();
    draftStore.discardEdits(id);
    refreshRoots('assessments');
  }

  const footer = (
    <>
      <Button
        icon={FilePlus}
        label={t('deleted.keep')}
        onPress={() => draftStore.keepDeletedDraft(id)}
      />
      <Button
        variant="danger"
        label={t('deleted.discard')}
        onPress={discardDraft}
      />
    </>
  );
  return (
    <Sheet {...sheetProps} title={t('status.deleted')} footer={footer}>
      <Text isSecondary>{t('deleted.message', { title })}</Text>
    </Sheet>
  );
}
