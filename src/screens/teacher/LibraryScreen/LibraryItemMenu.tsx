import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteAssessmentSheet } from '../../../components/DeleteAssessmentSheet';
import { MenuSheet, type MenuItem } from '../../../components/MenuSheet';
import { StartSessionSheet } from '../../../components/StartSessionSheet';
import { useDraftStore } from '../../../hooks/contexts';
import { useCopyAssessment } from '../../../hooks/queries/useAssessments';
import { showErrorToast, showToast } from '../../../store/toastStore';
import { getCopyTitle } from '../../../utils/editor/copyTitle';
import type { LibraryItem } from './libraryItems';

interface LibraryItemMenuProps {
  /** Null hides the menu. */
  item: LibraryItem | null;
  onClose: () => void;
}

export function LibraryItemMenu({ item, onClose }: LibraryItemMenuProps) {
  const { t } = useTranslation(['assessments', 'common']);
  const navigation = useNavigation();
  const draftStore = useDraftStore();
  const copyAssessment = useCopyAssessment();
  const [startedId, setStartedId] = useState<string>();
  const [deletedItem, setDeletedItem] = useState<LibraryItem | null>(null);

  function duplicateItem({ id, title, draft }: LibraryItem) {
    const onSuccess = () => showToast({ message: t('duplicated') });
    if (draft) {
      draftStore.duplicateDraft(id);
      onSuccess();
    } else {
      copyAssessment.mutate(
        { id, title: getCopyTitle(title) },
        { onSuccess, onError: showErrorToast },
      );
    }
  }

  function listMenuItems(target: LibraryItem): MenuItem[] {
    // A draft starts from its editor, which saves it first.
    const canStart = !target.draft && target.questionCount > 0;
    return [
      ...(canStart
        ? [
            {
              title: t('common:startSession'),
              icon: Play,
              onPress: () => setStartedId(target.id),
            },
          ]
        : []),
      {
        title: t('common:edit'),
        icon: Pencil,
        onPress: () =>
          navigation.navigate('AssessmentEditor', { assessmentId: target.id }),
      },
      {
        title: t('duplicate'),
        icon: Copy,
        onPress: () => duplicateItem(target),
      },
      {
        title: t('common:delete'),
        icon: Trash,
        isDestructive: true,
        onPress: () => setDeletedItem(target),
      },
    ];
  }

  return (
    <>
      <MenuSheet
        isVisible={item !== null}
        onClose={onClose}
        title={item?.title ?? ''}
        items={item ? listMenuItems(item) : []}
      />
      <StartSessionSheet
        isVisible={startedId !== undefined}
        onClose={() => setStartedId(undefined)}
        assessmentId={startedId}
      />
      <DeleteAssessmentSheet
        assessment={deletedItem}
        onClose={() => setDeletedItem(null)}
      />
    </>
  );
}
