import type { ReactElement } from 'react';
import type {
  QuestionRun,
  SessionOutline,
  SessionQuestion,
} from '../../../utils/liveSession/types';

/** The question on screen, with its latest run. */
export interface QuestionView {
  outline: SessionOutline;
  question: SessionQuestion;
  /** Undefined until the question is launched. */
  run: QuestionRun | undefined;
}

export interface PaneProps {
  view: QuestionView;
  /** Scrolls with the content where the screen is too short to pin it. */
  header?: ReactElement;
  /** Follows the grid's last row where the screen is too short to pin it. */
  footer?: ReactElement;
  onSelectStudent: (studentId: string) => void;
  onRepeat: (runId: string) => void;
}
