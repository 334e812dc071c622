export function reportingActivity(report: () => void): Record<string, () => void> {
  return { onPointerDown: report, onKeyDownCapture: report, onWheel: report };
}
