import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import School from 'lucide-react-native/icons/school';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar';
import { DisplayNameField } from '../../../components/CredentialFields/DisplayNameField';
import { FormSheet } from '../../../components/FormSheet';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { useCurrentUser } from '../../../hooks/contexts';
import { useRenameUser } from '../../../hooks/queries/useAccount';
import { useLayout } from '../../../hooks/useLayout';
import type { Schemas } from '../../../services/api';
import { useTheme } from '../../../theme';
import { submitForm } from '../../../utils/validation';

export function ProfileSection() {
  const { t } = useTranslation(['account', 'common']);
  const { colors } = useTheme();
  const { isCompact } = useLayout();
  const navigation = useNavigation();
  const { displayName, email, role } = useCurrentUser();
  const renameUser = useRenameUser();
  const [isEditing, setIsEditing] = useState(false);
  const closeSheet = () => setIsEditing(false);
  return (
    <>
      <ListGroup>
        <ListRow
          leading={!isCompact && <Avatar name={displayName} size={56} />}
          title={displayName}
          subtitle={`${t(`roles.${role}`)}\n${email}`}
          spokenLabel={t('profile.spokenLabel', { name: displayName, email })}
          trailing={<Pencil size={19} color={colors.textSecondary} />}
          onPress={() => setIsEditing(true)}
        />
        {role === 'teacher' && (
          <ListRow
            icon={School}
            title={t('profile.orgs')}
            onPress={() => navigation.navigate('Orgs')}
          />
        )}
      </ListGroup>
      <FormSheet<Schemas['UpdateUserRequest']>
        isVisible={isEditing}
        onClose={closeSheet}
        title={t('profile.editName')}
        submitLabel={t('common:save')}
        initialValues={{ displayName }}
        onSubmit={values =>
          submitForm(renameUser.mutateAsync(values).then(closeSheet))
        }
      >
        {({ form }) => (
          <DisplayNameField
            userRole={role}
            enterKeyHint="done"
            onSubmitEditing={form.submit}
          />
        )}
      </FormSheet>
    </>
  );
}
