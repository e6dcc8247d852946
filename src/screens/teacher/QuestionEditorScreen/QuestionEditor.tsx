import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useEffect, useState } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { MenuSheet } from '../../../components/MenuSheet';
import { NavigationHeader } from '../../../components/NavigationHeader';
import { Screen } from '../../../components/Screen';
import { ScreenScroll } from '../../../components/ScreenScroll';
import { useSaveStatusText } from '../../../hooks/useDrafts';
import { useQuestionActions } from '../../../hooks/useQuestionActions';
import type { Draft } from '../../../store/drafts';
import { QuestionFields } from './QuestionFields';
import { QuestionFooter } from './QuestionFooter';

export function QuestionEditor({
  draft,
  questionId,
}: {
  draft: Draft;
  questionId: string;
}) {
  const { t } = useTranslation(['editor', 'common']);
  const navigation = useNavigation();
  const form = useForm();
  const listActions = useQuestionActions(draft.id, navigation.goBack);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const { format, questions } = draft.values;
  const index = questions.findIndex(({ id }) => id === questionId);
  const isListed = index >= 0;
  const [isNew] = useState(!isListed);
  const number = (isListed ? index : questions.length) + 1;
  const title = t('common:questionNumber', { number });

  // A question that was left incomplete opens with its errors shown.
  useEffect(() => {
    if (!isNew && form.getState().hasValidationErrors) {
      form.submit();
    }
  }, [form, isNew]);

  return (
    <Screen
      footer={
        <QuestionFooter
          number={number}
          nextQuestionId={questions[number]?.id}
        />
      }
    >
      <NavigationHeader
        title={title}
        subtitle={useSaveStatusText(draft)}
        action={
          isListed && (
            <IconButton
              icon={Ellipsis}
              label={t('questionMenu', { number })}
              onPress={() => setIsMenuVisible(true)}
            />
          )
        }
      />
      <ScreenScroll gap="lg">
        <QuestionFields isPoll={format === 'poll'} isAutoFocused={isNew} />
      </ScreenScroll>
      <MenuSheet
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title={title}
        items={listActions(questionId)}
      />
    </Screen>
  );
}
