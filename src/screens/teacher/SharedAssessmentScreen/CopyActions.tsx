import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ErrorNotice, Notice } from '../../../components/Notice';
import { useCurrentUser } from '../../../hooks/contexts';
import { useCopyAssessment } from '../../../hooks/queries/useAssessments';
import type { Schemas } from '../../../services/api';
import { useIsOnline } from '../../../store/connectionStore';

export function CopyActions({
  assessment,
}: {
  assessment: Schemas['Assessment'];
}) {
  const { t } = useTranslation(['sharing', 'common']);
  const navigation = useNavigation();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const copy = useCopyAssessment();

  function renderEditButton(label: string, assessmentId: string) {
    return (
      <Button
        icon={Pencil}
        label={label}
        onPress={() =>
          navigation.navigate('AssessmentEditor', { assessmentId })
        }
      />
    );
  }

  if (assessment.ownerId === user.id) {
    return renderEditButton(t('common:edit'), assessment.id);
  }
  if (copy.data) {
    return (
      <>
        <Notice
          tone="correct"
          icon={CircleCheck}
          message={t('preview.copied')}
        />
        {renderEditButton(t('preview.editCopy'), copy.data.id)}
      </>
    );
  }
  return (
    <>
      <ErrorNotice error={copy.error} />
      <Button
        variant="accent"
        icon={CopyPlus}
        label={t('preview.copy')}
        isLoading={copy.isPending}
        isDisabled={!isOnline}
        onPress={() => copy.mutate({ id: assessment.id })}
      />
    </>
  );
}
