import { useTranslation } from 'react-i18next';
import {
  getOutcome,
  isGraded,
  isOpen,
  type StudentQuestion,
} from '../../../utils/studentSnapshot';

export function useResultTitle(question: StudentQuestion) {
  const { t } = useTranslation('answer');
  return isOpen(question) || isGraded(question)
    ? t(`outcomes.${getOutcome(question)}`)
    : t('closed');
}
