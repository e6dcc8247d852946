import Grid from 'lucide-react-native/icons/grid-3x3';
import Table from 'lucide-react-native/icons/table';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { AnalyticsFilterBar } from '../../../components/AnalyticsFilterBar';
import { ListRow } from '../../../components/ListRow';
import { ErrorNotice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useCsvExport } from '../../../hooks/queries/useCsvExport';
import { useAnalyticsFilter } from '../../../hooks/useAnalyticsFilter';
import { useTheme } from '../../../theme';

const EXPORTS = [
  { name: 'gradebook', url: '/classes/{id}/gradebook.csv', icon: Table },
  { name: 'mastery', url: '/classes/{id}/mastery.csv', icon: Grid },
] as const;

interface ExportSheetProps {
  isVisible: boolean;
  onClose: () => void;
  classId: string;
  className: string;
}

/** Stays open after an export, so that the teacher can export the other file too. */
export function ExportSheet({
  isVisible,
  onClose,
  classId,
  className,
}: ExportSheetProps) {
  const { t } = useTranslation('analytics');
  const { colors } = useTheme();
  const { filterQuery } = useAnalyticsFilter();
  const csvExport = useCsvExport();

  function closeSheet() {
    csvExport.reset();
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} onClose={closeSheet} title={t('export.title')}>
      <Text isSecondary>{t('export.message')}</Text>
      <AnalyticsFilterBar />
      <View>
        {EXPORTS.map(({ name, url, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`export.${name}.title`)}
            subtitle={t(`export.${name}.description`)}
            disabled={csvExport.isPending}
            trailing={
              csvExport.isPending && csvExport.variables.url === url ? (
                <ActivityIndicator aria-hidden color={colors.text} />
              ) : undefined
            }
            onPress={() =>
              csvExport.mutate({
                url,
                id: classId,
                filterQuery,
                fileName: `${className} - ${t(`export.${name}.title`)}`,
              })
            }
          />
        ))}
      </View>
      <ErrorNotice error={csvExport.error} />
    </Sheet>
  );
}
