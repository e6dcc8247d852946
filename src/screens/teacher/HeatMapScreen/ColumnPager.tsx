import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { limits } from '../../../services/api';
import { MAX_FONT_SCALE, type ColumnPage } from './useColumnPage';

export function ColumnPager({ page }: { page: ColumnPage }) {
  const { t } = useTranslation('analytics');
  const isPaged = page.hasPrevious || page.hasNext;
  return (
    <Row gap="sm">
      {isPaged && (
        <IconButton
          icon={ChevronLeft}
          variant="primary"
          label={t('heatMap.previous')}
          isDisabled={!page.hasPrevious}
          onPress={page.showPrevious}
        />
      )}
      <Column isFlexible aria-live="polite">
        {isPaged && (
          <Text
            variant="bodyStrong"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {t('heatMap.page', {
              first: page.startIndex + 1,
              last: page.startIndex + page.standards.length,
              total: page.totalCount,
            })}
          </Text>
        )}
        <Text
          variant="caption"
          align="center"
          isSecondary
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {t('heatMap.legend', { minimum: limits.minMasteryQuestions })}
        </Text>
      </Column>
      {isPaged && (
        <IconButton
          icon={ChevronRight}
          variant="primary"
          label={t('heatMap.next')}
          isDisabled={!page.hasNext}
          onPress={page.showNext}
        />
      )}
    </Row>
  );
}
