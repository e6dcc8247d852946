import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { SessionRecap } from '../../../components/SessionRecap';
import { StudentLiveBanner } from '../../../components/StudentLiveBanner';
import { Text } from '../../../components/Text';
import { useLiveSessions } from '../../../hooks/queries/useLiveSessions';
import type { StudentSnapshot } from '../../../utils/studentSnapshot';
import { AnswerFrame } from './AnswerFrame';
import { getUnsentAnswer, type Drafts } from './drafts';

interface EndedViewProps {
  snapshot: StudentSnapshot;
  drafts: Drafts;
  onRefresh: () => Promise<unknown>;
}

export function EndedView({ snapshot, drafts, onRefresh }: EndedViewProps) {
  const { t } = useTranslation(['answer', 'common']);
  const navigation = useNavigation();
  // A teacher can run several sessions in one period while the student stays on this screen.
  const nextSession = useLiveSessions().data?.find(
    ({ id }) => id !== snapshot.session.id,
  );
  const header = (
    <>
      {nextSession && (
        <StudentLiveBanner
          session={nextSession}
          onPress={() =>
            navigation.dispatch(
              StackActions.replace('Answer', { sessionId: nextSession.id }),
            )
          }
        />
      )}
      <Text variant="display" role="heading">
        {t('ended')}
      </Text>
    </>
  );
  return (
    <AnswerFrame
      session={snapshot.session}
      footer={
        <Button
          label={t('common:done')}
          variant={nextSession ? 'secondary' : 'primary'}
          onPress={navigation.goBack}
        />
      }
    >
      <SessionRecap
        snapshot={snapshot}
        header={header}
        getUnsentAnswer={question => getUnsentAnswer(question, drafts)}
        onRefresh={onRefresh}
      />
    </AnswerFrame>
  );
}
