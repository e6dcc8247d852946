import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { ClassFormSheet } from '../../../components/ClassFormSheet';
import { ConfirmRequestSheet } from '../../../components/ConfirmRequestSheet';
import { IconButton } from '../../../components/IconButton';
import { MenuSheet, type MenuItem } from '../../../components/MenuSheet';
import {
  useArchiveClass,
  useReplaceJoinCode,
  type Class,
} from '../../../hooks/queries/useClasses';
import { useSheets } from '../../../hooks/useSheets';

type SheetName = 'menu' | 'details' | 'replaceCode' | 'archive';

export function ClassMenu({ schoolClass }: { schoolClass: Class }) {
  const { t } = useTranslation('classes');
  const { id, name, joinCode, archived } = schoolClass;
  const replaceCode = useReplaceJoinCode(id);
  const archiveClass = useArchiveClass(id);
  const { openSheet, getSheetProps } = useSheets<SheetName>();

  const detailsItem: MenuItem = {
    icon: Pencil,
    title: t('editDetails'),
    onPress: () => openSheet('details'),
  };
  const activeClassItems: MenuItem[] = [
    {
      icon: RefreshCw,
      title: t('code.replace'),
      onPress: () => openSheet('replaceCode'),
    },
    {
      icon: Archive,
      title: t('archive.action'),
      onPress: () => openSheet('archive'),
    },
  ];

  return (
    <>
      <IconButton
        icon={Pencil}
        label={t('editClass')}
        onPress={() => openSheet('menu')}
      />
      <MenuSheet
        {...getSheetProps('menu')}
        title={name}
        items={archived ? [detailsItem] : [detailsItem, ...activeClassItems]}
      />
      <ClassFormSheet {...getSheetProps('details')} schoolClass={schoolClass} />
      <ConfirmRequestSheet
        {...getSheetProps('replaceCode')}
        icon={RefreshCw}
        title={t('code.replaceTitle', { code: joinCode })}
        message={t('code.replaceMessage')}
        confirmLabel={t('code.replace')}
        onConfirm={replaceCode.mutateAsync}
      />
      <ConfirmRequestSheet
        {...getSheetProps('archive')}
        icon={Archive}
        title={t('archive.title', { name })}
        message={t('archive.message')}
        confirmLabel={t('archive.action')}
        onConfirm={archiveClass.mutateAsync}
      />
    </>
  );
}
