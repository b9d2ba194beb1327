export function useVibrationCues(): void {}
