export async function refreshAccount(): Promise<void> {}
