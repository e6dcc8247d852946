export interface TrendPoint {
  id: string;
  title: string;
  startedAt: string;
  percent: number;
}

const COMPARED_POINT_COUNT = 3;

function getMean(points: TrendPoint[]): number {
  return points.reduce((sum, point) => sum + point.percent, 0) / points.length;
}

/** Drops the sessions that have no percentage, such as polls. */
export function toTrendPoints<Session extends Omit<TrendPoint, 'percent'>>(
  sessions: Session[],
  getPercent: (session: Session) => number | null,
): TrendPoint[] {
  return sessions.flatMap(session => {
    const { id, title, startedAt } = session;
    const percent = getPercent(session);
    return percent === null ? [] : { id, title, startedAt, percent };
  });
}

/** `changePct` is the mean of the last 3 points minus that of the first 3, and needs 6 points. */
export function summarizeTrend(points: TrendPoint[]) {
  const hasChange = points.length >= 2 * COMPARED_POINT_COUNT;
  return {
    meanPct: points.length > 0 ? getMean(points) : null,
    changePct: hasChange
      ? getMean(points.slice(-COMPARED_POINT_COUNT)) -
        getMean(points.slice(0, COMPARED_POINT_COUNT))
      : null,
  };
}

/** For each point, the mean of the points within `radius` indexes of it. */
export function getMovingAverages(
  points: TrendPoint[],
  radius: number,
): number[] {
  return points.map((_, index) =>
    getMean(points.slice(Math.max(0, index - radius), index + radius + 1)),
  );
}
