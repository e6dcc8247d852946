import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { DeleteAssessmentSheet } from '../../../components/DeleteAssessmentSheet';
import { MenuSheet } from '../../../components/MenuSheet';
import type { SheetProps } from '../../../components/Sheet';
import { useDraftStore } from '../../../hooks/contexts';
import { getSaveStatus } from '../../../hooks/useDrafts';
import { useSheets } from '../../../hooks/useSheets';
import { useIsOnline } from '../../../store/connectionStore';
import type { Draft } from '../../../store/drafts';
import { showToast } from '../../../store/toastStore';
import { StudentPreviewSheet } from './StudentPreviewSheet';

interface EditorMenuProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  draft: Draft;
}

export function EditorMenu({ draft, ...sheetProps }: EditorMenuProps) {
  const { t } = useTranslation(['editor', 'assessments', 'common']);
  const navigation = useNavigation();
  const draftStore = useDraftStore();
  const status = getSaveStatus(draft, useIsOnline());
  const { openSheet, closeSheet, getSheetProps } = useSheets<
    'preview' | 'discard' | 'delete'
  >();
  const { id, values } = draft;
  const title = values.title?.trim() || t('assessments:untitled');

  function duplicateAssessment() {
    draftStore.duplicateDraft(id);
    showToast({ message: t('assessments:duplicated') });
  }

  function discardEdits() {
    closeSheet();
    navigation.goBack();
    draftStore.discardEdits(id);
  }

  const previewItem = {
    title: t('preview.title'),
    icon: Eye,
    onPress: () => openSheet('preview'),
  };
  const duplicateItem = {
    title: t('assessments:duplicate'),
    icon: Copy,
    onPress: duplicateAssessment,
  };
  const discardItem = {
    title: t('discard.action'),
    icon: Undo2,
    onPress: () => openSheet('discard'),
  };

  return (
    <>
      <MenuSheet
        {...sheetProps}
        title={title}
        items={[
          ...(values.questions.length > 0 ? [previewItem, duplicateItem] : []),
          ...(status === 'draft' && draft.baseUpdatedAt !== null
            ? [discardItem]
            : []),
          {
            title: t('common:delete'),
            icon: Trash,
            isDestructive: true,
            onPress: () => openSheet('delete'),
          },
        ]}
      />
      <StudentPreviewSheet {...getSheetProps('preview')} values={values} />
      <ConfirmSheet
        isDestructive
        {...getSheetProps('discard')}
        icon={Undo2}
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.action')}
        onConfirm={discardEdits}
      />
      <DeleteAssessmentSheet
        assessment={getSheetProps('delete').isVisible ? { id, title } : null}
        onClose={closeSheet}
        onDeleted={navigation.goBack}
      />
    </>
  );
}
