import { useTranslation } from 'react-i18next';
import { useJoinOrg, type Org } from '../../hooks/queries/useOrgs';
import { limits, type Schemas } from '../../services/api';
import { createTextValidator, submitForm } from '../../utils/validation';
import { FormSheet } from '../FormSheet';
import { FormTextField } from '../FormTextField';

interface JoinOrgSheetProps {
  isVisible: boolean;
  onClose: () => void;
  onJoined: (org: Org) => void;
}

const validateCode = createTextValidator({ max: limits.typedCodeMaxLength });

export function JoinOrgSheet({ onJoined, ...sheetProps }: JoinOrgSheetProps) {
  const { t } = useTranslation('orgs');
  const joinOrg = useJoinOrg();
  return (
    <FormSheet<Schemas['JoinOrgRequest']>
      {...sheetProps}
      title={t('join.title')}
      submitLabel={t('join.submit')}
      onSubmit={values =>
        submitForm(joinOrg.mutateAsync(values).then(onJoined))
      }
    >
      {({ form }) => (
        <FormTextField
          name="inviteCode"
          label={t('inviteCode')}
          hint={t('join.hint', { length: limits.inviteCodeLength })}
          validate={validateCode}
          autoFocus
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={form.submit}
        />
      )}
    </FormSheet>
  );
}
