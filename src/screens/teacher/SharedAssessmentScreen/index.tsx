import { useTranslation } from 'react-i18next';
import { AssessmentPreview } from '../../../components/AssessmentPreview';
import { FormatIcon } from '../../../components/FormatIcon';
import { NavigationHeader } from '../../../components/NavigationHeader';
import { getVisibleData, QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScreenScroll } from '../../../components/ScreenScroll';
import { SectionHeader } from '../../../components/SectionHeader';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useAssessment } from '../../../hooks/queries/useAssessments';
import { useSharedByline } from '../../../hooks/useSharedByline';
import { formatDate } from '../../../i18n/format';
import type { ScreenProps } from '../../../navigation/routes';
import { CopyActions } from './CopyActions';

export function SharedAssessmentScreen({
  route,
}: ScreenProps<'SharedAssessment'>) {
  const { t } = useTranslation(['sharing', 'common']);
  const getByline = useSharedByline();
  const query = useAssessment(route.params.assessmentId);
  const visibleAssessment = getVisibleData(query);
  return (
    <Screen
      footer={
        visibleAssessment && <CopyActions assessment={visibleAssessment} />
      }
    >
      <NavigationHeader title={t('preview.title')} />
      <ScreenScroll gap="lg" onRefresh={query.refetch}>
        <QueryState query={query}>
          {assessment => (
            <>
              <Row gap="md" align="flex-start">
                <FormatIcon format={assessment.format} size={56} />
                <Column isFlexible>
                  <Text variant="title" role="heading">
                    {assessment.title}
                  </Text>
                  <Text>{getByline(assessment)}</Text>
                  <Text variant="caption" isSecondary>
                    {t(`common:formats.${assessment.format}`)} ·{' '}
                    {t(`common:kinds.${assessment.kind}`)}
                  </Text>
                </Column>
              </Row>
              <SectionHeader
                title={t('common:questionCount', {
                  count: assessment.questions.length,
                })}
                detail={t('preview.updatedOn', {
                  date: formatDate(assessment.updatedAt, 'medium'),
                })}
              />
              <AssessmentPreview assessment={assessment} />
            </>
          )}
        </QueryState>
      </ScreenScroll>
    </Screen>
  );
}
