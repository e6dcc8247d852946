import Cloud from 'lucide-react-native/icons/cloud';
import Copy from 'lucide-react-native/icons/copy';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Sheet, type SheetProps } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useDraftStore } from '../../../hooks/contexts';
import { formatDate } from '../../../i18n/format';
import type { Draft } from '../../../store/drafts';
import { showToast } from '../../../store/toastStore';

interface ConflictSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  draft: Draft;
}

export function ConflictSheet({
  draft: { id, values, conflict },
  ...sheetProps
}: ConflictSheetProps) {
  const { t } = useTranslation(['editor', 'common']);
  const draftStore = useDraftStore();

  function describeVersion({
    title,
    questions,
  }: {
    title?: string;
    questions: unknown[];
  }) {
    return `${title ?? ''} · ${t('common:questionCount', { count: questions.length })}`;
  }

  function keepBoth() {
    draftStore.duplicateDraft(id);
    draftStore.resolveConflict(id, 'remote');
    showToast({ message: t('conflict.keptBoth') });
  }

  return (
    <Sheet
      {...sheetProps}
      title={t('status.conflict')}
      footer={
        <Button icon={Copy} label={t('conflict.keepBoth')} onPress={keepBoth} />
      }
    >
      {conflict && (
        <>
          <Text isSecondary>
            {t('conflict.message', {
              date: formatDate(conflict.updatedAt),
              time: formatDate(conflict.updatedAt, 'time'),
            })}
          </Text>
          <View>
            <ListRow
              leading={<IconTile icon={Smartphone} size={40} />}
              title={t('conflict.keepLocal')}
              subtitle={describeVersion(values)}
              onPress={() => draftStore.resolveConflict(id, 'local')}
            />
            <ListRow
              leading={<IconTile icon={Cloud} tint="blue" size={40} />}
              title={t('conflict.keepRemote')}
              subtitle={describeVersion(conflict)}
              onPress={() => draftStore.resolveConflict(id, 'remote')}
            />
          </View>
        </>
      )}
    </Sheet>
  );
}
