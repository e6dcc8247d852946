import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ShareAssessmentRow } from '../../../components/ShareAssessmentRow';
import { Column } from '../../../components/Stack';
import { useDraftStore } from '../../../hooks/contexts';
import { limits } from '../../../services/api';
import { generateId } from '../../../utils/generateId';
import type { Sharing } from '../../../utils/sharing';

interface ListFooterProps {
  assessmentId: string;
  questionCount: number;
  sharing: Sharing;
}

export function ListFooter({
  assessmentId,
  questionCount,
  sharing,
}: ListFooterProps) {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const draftStore = useDraftStore();
  const limit = limits.maxQuestionsPerAssessment;
  const isFull = questionCount >= limit;
  return (
    <Column gap="md">
      <Button
        variant={questionCount === 0 ? 'primary' : 'secondary'}
        icon={isFull ? undefined : Plus}
        label={isFull ? t('questionLimit', { limit }) : t('addQuestion')}
        isDisabled={isFull}
        onPress={() =>
          navigation.navigate('QuestionEditor', {
            assessmentId,
            questionId: generateId(),
          })
        }
      />
      <ShareAssessmentRow
        value={sharing}
        onChange={value => draftStore.editDraft(assessmentId, value)}
      />
    </Column>
  );
}
