export async function refreshAll(): Promise<void> {}
