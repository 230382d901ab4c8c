export function useForegroundRefresh(): void {}
