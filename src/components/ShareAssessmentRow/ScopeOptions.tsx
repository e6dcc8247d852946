import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Org } from '../../hooks/queries/useOrgs';
import { useSheets } from '../../hooks/useSheets';
import { useTheme } from '../../theme';
import {
  describeOrg,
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
  const { openSheet, closeSheet, getSheetProps } = useSheets<
    'menu' | 'join' | 'create'
  >();
  const [newOrgType, setNewOrgType] = useState<Org['type']>('school');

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
        subtitle={org && describeOrg(org)}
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
          openSheet('menu');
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
        {...getSheetProps('menu')}
        title={t(`scopes.${newOrgType}`)}
        items={[
          {
            icon: KeyRound,
            title: t('orgs:join.title'),
            onPress: () => openSheet('join'),
          },
          {
            icon: Plus,
            title: t('orgs:create.title'),
            onPress: () => openSheet('create'),
          },
        ]}
      />
      <JoinOrgSheet {...getSheetProps('join')} onJoined={selectNewOrg} />
      <CreateOrgSheet
        {...getSheetProps('create')}
        initialType={newOrgType}
        onCreated={selectNewOrg}
      />
    </View>
  );
}
