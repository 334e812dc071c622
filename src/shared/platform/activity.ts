/** Props that make a view report every use of what it holds, without taking part. */
export function reportingActivity(report: () => void): Record<string, () => void> {
  return { onTouchStart: report };
}
