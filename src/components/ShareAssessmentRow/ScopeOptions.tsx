import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Org } from '../../hooks/queries/useOrgs';
import { useTheme } from '../../theme';
import {
  getOrgSharing,
  ORG_TYPES,
  PRIVATE_SHARING,
  PUBLIC_SHARING,
  type Sharing,
} from '../../utils/sharing';
import { CreateOrgSheet } from '../CreateOrgSheet';
import { JoinOrgSheet } from '../JoinOrgSheet';
import { ListRow } from '../ListRow';
import { MenuSheet } from '../MenuSheet';
import { RadioRow } from '../RadioRow';
import { ScopeIcon } from '../ScopeIcon';

interface ScopeOptionsProps {
  orgs: Org[];
  value: Sharing;
  onChange: (value: Sharing) => void;
}

export function ScopeOptions({ orgs, value, onChange }: ScopeOptionsProps) {
  const { t } = useTranslation(['sharing', 'orgs']);
  const { colors } = useTheme();
  const [sheet, setSheet] = useState<'menu' | 'join' | 'create' | null>(null);
  const [newOrgType, setNewOrgType] = useState<Org['type']>('school');
  const closeSheet = () => setSheet(null);

  function selectNewOrg(org: Org) {
    closeSheet();
    onChange(getOrgSharing(org));
  }

  function renderOption(sharing: Sharing, org?: Org) {
    const { shareScope, shareOrgId } = sharing;
    return (
      <RadioRow
        key={shareOrgId ?? shareScope}
        leading={<ScopeIcon scope={shareScope} />}
        title={org?.name ?? t(`scopes.${shareScope}`)}
        subtitle={
          org &&
          t('orgs:summary', {
            type: t(`orgs:types.${org.type}`),
            count: org.memberCount,
          })
        }
        isSelected={
          value.shareScope === shareScope && value.shareOrgId === shareOrgId
        }
        onPress={() => onChange(sharing)}
      />
    );
  }

  function renderOrgOptions(type: Org['type']) {
    const orgsOfType = orgs.filter(org => org.type === type);
    if (orgsOfType.length > 0) {
      return orgsOfType.map(org => renderOption(getOrgSharing(org), org));
    }
    return (
      <ListRow
        key={type}
        leading={<ScopeIcon scope={type} />}
        title={t(`scopes.${type}`)}
        subtitle={t('addOrg')}
        trailing={
          <Plus size={26} strokeWidth={1.5} color={colors.textSecondary} />
        }
        onPress={() => {
          setNewOrgType(type);
          setSheet('menu');
        }}
      />
    );
  }

  return (
    <View>
      {renderOption(PRIVATE_SHARING)}
      {ORG_TYPES.map(renderOrgOptions)}
      {renderOption(PUBLIC_SHARING)}
      <MenuSheet
        isVisible={sheet === 'menu'}
        onClose={closeSheet}
        title={t(`scopes.${newOrgType}`)}
        items={[
          {
            icon: KeyRound,
            title: t('orgs:join.title'),
            onPress: () => setSheet('join'),
          },
          {
            icon: Plus,
            title: t('orgs:create.action'),
            onPress: () => setSheet('create'),
          },
        ]}
      />
      <JoinOrgSheet
        isVisible={sheet === 'join'}
        onClose={closeSheet}
        onJoined={selectNewOrg}
      />
      <CreateOrgSheet
        isVisible={sheet === 'create'}
        onClose={closeSheet}
        initialType={newOrgType}
        onCreated={selectNewOrg}
      />
    </View>
  );
}
