import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useTranslation } from 'react-i18next';
import { AssessmentCard } from '../../../components/AssessmentCard';
import type { BadgeTone } from '../../../components/Badge';
import { IconButton } from '../../../components/IconButton';
import { getSaveStatus } from '../../../hooks/useDrafts';
import { useIsOnline } from '../../../store/connectionStore';
import type { LibraryItem } from './libraryItems';

interface LibraryCardProps {
  item: LibraryItem;
  isLive: boolean;
  onOpenMenu: () => void;
}

export function LibraryCard({ item, isLive, onOpenMenu }: LibraryCardProps) {
  const { t } = useTranslation(['assessments', 'common', 'editor']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  function getStatus(): { label: string; tone: BadgeTone } | undefined {
    const saveStatus = item.draft && getSaveStatus(item.draft, isOnline);
    if (
      saveStatus === 'draft' ||
      saveStatus === 'conflict' ||
      saveStatus === 'deleted'
    ) {
      return { label: t(`editor:status.${saveStatus}`), tone: 'warning' };
    }
    if (isLive) {
      return { label: t('common:liveNow'), tone: 'accent' };
    }
    return item.shareScope === 'private'
      ? undefined
      : { label: t(`sharedWith.${item.shareScope}`), tone: 'neutral' };
  }

  return (
    <AssessmentCard
      assessment={item}
      status={getStatus()}
      onPress={() =>
        navigation.navigate('AssessmentEditor', { assessmentId: item.id })
      }
      action={
        <IconButton
          variant="plain"
          icon={EllipsisVertical}
          label={t('options', { title: item.title })}
          onPress={onOpenMenu}
        />
      }
    />
  );
}
