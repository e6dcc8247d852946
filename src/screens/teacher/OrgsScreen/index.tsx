import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import School from 'lucide-react-native/icons/school';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { CreateOrgSheet } from '../../../components/CreateOrgSheet';
import { EmptyState } from '../../../components/EmptyState';
import { JoinOrgSheet } from '../../../components/JoinOrgSheet';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { NavigationHeader } from '../../../components/NavigationHeader';
import { QueryState } from '../../../components/QueryState';
import { ScopeIcon } from '../../../components/ScopeIcon';
import { Screen } from '../../../components/Screen';
import { ScreenScroll } from '../../../components/ScreenScroll';
import { Text } from '../../../components/Text';
import { useOrgs, type Org } from '../../../hooks/queries/useOrgs';
import { useSheets } from '../../../hooks/useSheets';
import type { ScreenProps } from '../../../navigation/routes';
import { describeOrg } from '../../../utils/sharing';

export function OrgsScreen({ navigation }: ScreenProps<'Orgs'>) {
  const { t } = useTranslation('orgs');
  const orgs = useOrgs();
  const { openSheet, closeSheet, getSheetProps } = useSheets<
    'join' | 'create'
  >();

  function openOrg({ id: orgId }: Org) {
    closeSheet();
    navigation.navigate('OrgDetail', { orgId });
  }

  const footer = (
    <>
      <Button
        icon={KeyRound}
        label={t('join.title')}
        onPress={() => openSheet('join')}
      />
      <Button
        variant="secondary"
        icon={Plus}
        label={t('create.title')}
        onPress={() => openSheet('create')}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <NavigationHeader title={t('title')} />
      <ScreenScroll onRefresh={orgs.refetch}>
        <QueryState query={orgs}>
          {items =>
            items.length === 0 ? (
              <EmptyState
                icon={School}
                title={t('empty')}
                message={t('emptyMessage')}
              />
            ) : (
              <>
                <ListGroup>
                  {items.map(org => (
                    <ListRow
                      key={org.id}
                      leading={<ScopeIcon scope={org.type} />}
                      title={org.name}
                      subtitle={describeOrg(org)}
                      onPress={() => openOrg(org)}
                    />
                  ))}
                </ListGroup>
                <Text variant="caption" isSecondary align="center">
                  {t('privacyNote')}
                </Text>
              </>
            )
          }
        </QueryState>
      </ScreenScroll>
      <JoinOrgSheet {...getSheetProps('join')} onJoined={openOrg} />
      <CreateOrgSheet {...getSheetProps('create')} onCreated={openOrg} />
    </Screen>
  );
}
