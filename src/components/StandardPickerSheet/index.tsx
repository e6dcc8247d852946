import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../services/api';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Sheet, type SheetProps } from '../Sheet';
import { StandardBrowser, type StandardBrowserProps } from '../StandardBrowser';

interface StandardPickerSheetProps
  extends
    Pick<SheetProps, 'isVisible' | 'onClose'>,
    Pick<StandardBrowserProps, 'onTargetRenamed'> {
  selectedIds: string[];
  /** Also called for a standard that is already selected. */
  onSelect: (standard: Schemas['Standard']) => void;
  /** Stays open until Done; otherwise a selection closes the sheet. */
  isMultiple?: boolean;
  notice?: string;
}

export function StandardPickerSheet({
  isVisible,
  onClose,
  selectedIds,
  onSelect,
  onTargetRenamed,
  isMultiple = false,
  notice,
}: StandardPickerSheetProps) {
  const { t } = useTranslation(['standards', 'common']);

  function handleSelect(standard: Schemas['Standard']) {
    onSelect(standard);
    if (!isMultiple) {
      onClose();
    }
  }

  const count = selectedIds.length;
  return (
    <Sheet
      isFullHeight
      isVisible={isVisible}
      onClose={onClose}
      title={t(isMultiple ? 'title' : 'chooseOne')}
      footer={
        isMultiple && (
          <>
            {notice ? <Notice message={notice} /> : null}
            <Button
              label={
                count > 0 ? t('doneWithCount', { count }) : t('common:done')
              }
              onPress={onClose}
            />
          </>
        )
      }
    >
      <StandardBrowser
        selection={{ selectedIds, isMultiple, onSelect: handleSelect }}
        onTargetRenamed={onTargetRenamed}
      />
    </Sheet>
  );
}
