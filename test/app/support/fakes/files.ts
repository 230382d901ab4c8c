export function createFileFakes() {
  return {};
}
