const UNITS = ['KB', 'MB', 'GB'];
const UNIT_RATIO = 1024;

/** "340 KB" or "12.5 MB" */
export function formatFileSize(byteCount: number): string {
  let size = Math.ceil(byteCount / UNIT_RATIO);
  let unitIndex = 0;
  while (size >= UNIT_RATIO && unitIndex < UNITS.length - 1) {
    size /= UNIT_RATIO;
    unitIndex += 1;
  }
  return `${Number(size.toFixed(1))} ${UNITS[unitIndex]}`;
}
