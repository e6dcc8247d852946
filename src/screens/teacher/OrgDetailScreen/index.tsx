import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { NavigationHeader } from '../../../components/NavigationHeader';
import { getVisibleData, QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScreenScroll } from '../../../components/ScreenScroll';
import { useOrg } from '../../../hooks/queries/useOrgs';
import type { ScreenProps } from '../../../navigation/routes';
import { describeOrg } from '../../../utils/sharing';
import { MemberList } from './MemberList';
import { OrgMenu } from './OrgMenu';

export function OrgDetailScreen({
  navigation,
  route,
}: ScreenProps<'OrgDetail'>) {
  const { t } = useTranslation('orgs');
  const query = useOrg(route.params.orgId);
  const org = getVisibleData(query);
  const footer = org && (
    <Button
      icon={Share2}
      label={t('openSharedLibrary')}
      onPress={() =>
        navigation.popTo('TeacherTabs', { screen: 'SharedLibrary' })
      }
    />
  );
  return (
    <Screen footer={footer}>
      <NavigationHeader
        title={org?.name ?? t('title')}
        subtitle={org && describeOrg(org)}
        action={org && <OrgMenu org={org} />}
      />
      {org ? (
        <MemberList org={org} onRefresh={query.refetch} />
      ) : (
        <ScreenScroll>
          <QueryState query={query}>{() => null}</QueryState>
        </ScreenScroll>
      )}
    </Screen>
  );
}
