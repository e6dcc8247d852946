import { sizes } from '../../../../theme';

export const TILE_GAP = 6;
/** Tile text grows up to this scale; the tiles grow with it. */
export const MAX_TILE_FONT_SCALE = 1.5;

const MIN_TILE_WIDTH = 60;
const LARGE_TILE_WIDTH = 84;
const MAX_TILE_WIDTH = 120;
/** The height of a tile's two lines of text with their padding. */
const TILE_CONTENT_HEIGHT = 39;
const PREFERRED_TILE_HEIGHT = 54;
const MAX_TILE_HEIGHT = 68;

interface GridSpace {
  width: number;
  height: number;
  studentCount: number;
  fontScale: number;
}

/** The largest tiles with which the class fits without scrolling, or else the smallest. */
export function getGridLayout(space: GridSpace) {
  const scale = Math.min(Math.max(space.fontScale, 1), MAX_TILE_FONT_SCALE);
  const countColumns = (tileWidth: number) =>
    (space.width + TILE_GAP) / (tileWidth * scale + TILE_GAP);
  const getFittingHeight = (columnCount: number) =>
    space.height / Math.ceil(space.studentCount / columnCount) - TILE_GAP;

  const maxColumnCount = Math.max(1, Math.floor(countColumns(MIN_TILE_WIDTH)));
  let columnCount = Math.min(
    maxColumnCount,
    Math.ceil(countColumns(MAX_TILE_WIDTH)),
  );
  while (
    columnCount < maxColumnCount &&
    getFittingHeight(columnCount) < PREFERRED_TILE_HEIGHT * scale
  ) {
    columnCount += 1;
  }
  const tileHeight = Math.max(
    sizes.touchTarget,
    TILE_CONTENT_HEIGHT * scale,
    Math.min(MAX_TILE_HEIGHT * scale, getFittingHeight(columnCount)),
  );
  const isLarge =
    tileHeight >= PREFERRED_TILE_HEIGHT * scale &&
    columnCount <= countColumns(LARGE_TILE_WIDTH);
  return { columnCount, tileHeight: Math.floor(tileHeight), isLarge };
}
