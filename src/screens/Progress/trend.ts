import type { Schemas } from '../../api/types';

/** Returns undefined when there are no points. */
export function summarizeTrend(points: Schemas['TrendPoint'][]) {
  const latest = points.at(-1);
  if (!latest) {
    return undefined;
  }
  const ratios = points.map(({ score, maxScore }) => score / maxScore);
  const latestRatio = latest.score / latest.maxScore;
  const previousRatio = ratios.at(-2);
  return {
    latest,
    ratios,
    latestRatio,
    meanRatio: ratios.reduce((sum, ratio) => sum + ratio) / ratios.length,
    /** The difference between the last two percentages, as they are displayed. */
    percentChange:
      previousRatio === undefined
        ? null
        : Math.round(latestRatio * 100) - Math.round(previousRatio * 100),
  };
}
