import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { NavigationHeader } from '../../../components/NavigationHeader';
import { Screen } from '../../../components/Screen';
import { useSaveStatusText } from '../../../hooks/useDrafts';
import type { Draft } from '../../../store/drafts';
import { durationsMs } from '../../../theme';
import { EditorMenu } from './EditorMenu';
import { QuestionList } from './QuestionList';
import { SaveProblem } from './SaveProblem';
import { StartButton } from './StartButton';

export function Editor({ draft, isNew }: { draft: Draft; isNew: boolean }) {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const titleRef = useRef<TextInput>(null);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const { id, values } = draft;

  // autoFocus would be undone when the sheet that led here closes.
  useEffect(() => {
    if (isNew) {
      const timer = setTimeout(
        () => navigation.isFocused() && titleRef.current?.focus(),
        durationsMs.slow,
      );
      return () => clearTimeout(timer);
    }
  }, [isNew, navigation]);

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
        assessmentId={id}
        questions={values.questions}
        isPoll={values.format === 'poll'}
        shareScope={values.shareScope}
        shareOrgId={values.shareOrgId}
        titleRef={titleRef}
      />
      <EditorMenu
        draft={draft}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
      />
    </Screen>
  );
}
