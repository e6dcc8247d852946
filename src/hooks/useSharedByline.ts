import { useTranslation } from 'react-i18next';
import type { Schemas } from '../services/api';
import { useCurrentUser } from './contexts';
import { useOrgs } from './queries/useOrgs';

type SharedAssessment = Pick<
  Schemas['Assessment'],
  'ownerId' | 'ownerName' | 'shareOrgId'
>;

/** Returns a function that says who shared an assessment, and with which org. */
export function useSharedByline() {
  const { t } = useTranslation('sharing');
  const user = useCurrentUser();
  const { data: orgs } = useOrgs();
  return ({ ownerId, ownerName, shareOrgId }: SharedAssessment) => {
    const name =
      ownerId === user.id ? t('ownName', { name: ownerName }) : ownerName;
    const org = orgs?.find(({ id }) => id === shareOrgId);
    return org ? `${name} · ${org.name}` : name;
  };
}
