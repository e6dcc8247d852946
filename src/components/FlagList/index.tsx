import FlagIcon from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { useFlags } from '../../hooks/queries/useFlags';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { FlagRow } from '../FlagRow';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { ErrorNotice } from '../Notice';
import { QueryState } from '../QueryState';
import { SectionHeader } from '../SectionHeader';
import { Column } from '../Stack';

interface FlagListProps {
  classId: string;
  /** Lists only this student's flags. */
  studentId?: string;
}

function FlagPages({
  query,
  isNameHidden,
}: {
  query: ReturnType<typeof useFlags>;
  isNameHidden: boolean;
}) {
  const { t } = useTranslation('flags');
  return (
    <>
      <ListGroup>
        {query.data?.map(flag => (
          <FlagRow key={flag.id} flag={flag} isNameHidden={isNameHidden} />
        ))}
      </ListGroup>
      {query.isFetchNextPageError && <ErrorNotice error={query.error} />}
      {query.hasNextPage && (
        <Button
          size="small"
          variant="secondary"
          label={t('showOlder')}
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
}

/** Open flags, then resolved ones. It does not scroll by itself. */
export function FlagList({ classId, studentId }: FlagListProps) {
  const { t } = useTranslation('flags');
  const openQuery = useFlags({ classId, studentId, isResolved: false });
  const resolvedQuery = useFlags({ classId, studentId, isResolved: true });
  const isOneStudent = studentId !== undefined;
  const hasResolvedFlags = Boolean(resolvedQuery.data?.length);
  const emptyState =
    isOneStudent || hasResolvedFlags ? (
      <ListGroup>
        <ListRow icon={FlagIcon} title={t('empty.title')} />
      </ListGroup>
    ) : (
      <EmptyState
        icon={FlagIcon}
        title={t('empty.title')}
        message={t('empty.message')}
      />
    );
  return (
    <QueryState query={openQuery}>
      {openFlags => (
        <Column gap="md">
          {openFlags.length === 0 ? (
            emptyState
          ) : (
            <FlagPages query={openQuery} isNameHidden={isOneStudent} />
          )}
          {hasResolvedFlags && (
            <>
              <SectionHeader title={t('resolved')} />
              <FlagPages query={resolvedQuery} isNameHidden={isOneStudent} />
            </>
          )}
        </Column>
      )}
    </QueryState>
  );
}
