import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useLayout } from '../../../hooks/useLayout';
import type { Schemas } from '../../../services/api';
import { spacing } from '../../../theme';

const COLUMN_WIDTH = 58;
const MIN_NAME_WIDTH = 80;
export const MAX_FONT_SCALE = 1.4;

/** The standards that fit beside the names. Paging instead of scrolling keeps both headers in view. */
export function useColumnPage(allStandards: Schemas['Mastery'][]) {
  const { width, fontScale } = useWindowDimensions();
  const { gutter } = useLayout();
  const [requestedIndex, setRequestedIndex] = useState(0);
  const scale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  const columnWidth = COLUMN_WIDTH * scale;
  const freeWidth = width - 2 * (gutter + spacing.lg) - MIN_NAME_WIDTH * scale;
  const pageSize = Math.max(1, Math.floor(freeWidth / columnWidth));
  // The last page overlaps the one before it, so that the columns never change width.
  const lastIndex = Math.max(0, allStandards.length - pageSize);
  const startIndex = Math.min(requestedIndex, lastIndex);
  return {
    standards: allStandards.slice(startIndex, startIndex + pageSize),
    columnWidth,
    startIndex,
    totalCount: allStandards.length,
    hasPrevious: startIndex > 0,
    hasNext: startIndex < lastIndex,
    showPrevious: () => setRequestedIndex(Math.max(0, startIndex - pageSize)),
    showNext: () => setRequestedIndex(startIndex + pageSize),
  };
}

export type ColumnPage = ReturnType<typeof useColumnPage>;
