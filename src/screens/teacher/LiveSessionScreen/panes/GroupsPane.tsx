import { FlashList } from '@shopify/flash-list';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../../components/Card';
import { EmptyState } from '../../../../components/EmptyState';
import { Column, Row } from '../../../../components/Stack';
import { StudentChips } from '../../../../components/StudentChips';
import { Text } from '../../../../components/Text';
import { TileStateIcon } from '../../../../components/TileStateIcon';
import { useRunTiles } from '../../../../hooks/queries/useTeacherSnapshot';
import { useLayout } from '../../../../hooks/useLayout';
import { spacing } from '../../../../theme';
import {
  formatLetteredAnswer,
  getInterventionGroups,
  type InterventionGroup,
} from '../../../../utils/liveSession/responseGroups';
import { FlagGroupButton } from '../FlagGroupButton';
import type { PaneProps } from '../types';

const CONTENT_POSITION = { disabled: true };

interface GroupCardProps extends Pick<PaneProps, 'view' | 'onSelectStudent'> {
  group: InterventionGroup;
}

function GroupCard({ view, group, onSelectStudent }: GroupCardProps) {
  const { t } = useTranslation(['live', 'common']);
  const { isCompact } = useLayout();
  const { state, answer, studentIds } = group;
  const unansweredKey = view.run?.state === 'open' ? 'waiting' : 'unanswered';
  const title =
    answer === null
      ? t(`groups.${state === 'correct' ? 'correct' : unansweredKey}`)
      : formatLetteredAnswer(view.question, answer);
  const flagButton = state !== 'correct' && (
    <FlagGroupButton view={view} group={group} />
  );
  return (
    <Card style={styles.card}>
      <Row gap="sm">
        <TileStateIcon state={state} />
        <Column isFlexible>
          <Text
            variant="bodyStrong"
            role="heading"
            numberOfLines={3}
            aria-label={`${title}, ${t(`states.${state}`)}`}
          >
            {title}
          </Text>
          <Text variant="caption" isSecondary>
            {t('common:studentCount', { count: studentIds.length })}
          </Text>
        </Column>
        {!isCompact && flagButton}
      </Row>
      <StudentChips
        outline={view.outline}
        studentIds={studentIds}
        onSelectStudent={onSelectStudent}
      />
      {isCompact && flagButton}
    </Card>
  );
}

export function GroupsPane({ view, header, onSelectStudent }: PaneProps) {
  const { t } = useTranslation('live');
  const tiles = useRunTiles(view.outline.session.id, view.run?.id);
  return (
    <FlashList
      data={getInterventionGroups(tiles)}
      keyExtractor={group => group.key}
      renderItem={({ item }) => (
        // The key keeps a recycled cell from inheriting another group's state.
        <GroupCard
          key={item.key}
          view={view}
          group={item}
          onSelectStudent={onSelectStudent}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon={Users}
          title={t('groups.emptyTitle')}
          message={t('groups.emptyMessage')}
        />
      }
      maintainVisibleContentPosition={CONTENT_POSITION}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  card: {
    gap: spacing.xs,
    marginTop: 3,
    marginBottom: 9,
    paddingVertical: spacing.md,
  },
});
