import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAssessments } from '../../hooks/queries/useAssessments';
import { useSearchQuery } from '../../hooks/useSearchQuery';
import { Button } from '../Button';
import { FormatIcon } from '../FormatIcon';
import { ListRow } from '../ListRow';
import type { QueryStatus } from '../QueryState';
import { RadioRow } from '../RadioRow';
import { SearchField } from '../SearchField';
import { Column } from '../Stack';
import { InlineQueryState } from './InlineQueryState';
import type { SessionSource } from './sessionOptions';

const RECENT_COUNT = 3;
const SEARCH_RESULT_COUNT = 8;

function useDescribeSource() {
  const { t } = useTranslation(['common', 'live']);
  return (source: SessionSource) => ({
    leading: <FormatIcon format={source?.format ?? null} size={38} />,
    title: source?.title ?? t('quickQuestion'),
    subtitle: source
      ? [
          t(`formats.${source.format}`),
          t('questionCount', { count: source.questionCount }),
        ].join(' · ')
      : t('live:start.quickQuestionHint'),
  });
}

export function FixedAssessment({
  query,
}: {
  query: QueryStatus<SessionSource>;
}) {
  const describeSource = useDescribeSource();
  return (
    <InlineQueryState query={query} height={58}>
      {source => <ListRow {...describeSource(source)} />}
    </InlineQueryState>
  );
}

interface AssessmentChoiceProps {
  source: SessionSource | undefined;
  onChange: (source: SessionSource) => void;
  onCreate: () => void;
}

export function AssessmentChoice({
  source,
  onChange,
  onCreate,
}: AssessmentChoiceProps) {
  const { t } = useTranslation(['live', 'assessments']);
  const describeSource = useDescribeSource();
  const { text, setText, query } = useSearchQuery();
  const assessmentsQuery = useAssessments({ query });
  const assessmentCount = useAssessments().data?.length;

  function renderRow(item: SessionSource) {
    return (
      <RadioRow
        key={item?.id ?? 'adHoc'}
        {...describeSource(item)}
        isSelected={source !== undefined && item?.id === source?.id}
        onPress={() => onChange(item)}
      />
    );
  }

  return (
    <Column gap="xs">
      {assessmentCount !== undefined && assessmentCount > RECENT_COUNT && (
        <SearchField
          label={t('start.search')}
          value={text}
          onChangeText={setText}
        />
      )}
      <View role="radiogroup" aria-label={t('start.assessment')}>
        <InlineQueryState query={assessmentsQuery} height={RECENT_COUNT * 59}>
          {assessments => {
            const matches = assessments
              .filter(item => item.questionCount > 0)
              .slice(0, query ? SEARCH_RESULT_COUNT : RECENT_COUNT);
            const isSourceListed = matches.some(({ id }) => id === source?.id);
            return (
              <>
                {query !== undefined && matches.length === 0 && (
                  <ListRow title={t('start.noMatches', { query })} />
                )}
                {matches.map(renderRow)}
                {source && !isSourceListed && renderRow(source)}
              </>
            );
          }}
        </InlineQueryState>
        {renderRow(null)}
      </View>
      {assessmentCount === 0 && (
        <Button
          size="small"
          variant="secondary"
          icon={Plus}
          label={t('assessments:empty.title')}
          onPress={onCreate}
        />
      )}
    </Column>
  );
}
