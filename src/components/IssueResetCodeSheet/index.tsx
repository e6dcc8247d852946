import { useTranslation } from 'react-i18next';
import { useIssueResetCode } from '../../hooks/queries/useResetCodes';
import { hasErrorCode, limits } from '../../services/api';
import { Button } from '../Button';
import { ErrorNotice, Notice } from '../Notice';
import { ResetCodeCard } from '../ResetCodeCard';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

interface Student {
  id: string;
  name: string;
  /** Undefined where it is unknown until the server refuses a code. */
  isResetAllowed?: boolean;
}

interface IssueResetCodeSheetProps {
  classId: string;
  /** Null hides the sheet. */
  student: Student | null;
  onClose: () => void;
}

function IssueResetCodeSteps({
  classId,
  student,
  onClose,
}: IssueResetCodeSheetProps & { student: Student }) {
  const { t } = useTranslation(['account', 'common', 'errors']);
  const issueCode = useIssueResetCode(classId);
  const values = { name: student.name, minutes: limits.issuedResetCodeMinutes };

  if (issueCode.data) {
    return (
      <>
        <ResetCodeCard resetCode={issueCode.data.resetCode} />
        <Text isSecondary>{t('issueCode.instructions', values)}</Text>
        <Button label={t('common:done')} onPress={onClose} />
      </>
    );
  }
  if (
    student.isResetAllowed === false ||
    hasErrorCode(issueCode.error, 'resetNotAllowed')
  ) {
    return (
      <>
        <Notice message={t('errors:codes.resetNotAllowed')} />
        <Text isSecondary>{t('issueCode.notAllowedHelp', values)}</Text>
        <Button
          variant="secondary"
          label={t('common:done')}
          onPress={onClose}
        />
      </>
    );
  }
  return (
    <>
      <Text isSecondary>{t('issueCode.message', values)}</Text>
      <ErrorNotice error={issueCode.error} />
      <Button
        label={t('issueCode.create')}
        isLoading={issueCode.isPending}
        onPress={() => issueCode.mutate(student.id)}
      />
    </>
  );
}

/** A teacher issues a short-lived reset code to a student who forgot their password. */
export function IssueResetCodeSheet({
  classId,
  student,
  onClose,
}: IssueResetCodeSheetProps) {
  const { t } = useTranslation('account');
  return (
    <Sheet
      isVisible={student !== null}
      onClose={onClose}
      title={t('issueCode.title')}
    >
      {student && (
        <IssueResetCodeSteps
          key={student.id}
          classId={classId}
          student={student}
          onClose={onClose}
        />
      )}
    </Sheet>
  );
}
