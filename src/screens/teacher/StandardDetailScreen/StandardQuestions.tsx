import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ExpandableRows } from '../../../components/ExpandableRows';
import { PercentBarRow } from '../../../components/PercentBarRow';
import { SectionCard } from '../../../components/SectionCard';
import { formatDate } from '../../../i18n/format';
import type { Schemas } from '../../../services/api';

const INITIAL_ROW_COUNT = 5;

export function StandardQuestions({
  questions,
}: {
  questions: Schemas['StandardQuestion'][];
}) {
  const { t } = useTranslation(['analytics', 'common', 'mastery']);
  const navigation = useNavigation();
  return (
    <SectionCard title={t('questions')} detail={t('newestFirst')}>
      <ExpandableRows
        items={questions}
        initialCount={INITIAL_ROW_COUNT}
        getKey={question => question.id}
        renderItem={question => (
          <PercentBarRow
            prefix={formatDate(question.startedAt)}
            title={question.prompt || t('common:quickQuestion')}
            percent={question.scorePct}
            placeholder={t('mastery:noAnswers')}
            caption={`${question.sessionTitle} · ${t('common:questionNumber', { number: question.position + 1 })}`}
            onPress={() =>
              navigation.navigate('SessionResults', {
                sessionId: question.sessionId,
                questionId: question.id,
              })
            }
          />
        )}
      />
    </SectionCard>
  );
}
