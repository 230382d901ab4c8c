export function startBackgroundRefresh(): void {}
