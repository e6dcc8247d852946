import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IssueResetCodeSheet } from '../../../../components/IssueResetCodeSheet';
import { ListRow } from '../../../../components/ListRow';
import type { SessionStudent } from '../../../../utils/liveSession/types';

interface ResetCodeRowProps {
  classId: string;
  student: SessionStudent;
}

/** A student who is not connected may have forgotten their password. */
export function ResetCodeRow({ classId, student }: ResetCodeRowProps) {
  const { t } = useTranslation('live');
  const [isIssuing, setIsIssuing] = useState(false);
  return (
    <>
      <ListRow
        icon={KeyRound}
        title={t('student.resetCode')}
        subtitle={t('student.resetCodeHint')}
        onPress={() => setIsIssuing(true)}
      />
      <IssueResetCodeSheet
        classId={classId}
        student={
          isIssuing ? { id: student.id, name: student.displayName } : null
        }
        onClose={() => setIsIssuing(false)}
      />
    </>
  );
}
