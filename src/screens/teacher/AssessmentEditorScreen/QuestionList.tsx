import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import DraggableFlatList, {
  type DragEndParams,
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import { MenuSheet } from '../../../components/MenuSheet';
import { useScrollProps } from '../../../components/Screen/useScrollProps';
import { Column } from '../../../components/Stack';
import { useDraftStore, useServices } from '../../../hooks/contexts';
import { useQuestionActions } from '../../../hooks/useQuestionActions';
import type { Draft } from '../../../store/drafts';
import { spacing } from '../../../theme';
import type { QuestionValues } from '../../../utils/editor/values';
import { QuestionCard } from './QuestionCard';

/** Without it, the list's pan gesture would capture scrolling on Android. */
const DRAG_ACTIVATION_DISTANCE = 12;

const getQuestionId = (question: QuestionValues) => question.id;

interface QuestionListProps {
  draft: Draft;
  header: ReactNode;
  footer: ReactNode;
}

/** The editor's scrolling body, with questions that are reordered by drag or from their menu. */
export function QuestionList({ draft, header, footer }: QuestionListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draftStore = useDraftStore();
  const { haptics } = useServices();
  const listActions = useQuestionActions(draft.id);
  const [menuQuestionId, setMenuQuestionId] = useState<string | null>(null);
  const { questions, format } = draft.values;

  const openQuestion = useCallback(
    (questionId: string) =>
      navigation.navigate('QuestionEditor', {
        assessmentId: draft.id,
        questionId,
      }),
    [navigation, draft.id],
  );

  // Stable while the title is typed, so that no row renders for a keystroke.
  const renderQuestion = useCallback(
    ({ item, drag, isActive }: RenderItemParams<QuestionValues>) => (
      <QuestionCard
        question={item}
        number={questions.indexOf(item) + 1}
        isPoll={format === 'poll'}
        isDragged={isActive}
        onOpen={openQuestion}
        onOpenMenu={setMenuQuestionId}
        onDragStart={drag}
      />
    ),
    [questions, format, openQuestion],
  );

  function handleDragEnd({ data, from, to }: DragEndParams<QuestionValues>) {
    if (from !== to) {
      draftStore.editDraft(draft.id, { questions: data });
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
          <Column gap="md" style={styles.header}>
            {header}
          </Column>
        }
        ListFooterComponent={<Column gap="md">{footer}</Column>}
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
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  header: { paddingBottom: spacing.md },
});
