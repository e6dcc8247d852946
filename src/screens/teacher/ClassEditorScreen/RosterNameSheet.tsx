import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../../components/FormSheet';
import { FormTextField } from '../../../components/FormTextField';
import {
  useSetRosterName,
  type RosterStudent,
} from '../../../hooks/queries/useRoster';
import { limits } from '../../../services/api';
import { createTextValidator, submitForm } from '../../../utils/validation';

const validateName = createTextValidator({
  min: 0,
  max: limits.displayNameMaxLength,
});

interface RosterNameSheetProps {
  isVisible: boolean;
  onClose: () => void;
  classId: string;
  student: RosterStudent;
}

export function RosterNameSheet({
  classId,
  student: { studentId, displayName, accountName },
  ...sheetProps
}: RosterNameSheetProps) {
  const { t } = useTranslation(['classes', 'common']);
  const setRosterName = useSetRosterName(classId);
  return (
    <FormSheet<{ rosterName?: string }>
      {...sheetProps}
      title={t('rosterName.action')}
      submitLabel={t('common:save')}
      initialValues={{ rosterName: displayName }}
      onSubmit={({ rosterName = null }) =>
        submitForm(
          setRosterName
            .mutateAsync({ studentId, rosterName })
            .then(sheetProps.onClose),
        )
      }
    >
      {({ form }) => (
        <FormTextField
          name="rosterName"
          label={t('rosterName.label')}
          placeholder={accountName}
          hint={t('rosterName.hint', { name: accountName })}
          validate={validateName}
          autoFocus
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={form.submit}
        />
      )}
    </FormSheet>
  );
}
