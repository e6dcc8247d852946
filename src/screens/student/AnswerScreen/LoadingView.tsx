import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { QueryState, type QueryStatus } from '../../../components/QueryState';
import { ScreenScroll } from '../../../components/ScreenScroll';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { useLiveSessions } from '../../../hooks/queries/useLiveSessions';
import { useIsOnline } from '../../../store/connectionStore';
import { AnswerFrame } from './AnswerFrame';
import { ReconnectNotice } from './StatusLine';

const CHOICE_INDEXES = [0, 1, 2, 3];

const skeleton = (
  <Skeleton>
    <SkeletonBlock height={6} />
    <SkeletonBlock width="35%" height={18} />
    <SkeletonBlock width="85%" height={56} />
    {CHOICE_INDEXES.map(index => (
      <SkeletonBlock key={index} height={64} />
    ))}
  </Skeleton>
);

interface LoadingViewProps {
  sessionId: string;
  query: QueryStatus<unknown>;
}

/** Before the first snapshot: loading, failed or offline. */
export function LoadingView({ sessionId, query }: LoadingViewProps) {
  const { t } = useTranslation('answer');
  const isOnline = useIsOnline();
  const session = useLiveSessions().data?.find(({ id }) => id === sessionId);
  return (
    <AnswerFrame
      session={session}
      footer={
        <>
          {!isOnline && <ReconnectNotice />}
          <Button label={t('submit')} isDisabled onPress={() => {}} />
        </>
      }
    >
      <ScreenScroll>
        <QueryState query={query} skeleton={skeleton}>
          {() => skeleton}
        </QueryState>
      </ScreenScroll>
    </AnswerFrame>
  );
}
