import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import DraggableFlatList, {
  type DragEndParams,
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import { MenuSheet } from '../../../components/MenuSheet';
import { useScrollProps } from '../../../components/Screen/useScrollProps';
import { useDraftStore, useServices } from '../../../hooks/contexts';
import { useQuestionActions } from '../../../hooks/useQuestionActions';
import type { QuestionValues } from '../../../utils/editor/values';
import type { Sharing } from '../../../utils/sharing';
import { ListFooter } from './ListFooter';
import { ListHeader } from './ListHeader';
import { QuestionCard } from './QuestionCard';

/** Without it, the list's pan gesture would capture scrolling on Android. */
const DRAG_ACTIVATION_DISTANCE = 12;

const getQuestionId = (question: QuestionValues) => question.id;

interface QuestionListProps extends Sharing {
  assessmentId: string;
  questions: QuestionValues[];
  isPoll: boolean;
  titleRef: Ref<TextInput>;
}

/**
 * The editor's scrolling body. It takes no prop that changes with the title,
 * because rendering the draggable list renders every one of its cells.
 */
export const QuestionList = memo(function QuestionListView({
  assessmentId,
  questions,
  isPoll,
  shareScope,
  shareOrgId,
  titleRef,
}: QuestionListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draftStore = useDraftStore();
  const { haptics } = useServices();
  const listActions = useQuestionActions(assessmentId);
  const [menuQuestionId, setMenuQuestionId] = useState<string | null>(null);

  const openQuestion = useCallback(
    (questionId: string) =>
      navigation.navigate('QuestionEditor', {
        assessmentId,
        questionId,
      }),
    [navigation, assessmentId],
  );

  const renderQuestion = useCallback(
    ({ item, drag, isActive }: RenderItemParams<QuestionValues>) => (
      <QuestionCard
        question={item}
        number={questions.indexOf(item) + 1}
        isPoll={isPoll}
        isDragged={isActive}
        onOpen={openQuestion}
        onOpenMenu={setMenuQuestionId}
        onDragStart={drag}
      />
    ),
    [questions, isPoll, openQuestion],
  );

  function handleDragEnd({ data, from, to }: DragEndParams<QuestionValues>) {
    if (from !== to) {
      draftStore.editDraft(assessmentId, { questions: data });
    }
  }

  return (
    <>
      <DraggableFlatList
        {...useScrollProps()}
        containerStyle={styles.list}
        style={styles.list}
        data={questions}
        keyboardDismissMode="on-drag"
        keyExtractor={getQuestionId}
        renderItem={renderQuestion}
        activationDistance={DRAG_ACTIVATION_DISTANCE}
        onDragBegin={() => haptics.trigger('selection')}
        onDragEnd={handleDragEnd}
        ListHeaderComponent={
          <ListHeader assessmentId={assessmentId} titleRef={titleRef} />
        }
        ListFooterComponent={
          <ListFooter
            assessmentId={assessmentId}
            questionCount={questions.length}
            sharing={{ shareScope, shareOrgId }}
          />
        }
      />
      <MenuSheet
        isVisible={menuQuestionId !== null}
        onClose={() => setMenuQuestionId(null)}
        title={t('questionNumber', {
          number: questions.findIndex(({ id }) => id === menuQuestionId) + 1,
        })}
        items={menuQuestionId === null ? [] : listActions(menuQuestionId)}
      />
    </>
  );
});

const styles = StyleSheet.create({ list: { flex: 1 } });
