import { i18next } from '../i18n';
import type { Schemas } from '../services/api';

export type Sharing = Pick<Schemas['Assessment'], 'shareScope' | 'shareOrgId'>;

export const ORG_TYPES = ['school', 'district', 'network'] as const;

export const PRIVATE_SHARING: Sharing = {
  shareScope: 'private',
  shareOrgId: null,
};

export const PUBLIC_SHARING: Sharing = {
  shareScope: 'public',
  shareOrgId: null,
};

export function getOrgSharing({ type, id }: Schemas['Org']): Sharing {
  return { shareScope: type, shareOrgId: id };
}

export function describeOrg({ type, memberCount }: Schemas['Org']): string {
  return i18next.t('orgs:summary', {
    type: i18next.t(`orgs:types.${type}`),
    count: memberCount,
  });
}

/** The consequences of leaving that apply to this member. */
export function describeLeaving(org: Schemas['Org']): string {
  const { memberCount, isAdmin, ownAssessmentCount: count } = org;
  const isLastMember = memberCount === 1;
  return [
    i18next.t(isLastMember ? 'orgs:leave.lastMember' : 'orgs:leave.message'),
    count > 0 && i18next.t('orgs:leave.unshared', { count }),
    isAdmin && !isLastMember && i18next.t('orgs:leave.adminRole'),
  ]
    .filter(Boolean)
    .join(' ');
}
