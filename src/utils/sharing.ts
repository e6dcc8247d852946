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
