import { useFocusEffect, useNavigation } from '@react-navigation/native';
import School from 'lucide-react-native/icons/school';
import SearchX from 'lucide-react-native/icons/search-x';
import Share2 from 'lucide-react-native/icons/share-2';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AssessmentCard } from '../../../components/AssessmentCard';
import { AssessmentFilterBar } from '../../../components/AssessmentFilterBar';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { LargeHeader } from '../../../components/LargeHeader';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScreenList } from '../../../components/ScreenList';
import { SelectChip } from '../../../components/SelectChip';
import { useRefreshRoots } from '../../../hooks/queries/queryRoots';
import { useOrgs } from '../../../hooks/queries/useOrgs';
import { useSharedAssessments } from '../../../hooks/queries/useSharedAssessments';
import { useAssessmentFilters } from '../../../hooks/useAssessmentFilters';
import { useSharedByline } from '../../../hooks/useSharedByline';

export function SharedLibraryScreen() {
  const { t } = useTranslation(['sharing', 'assessments', 'orgs']);
  const navigation = useNavigation();
  const refreshRoots = useRefreshRoots();
  const { data: orgs = [] } = useOrgs();
  const getByline = useSharedByline();
  const filterState = useAssessmentFilters('sharedLibraryFilters');
  const [selectedSource, setSelectedSource] = useState<string>();
  const sources = [
    ...orgs.map(org => ({ value: org.id, label: org.name })),
    { value: 'public', label: t('library.publicSource') },
  ];
  // The teacher can leave the selected org while this tab stays mounted.
  const source = sources.find(({ value }) => value === selectedSource)?.value;
  const assessments = useSharedAssessments(filterState.filters, source);
  const isFiltered = filterState.isFiltered || source !== undefined;
  const openOrgs = () => navigation.navigate('Orgs');

  // No event announces what other teachers share.
  useFocusEffect(
    useCallback(
      () => refreshRoots('sharedAssessments', 'orgs'),
      [refreshRoots],
    ),
  );

  function clearFilters() {
    filterState.clearFilters();
    setSelectedSource(undefined);
  }

  const emptyState = isFiltered ? (
    <EmptyState
      icon={SearchX}
      title={t('assessments:filters.noMatchTitle')}
      message={t('assessments:filters.noMatchMessage')}
    >
      <Button label={t('assessments:filters.clear')} onPress={clearFilters} />
    </EmptyState>
  ) : (
    <EmptyState
      icon={Share2}
      title={t('library.empty')}
      message={t(
        orgs.length > 0 ? 'library.emptyInOrg' : 'library.emptyWithoutOrg',
      )}
    >
      <Button
        icon={School}
        label={t(orgs.length > 0 ? 'library.invite' : 'library.findSchool')}
        onPress={openOrgs}
      />
    </EmptyState>
  );

  return (
    <Screen hasGradient>
      <ScreenList
        items={assessments.data ?? []}
        getKey={assessment => assessment.id}
        renderItem={assessment => (
          <AssessmentCard
            assessment={assessment}
            byline={getByline(assessment)}
            onPress={() =>
              navigation.navigate('SharedAssessment', {
                assessmentId: assessment.id,
              })
            }
          />
        )}
        header={
          <>
            <LargeHeader
              title={t('library.title')}
              action={
                <IconButton
                  icon={School}
                  label={t('orgs:title')}
                  onPress={openOrgs}
                />
              }
            />
            <AssessmentFilterBar state={filterState}>
              {orgs.length > 0 && (
                <SelectChip
                  title={t('library.source')}
                  anyLabel={t('library.anySource')}
                  options={sources}
                  value={source}
                  onChange={setSelectedSource}
                />
              )}
            </AssessmentFilterBar>
          </>
        }
        placeholder={
          <QueryState query={assessments}>{() => emptyState}</QueryState>
        }
        onRefresh={assessments.refetch}
        onEndReached={assessments.loadNextPage}
      />
    </Screen>
  );
}
