import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { MenuSheet } from '../../../components/MenuSheet';
import { isIncomplete } from './questionSelection';
import {
  getQuestionStatus,
  STATUS_ICONS,
  type QuestionListProps,
} from './questionStatus';

/** Opens the list of questions, with those still to answer first. */
export function OverviewButton({
  questions,
  drafts,
  onSelect,
}: QuestionListProps) {
  const { t } = useTranslation(['answer', 'common']);
  const [isVisible, setIsVisible] = useState(false);
  const remaining = questions.filter(item => isIncomplete(item, drafts));
  const others = questions.filter(item => !isIncomplete(item, drafts));
  const items = [...remaining, ...others].map(question => {
    const status = getQuestionStatus(question, drafts);
    return {
      title: t('common:questionNumber', { number: question.position + 1 }),
      subtitle: t(`statuses.${status}`),
      icon: STATUS_ICONS[status],
      onPress: () => onSelect(question),
    };
  });
  return (
    <>
      <IconButton
        icon={ListChecks}
        label={t('overview.open')}
        onPress={() => setIsVisible(true)}
      />
      <MenuSheet
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        title={
          remaining.length === 0
            ? t('overview.complete')
            : t('overview.remaining', { count: remaining.length })
        }
        items={items}
      />
    </>
  );
}
