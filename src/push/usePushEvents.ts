export function usePushEvents(): void {}
