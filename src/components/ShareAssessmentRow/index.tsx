import Share2 from 'lucide-react-native/icons/share-2';
import Users from 'lucide-react-native/icons/users';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrgs } from '../../hooks/queries/useOrgs';
import {
  getOrgSharing,
  PRIVATE_SHARING,
  type Sharing,
} from '../../utils/sharing';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { SwitchRow } from '../SwitchRow';
import { ShareScopeSheet } from './ShareScopeSheet';

interface ShareAssessmentRowProps {
  value: Sharing;
  onChange: (value: Sharing) => void;
}

/** The Share toggle. Turning it on shares nothing until the teacher confirms an audience. */
export function ShareAssessmentRow({
  value,
  onChange,
}: ShareAssessmentRowProps) {
  const { t } = useTranslation(['sharing', 'common']);
  const orgs = useOrgs();
  const [selection, setSelection] = useState<Sharing | null>(null);
  const isShared = value.shareScope !== 'private';
  const org = orgs.data?.find(({ id }) => id === value.shareOrgId);

  // A draft can outlive the membership, and the server would then refuse every save.
  const isOrgListFresh =
    orgs.isSuccess && orgs.isFetchedAfterMount && orgs.fetchStatus === 'idle';
  const hasLeftOrg = isOrgListFresh && value.shareOrgId !== null && !org;
  useEffect(() => {
    if (hasLeftOrg) {
      onChange(PRIVATE_SHARING);
    }
  }, [hasLeftOrg, onChange]);

  function handleToggle(isOn: boolean) {
    const firstOrg = orgs.data?.[0];
    if (isOn) {
      setSelection(firstOrg ? getOrgSharing(firstOrg) : PRIVATE_SHARING);
    } else {
      onChange(PRIVATE_SHARING);
    }
  }

  return (
    <>
      <ListGroup>
        <SwitchRow
          icon={Share2}
          title={t('common:share')}
          subtitle={org?.name ?? t(`scopes.${value.shareScope}`)}
          value={isShared}
          onChange={handleToggle}
        />
        {isShared && (
          <ListRow
            icon={Users}
            title={t('changeAudience')}
            onPress={() => setSelection(value)}
          />
        )}
      </ListGroup>
      <ShareScopeSheet
        selection={selection}
        onSelect={setSelection}
        onClose={() => setSelection(null)}
        onConfirm={onChange}
      />
    </>
  );
}
