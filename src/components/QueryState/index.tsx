import type { UseQueryResult } from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRealtime } from '../../hooks/contexts';
import { getErrorText } from '../../i18n/errorText';
import { ApiError } from '../../services/api';
import { useIsOnline } from '../../store/connectionStore';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ListSkeleton } from '../Skeleton';

export interface QueryStatus<Data> extends Pick<
  UseQueryResult,
  'error' | 'isFetching'
> {
  data: Data | undefined;
  refetch: () => Promise<unknown>;
}

interface QueryStateProps<Data> {
  query: QueryStatus<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Cached data survives a failed refetch, unless the server says that it is gone or no longer the user's. */
export function getVisibleData<Data>({
  data,
  error,
}: QueryStatus<Data>): Data | undefined {
  return error instanceof ApiError && error.status === 404 ? undefined : data;
}

/** Renders the query's data, or else its offline, error or loading state. */
export function QueryState<Data>({
  query,
  skeleton = <ListSkeleton />,
  children,
}: QueryStateProps<Data>) {
  const { t } = useTranslation();
  const realtime = useRealtime();
  const isOnline = useIsOnline();
  const data = getVisibleData(query);

  if (data !== undefined) {
    return children(data);
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon={WifiOff}
        badgeIcon={RotateCw}
        title={t('offline.heading')}
        message={t('offline.message')}
      >
        <Button label={t('retry')} onPress={realtime.reopen} />
      </EmptyState>
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon={CloudAlert}
        badgeIcon={RotateCw}
        title={t('loadFailed')}
        message={getErrorText(query.error)}
      >
        <Button
          label={t('retry')}
          isLoading={query.isFetching}
          onPress={query.refetch}
        />
      </EmptyState>
    );
  }
  return skeleton;
}
