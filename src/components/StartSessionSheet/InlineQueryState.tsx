import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../store/connectionStore';
import { Button } from '../Button';
import { ErrorNotice } from '../Notice';
import type { QueryStatus } from '../QueryState';
import { Skeleton, SkeletonBlock } from '../Skeleton';
import { Column } from '../Stack';
import { Text } from '../Text';

interface InlineQueryStateProps<Data> {
  query: QueryStatus<Data>;
  /** Of the skeleton. */
  height: number;
  children: (data: Data) => ReactNode;
}

/** A QueryState small enough for one field of a sheet. */
export function InlineQueryState<Data>({
  query,
  height,
  children,
}: InlineQueryStateProps<Data>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (!isOnline) {
    return <Text isSecondary>{t('offline.message')}</Text>;
  }
  return query.error ? (
    <Column gap="sm">
      <ErrorNotice error={query.error} />
      <Button
        size="small"
        variant="secondary"
        label={t('retry')}
        isLoading={query.isFetching}
        onPress={query.refetch}
      />
    </Column>
  ) : (
    <Skeleton>
      <SkeletonBlock height={height} />
    </Skeleton>
  );
}
