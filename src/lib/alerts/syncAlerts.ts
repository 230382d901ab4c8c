export async function syncAlerts(): Promise<void> {}
