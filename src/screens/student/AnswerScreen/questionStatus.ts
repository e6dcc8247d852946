import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import { isOpen, type StudentQuestion } from '../../../utils/studentSnapshot';
import { getUnsentAnswer, type Drafts } from './drafts';

export const STATUS_ICONS = {
  unanswered: CircleDashed,
  unsent: Pencil,
  submitted: Send,
  closed: Lock,
};

export function getQuestionStatus(
  question: StudentQuestion,
  drafts: Drafts,
): keyof typeof STATUS_ICONS {
  if (!isOpen(question)) {
    return 'closed';
  }
  if (getUnsentAnswer(question, drafts) !== undefined) {
    return 'unsent';
  }
  return question.response ? 'submitted' : 'unanswered';
}

export interface QuestionListProps {
  questions: StudentQuestion[];
  drafts: Drafts;
  onSelect: (question: StudentQuestion) => void;
}
