import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { ConfirmRequestSheet } from '../../../components/ConfirmRequestSheet';
import { OrgNameField } from '../../../components/CreateOrgSheet/OrgNameField';
import { FormSheet } from '../../../components/FormSheet';
import { IconButton } from '../../../components/IconButton';
import { MenuSheet, type MenuItem } from '../../../components/MenuSheet';
import {
  useLeaveOrg,
  useRenameOrg,
  useReplaceInviteCode,
  type Org,
} from '../../../hooks/queries/useOrgs';
import { useSheets } from '../../../hooks/useSheets';
import type { Schemas } from '../../../services/api';
import { showToast } from '../../../store/toastStore';
import { describeLeaving } from '../../../utils/sharing';
import { submitForm } from '../../../utils/validation';

type SheetName = 'menu' | 'rename' | 'replaceCode' | 'leave';

export function OrgMenu({ org }: { org: Org }) {
  const { t } = useTranslation(['orgs', 'classes', 'common']);
  const navigation = useNavigation();
  const { id, name } = org;
  const renameOrg = useRenameOrg(id);
  const replaceCode = useReplaceInviteCode(id);
  const leaveOrg = useLeaveOrg(id);
  const { openSheet, closeSheet, getSheetProps } = useSheets<SheetName>();

  async function handleLeave() {
    await leaveOrg.mutateAsync();
    navigation.goBack();
    showToast({ message: t('leave.done', { name }) });
  }

  const adminItems: MenuItem[] = [
    { icon: Pencil, title: t('rename'), onPress: () => openSheet('rename') },
    {
      icon: RefreshCw,
      title: t('classes:code.replace'),
      onPress: () => openSheet('replaceCode'),
    },
  ];
  const leaveItem: MenuItem = {
    icon: LogOut,
    title: t('leave.action'),
    isDestructive: true,
    onPress: () => openSheet('leave'),
  };

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('options')}
        onPress={() => openSheet('menu')}
      />
      <MenuSheet
        {...getSheetProps('menu')}
        title={name}
        items={org.isAdmin ? [...adminItems, leaveItem] : [leaveItem]}
      />
      <FormSheet<Schemas['RenameOrgRequest']>
        {...getSheetProps('rename')}
        title={t('rename')}
        submitLabel={t('common:save')}
        initialValues={{ name }}
        onSubmit={values =>
          submitForm(renameOrg.mutateAsync(values).then(closeSheet))
        }
      >
        {() => <OrgNameField type={org.type} />}
      </FormSheet>
      <ConfirmRequestSheet
        {...getSheetProps('replaceCode')}
        icon={RefreshCw}
        title={t('classes:code.replaceTitle', { code: org.inviteCode })}
        message={t('replaceCodeMessage')}
        confirmLabel={t('classes:code.replace')}
        onConfirm={replaceCode.mutateAsync}
      />
      <ConfirmRequestSheet
        {...getSheetProps('leave')}
        icon={LogOut}
        title={t('leave.title', { name })}
        message={describeLeaving(org)}
        confirmLabel={t('leave.action')}
        isDestructive
        onConfirm={handleLeave}
      />
    </>
  );
}
