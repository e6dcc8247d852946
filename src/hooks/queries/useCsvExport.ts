import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { AnalyticsQuery } from '../../utils/analyticsFilter';
import { useApi, useServices } from '../contexts';

const BYTE_ORDER_MARK = '\uFEFF';

interface CsvExport {
  url:
    | '/sessions/{id}/results.csv'
    | '/classes/{id}/gradebook.csv'
    | '/classes/{id}/mastery.csv';
  id: string;
  filterQuery?: AnalyticsQuery;
  /** Without the extension. */
  fileName: string;
}

/** Downloads a CSV file and opens the share sheet with it. */
export function useCsvExport() {
  const { i18n } = useTranslation();
  const api = useApi();
  const { shareSheet } = useServices();

  async function exportCsv({ url, id, filterQuery, fileName }: CsvExport) {
    const text = await api.get(url, {
      path: { id },
      query: {
        ...filterQuery,
        language: i18n.resolvedLanguage === 'es' ? 'es' : 'en',
        timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      },
    });
    await shareSheet.shareFile({
      fileName: `${fileName}.csv`,
      mimeType: 'text/csv',
      // Text decoding can drop the mark, without which Excel garbles accented names.
      content: BYTE_ORDER_MARK + text.replace(/^\uFEFF/, ''),
    });
  }

  return useMutation({ mutationFn: exportCsv });
}
