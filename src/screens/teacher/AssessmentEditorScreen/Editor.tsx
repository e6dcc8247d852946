import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { NavigationHeader } from '../../../components/NavigationHeader';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { ShareAssessmentRow } from '../../../components/ShareAssessmentRow';
import { Text } from '../../../components/Text';
import { useDraftStore } from '../../../hooks/contexts';
import { useSaveStatusText } from '../../../hooks/useDrafts';
import { limits } from '../../../services/api';
import type { Draft } from '../../../store/drafts';
import { sumPoints } from '../../../utils/editor/requests';
import { generateId } from '../../../utils/generateId';
import { DetailsForm } from './DetailsForm';
import { EditorMenu } from './EditorMenu';
import { QuestionList } from './QuestionList';
import { SaveProblem } from './SaveProblem';
import { StartButton } from './StartButton';

export function Editor({ draft, isNew }: { draft: Draft; isNew: boolean }) {
  const { t } = useTranslation(['editor', 'common']);
  const navigation = useNavigation();
  const draftStore = useDraftStore();
  const titleRef = useRef<TextInput>(null);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const { id, values } = draft;
  const pointCount = sumPoints(values);
  const isFull = values.questions.length >= limits.maxQuestionsPerAssessment;

  function addQuestion() {
    navigation.navigate('QuestionEditor', {
      assessmentId: id,
      questionId: generateId(),
    });
  }

  return (
    <Screen
      footer={
        <>
          <SaveProblem draft={draft} />
          <StartButton
            draft={draft}
            onInvalidTitle={() => titleRef.current?.focus()}
          />
        </>
      }
    >
      <NavigationHeader
        title={t(isNew ? 'newTitle' : 'title')}
        subtitle={useSaveStatusText(draft)}
        action={
          <IconButton
            icon={Ellipsis}
            label={t('menu')}
            onPress={() => setIsMenuVisible(true)}
          />
        }
      />
      <QuestionList
        draft={draft}
        header={
          <>
            <DetailsForm
              key={draft.loadCount}
              draft={draft}
              titleRef={titleRef}
              isAutoFocused={isNew}
            />
            <SectionHeader
              title={t('questions')}
              detail={
                pointCount > 0
                  ? t('common:pointCount', { count: pointCount })
                  : undefined
              }
            />
            {values.questions.length === 0 && (
              <Text isSecondary>{t('noQuestions')}</Text>
            )}
          </>
        }
        footer={
          <>
            <Button
              variant={values.questions.length === 0 ? 'primary' : 'secondary'}
              icon={isFull ? undefined : Plus}
              label={
                isFull
                  ? t('questionLimit', {
                      limit: limits.maxQuestionsPerAssessment,
                    })
                  : t('addQuestion')
              }
              isDisabled={isFull}
              onPress={addQuestion}
            />
            <ShareAssessmentRow
              value={{
                shareScope: values.shareScope,
                shareOrgId: values.shareOrgId,
              }}
              onChange={sharing => draftStore.editDraft(id, sharing)}
            />
          </>
        }
      />
      <EditorMenu
        draft={draft}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
      />
    </Screen>
  );
}
