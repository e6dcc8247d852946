import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { QueryState } from '../../../components/QueryState';
import { SwitchRow } from '../../../components/SwitchRow';
import {
  useResetPermissions,
  useSetResetPermission,
} from '../../../hooks/queries/useResetCodes';
import { showErrorToast } from '../../../store/toastStore';
import { SettingsSection } from '../SettingsSection';

export function ResetPermissions() {
  const { t } = useTranslation('account');
  const permissions = useResetPermissions();
  const setPermission = useSetResetPermission();
  return (
    <QueryState query={permissions}>
      {items => (
        <SettingsSection
          title={t('recovery.teachers')}
          note={t('recovery.teachersNote')}
        >
          {items.length === 0 && (
            <ListRow icon={Users} title={t('recovery.noTeachers')} />
          )}
          {items.map(({ teacherId, teacherName, isAllowed }) => (
            <SwitchRow
              key={teacherId}
              title={teacherName}
              value={isAllowed}
              disabled={setPermission.isPending}
              onChange={value =>
                setPermission.mutate(
                  { teacherId, isAllowed: value },
                  { onError: showErrorToast },
                )
              }
            />
          ))}
        </SettingsSection>
      )}
    </QueryState>
  );
}
