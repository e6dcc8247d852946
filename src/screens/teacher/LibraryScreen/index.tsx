import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Target from 'lucide-react-native/icons/target';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AssessmentFilterBar } from '../../../components/AssessmentFilterBar';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { LargeHeader } from '../../../components/LargeHeader';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScreenList } from '../../../components/ScreenList';
import { Row } from '../../../components/Stack';
import { useAssessments } from '../../../hooks/queries/useAssessments';
import { useLiveSessions } from '../../../hooks/queries/useLiveSessions';
import { useAssessmentFilters } from '../../../hooks/useAssessmentFilters';
import { useDraftState } from '../../../hooks/useDrafts';
import { LibraryCard } from './LibraryCard';
import { LibraryItemMenu } from './LibraryItemMenu';
import { listLibraryItems, type LibraryItem } from './libraryItems';
import { NewAssessmentSheet } from './NewAssessmentSheet';

export function LibraryScreen() {
  const { t } = useTranslation(['assessments', 'common', 'standards']);
  const navigation = useNavigation();
  const filterState = useAssessmentFilters('libraryFilters');
  const { filters, isFiltered, clearFilters } = filterState;
  const assessments = useAssessments(filters);
  const { drafts } = useDraftState();
  const liveIds =
    useLiveSessions().data?.map(session => session.assessmentId) ?? [];
  const [isNewSheetVisible, setIsNewSheetVisible] = useState(false);
  const [menuItem, setMenuItem] = useState<LibraryItem | null>(null);

  const items = listLibraryItems(
    assessments.data ?? [],
    Object.values(drafts),
    filters,
    t('untitled'),
  );
  const openNewSheet = () => setIsNewSheetVisible(true);

  const emptyState = isFiltered ? (
    <EmptyState
      icon={SearchX}
      title={t('filters.noMatchTitle')}
      message={t('filters.noMatchMessage')}
    >
      <Button label={t('filters.clear')} onPress={clearFilters} />
    </EmptyState>
  ) : (
    <EmptyState
      icon={Ticket}
      title={t('empty.title')}
      message={t('empty.message')}
    >
      <Button icon={Plus} label={t('new.title')} onPress={openNewSheet} />
    </EmptyState>
  );

  return (
    <Screen hasGradient>
      <ScreenList
        items={items}
        getKey={item => item.id}
        renderItem={item => (
          <LibraryCard
            item={item}
            isLive={liveIds.includes(item.id)}
            onOpenMenu={() => setMenuItem(item)}
          />
        )}
        header={
          <>
            <LargeHeader
              title={t('common:tabs.library')}
              action={
                <Row gap="sm">
                  <IconButton
                    icon={Target}
                    label={t('standards:title')}
                    onPress={() => navigation.navigate('Standards')}
                  />
                  <Button
                    size="small"
                    icon={Plus}
                    label={t('new.button')}
                    onPress={openNewSheet}
                  />
                </Row>
              }
            />
            <AssessmentFilterBar state={filterState} />
          </>
        }
        placeholder={
          <QueryState query={assessments}>{() => emptyState}</QueryState>
        }
        // Drafts are listed even when the rest of the library has not loaded.
        footer={
          items.length > 0 && (
            <QueryState query={assessments}>{() => null}</QueryState>
          )
        }
        onRefresh={assessments.refetch}
        onEndReached={assessments.loadNextPage}
      />
      <NewAssessmentSheet
        isVisible={isNewSheetVisible}
        onClose={() => setIsNewSheetVisible(false)}
        onCreate={clearFilters}
      />
      <LibraryItemMenu item={menuItem} onClose={() => setMenuItem(null)} />
    </Screen>
  );
}
