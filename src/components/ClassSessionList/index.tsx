import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  useClassSessions,
  useDeleteSession,
} from '../../hooks/queries/useAnalytics';
import { formatDate } from '../../i18n/format';
import type { Schemas } from '../../services/api';
import { showToast } from '../../store/toastStore';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { ConfirmRequestSheet } from '../ConfirmRequestSheet';
import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { ListGroup } from '../ListGroup';
import { ErrorNotice } from '../Notice';
import { QueryState } from '../QueryState';
import { SessionRow } from '../SessionRow';
import { Column, Row } from '../Stack';

type ClassSession = Schemas['ClassSession'];

/** A class's ended sessions, newest first. It does not scroll by itself. */
export function ClassSessionList({ classId }: { classId: string }) {
  const { t } = useTranslation('analytics');
  const navigation = useNavigation();
  const query = useClassSessions(classId);
  const deleteSession = useDeleteSession();
  const [sessionToDelete, setSessionToDelete] = useState<ClassSession | null>(
    null,
  );

  async function confirmDeletion() {
    if (sessionToDelete) {
      await deleteSession.mutateAsync(sessionToDelete.id);
      showToast({ message: t('sessions.deleted') });
    }
  }

  function renderSession(session: ClassSession) {
    const date = formatDate(session.startedAt);
    const count = session.participantCount;
    return (
      <Row key={session.id} gap="xs" style={styles.row}>
        <Column isFlexible>
          <SessionRow
            session={session}
            subtitle={`${date} · ${t('answeredCount', { count })}`}
            percent={session.averagePct}
            onPress={() =>
              navigation.navigate('SessionResults', { sessionId: session.id })
            }
          />
        </Column>
        <IconButton
          icon={Trash}
          variant="plain"
          label={t('sessions.deleteLabel', { title: session.title, date })}
          onPress={() => setSessionToDelete(session)}
        />
      </Row>
    );
  }

  return (
    <>
      <QueryState query={query}>
        {sessions =>
          sessions.length === 0 ? (
            <EmptyState
              icon={ChartLine}
              title={t('sessions.emptyTitle')}
              message={t('sessions.emptyMessage')}
            />
          ) : (
            <Column gap="md">
              <ListGroup>{sessions.map(renderSession)}</ListGroup>
              <ErrorNotice error={query.error} />
              {query.hasNextPage && (
                <Button
                  size="small"
                  variant="secondary"
                  label={t('sessions.showOlder')}
                  isLoading={query.isFetching}
                  onPress={query.loadNextPage}
                />
              )}
            </Column>
          )
        }
      </QueryState>
      <ConfirmRequestSheet
        isVisible={sessionToDelete !== null}
        isDestructive
        icon={Trash}
        title={t('sessions.deleteTitle')}
        message={t('sessions.deleteMessage', {
          title: sessionToDelete?.title,
          date: sessionToDelete && formatDate(sessionToDelete.startedAt),
        })}
        confirmLabel={t('sessions.delete')}
        onConfirm={confirmDeletion}
        onClose={() => setSessionToDelete(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({ row: { marginRight: -spacing.md } });
