export const PLOT_HEIGHT = 116;
/** Room for the largest marker at the plot's edges. */
export const PLOT_PADDING = 9;

/** Points are evenly spaced, so two sessions on one day stay apart. A lone point is centred. */
export function getPointX(index: number, pointCount: number, width: number) {
  const fraction = pointCount > 1 ? index / (pointCount - 1) : 0.5;
  return PLOT_PADDING + fraction * (width - 2 * PLOT_PADDING);
}

export function getPointY(percent: number) {
  return PLOT_PADDING + (1 - percent / 100) * (PLOT_HEIGHT - 2 * PLOT_PADDING);
}

export function findNearestIndex(x: number, pointCount: number, width: number) {
  const fraction = (x - PLOT_PADDING) / (width - 2 * PLOT_PADDING);
  return Math.round(Math.min(1, Math.max(0, fraction)) * (pointCount - 1));
}
