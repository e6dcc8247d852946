import CircleStop from 'lucide-react-native/icons/circle-stop';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Zap from 'lucide-react-native/icons/zap';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScreenScroll } from '../../../components/ScreenScroll';
import type { SessionOutline } from '../../../utils/liveSession/types';
import { ActionBar } from './ActionBar';
import { SessionPanes } from './panes/SessionPanes';
import { Presentation } from './presentation/Presentation';
import { QuestionPager } from './QuestionPager';
import { getSessionActions } from './sessionActions';
import { SessionHeader } from './SessionHeader';
import { AdHocQuestionSheet } from './sheets/AdHocQuestionSheet';
import { ConfirmationSheet } from './sheets/ConfirmationSheet';
import { StudentSheet } from './sheets/StudentSheet';
import { usePresenceText } from './usePresenceText';
import { useQuestionSelection } from './useQuestionSelection';
import { useSessionActions } from './useSessionActions';

interface LiveSessionViewProps {
  outline: SessionOutline;
  isReconnecting: boolean;
  isPresenting: boolean;
  onPresentingChange: (isPresenting: boolean) => void;
  onShowResults: () => void;
}

export function LiveSessionView({
  outline,
  isReconnecting,
  isPresenting,
  onPresentingChange,
  onShowResults,
}: LiveSessionViewProps) {
  const { t } = useTranslation('live');
  const presenceText = usePresenceText(outline);
  const { view, selectQuestion } = useQuestionSelection(outline);
  const isLive = outline.session.state === 'live';
  const [isAskingAdHoc, setIsAskingAdHoc] = useState(isLive && !view);
  const [studentId, setStudentId] = useState<string>();
  const [isStudentVisible, setIsStudentVisible] = useState(false);
  const { barProps, confirmationProps } = useSessionActions(outline, {
    onSelectQuestion: selectQuestion,
    onAskAdHoc: () => setIsAskingAdHoc(true),
    onShowResults,
  });
  const actionBarProps = { ...barProps, ...getSessionActions(outline, view) };

  const showStudent = useCallback((id: string) => {
    setStudentId(id);
    setIsStudentVisible(true);
  }, []);

  let notice;
  if (isReconnecting) {
    notice = <Notice tone="hero" icon={WifiOff} message={t('reconnecting')} />;
  } else if (!isLive) {
    notice = <Notice tone="hero" icon={CircleStop} message={t('ended')} />;
  }

  // The grid and the sheets are unmounted, not covered, so no name can reach the projector.
  if (isPresenting) {
    return (
      <Presentation
        outline={outline}
        view={view}
        notice={notice}
        actionBarProps={actionBarProps}
        onSelectQuestion={selectQuestion}
        onExit={() => onPresentingChange(false)}
      />
    );
  }
  return (
    <Screen footer={<ActionBar {...actionBarProps} />}>
      <SessionHeader
        session={outline.session}
        onPresent={() => onPresentingChange(true)}
        onEnd={() => barProps.onAction({ name: 'showResults' })}
      />
      {view ? (
        <>
          <QuestionPager
            view={view}
            onSelect={selectQuestion}
            onAdd={isLive ? () => setIsAskingAdHoc(true) : undefined}
          />
          <SessionPanes
            view={view}
            notice={notice}
            onSelectStudent={showStudent}
            onRepeat={runId => barProps.onAction({ name: 'repeat', runId })}
          />
        </>
      ) : (
        <ScreenScroll>
          {notice}
          <EmptyState
            icon={Zap}
            title={t('noQuestions')}
            message={isLive ? presenceText : ''}
          />
        </ScreenScroll>
      )}
      <StudentSheet
        outline={outline}
        question={view?.question}
        studentId={studentId}
        isVisible={isStudentVisible}
        onClose={() => setIsStudentVisible(false)}
      />
      <AdHocQuestionSheet
        sessionId={outline.session.id}
        isVisible={isAskingAdHoc}
        onClose={() => setIsAskingAdHoc(false)}
      />
      <ConfirmationSheet {...confirmationProps} />
    </Screen>
  );
}
