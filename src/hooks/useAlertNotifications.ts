export function useAlertNotifications(): void {}
