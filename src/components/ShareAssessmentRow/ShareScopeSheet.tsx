import Eye from 'lucide-react-native/icons/eye';
import { useTranslation } from 'react-i18next';
import { useOrgs } from '../../hooks/queries/useOrgs';
import type { Sharing } from '../../utils/sharing';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { QueryState } from '../QueryState';
import { Sheet } from '../Sheet';
import { ScopeOptions } from './ScopeOptions';

interface ShareScopeSheetProps {
  /** Null hides the sheet. */
  selection: Sharing | null;
  onSelect: (selection: Sharing) => void;
  onConfirm: (selection: Sharing) => void;
  onClose: () => void;
}

export function ShareScopeSheet({
  selection,
  onSelect,
  onConfirm,
  onClose,
}: ShareScopeSheetProps) {
  const { t } = useTranslation(['sharing', 'common']);
  const orgs = useOrgs();

  function renderFooter({ shareScope, shareOrgId }: Sharing) {
    const org = orgs.data?.find(({ id }) => id === shareOrgId);
    const audience =
      shareScope === 'private' || shareScope === 'public' ? shareScope : 'org';
    return (
      <>
        <Notice
          icon={Eye}
          tone={audience === 'public' ? 'warning' : 'answered'}
          message={t(`audiences.${audience}`, { name: org?.name })}
        />
        <Button
          label={t(audience === 'private' ? 'keepPrivate' : 'common:share')}
          onPress={() => {
            onConfirm({ shareScope, shareOrgId });
            onClose();
          }}
        />
      </>
    );
  }

  return (
    <Sheet
      isVisible={selection !== null}
      onClose={onClose}
      title={t('sheetTitle')}
      footer={selection && orgs.data && renderFooter(selection)}
    >
      <QueryState query={orgs}>
        {items =>
          selection && (
            <ScopeOptions orgs={items} value={selection} onChange={onSelect} />
          )
        }
      </QueryState>
    </Sheet>
  );
}
