import { useState } from 'react';
import { useServices } from '../../../hooks/contexts';
import {
  useEndSession,
  useRunCommand,
  type RunCommand,
} from '../../../hooks/queries/useSessionControls';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import type { SessionOutline } from '../../../utils/liveSession/types';
import type { SessionAction } from './sessionActions';

/** A command changes the buttons, so the second tap of a double tap would hit a different one. */
const DOUBLE_TAP_MS = 500;

/** A command that is sent only once the teacher confirms it. */
export type Confirmation =
  { type: 'end' } | { type: 'closeAll' } | { type: 'repeat'; runId: string };

interface SessionActionHandlers {
  onSelectQuestion: (questionId: string) => void;
  onAskAdHoc: () => void;
  onShowResults: () => void;
}

export function useSessionActions(
  { session, questions, questionRuns }: SessionOutline,
  { onSelectQuestion, onAskAdHoc, onShowResults }: SessionActionHandlers,
) {
  const { haptics } = useServices();
  const runCommand = useRunCommand(session.id);
  const endSession = useEndSession();
  const [confirmation, setConfirmation] = useState<Confirmation>();
  const settledAt = useDebouncedValue(runCommand.submittedAt, DOUBLE_TAP_MS);

  function sendCommand(command: RunCommand) {
    haptics.trigger('impact');
    runCommand.mutate(command);
  }

  function wasFeedbackShown(runId: string) {
    const run = questionRuns.find(({ id }) => id === runId);
    const question = questions.find(({ id }) => id === run?.questionId);
    return Boolean(question?.isScored && question.wasFeedbackShown);
  }

  function runAction(action: SessionAction) {
    switch (action.name) {
      case 'launch':
      case 'launchNext':
      case 'launchAll':
        return sendCommand({ type: 'launch', questionIds: action.questionIds });
      case 'close':
        return sendCommand({ type: 'close', runId: action.runId });
      case 'repeat': {
        const command = { type: 'repeat', runId: action.runId } as const;
        return wasFeedbackShown(action.runId)
          ? setConfirmation(command)
          : sendCommand(command);
      }
      case 'closeAll':
        return setConfirmation({ type: 'closeAll' });
      case 'showOpen':
        return onSelectQuestion(action.questionId);
      case 'askAdHoc':
        return onAskAdHoc();
      case 'showResults':
        return session.state === 'ended'
          ? onShowResults()
          : setConfirmation({ type: 'end' });
    }
  }

  function dismissConfirmation() {
    setConfirmation(undefined);
    endSession.reset();
  }

  function sendConfirmedCommand() {
    if (confirmation?.type === 'end') {
      endSession.mutate(session.id, {
        onSuccess: () => {
          setConfirmation(undefined);
          onShowResults();
        },
      });
    } else if (confirmation) {
      setConfirmation(undefined);
      sendCommand(confirmation);
    }
  }

  return {
    barProps: {
      isBusy: runCommand.isPending || settledAt !== runCommand.submittedAt,
      error: runCommand.error,
      onAction: runAction,
    },
    confirmationProps: {
      sessionId: session.id,
      confirmation,
      isLoading: endSession.isPending,
      error: endSession.error,
      onConfirm: sendConfirmedCommand,
      onClose: dismissConfirmation,
    },
  };
}
