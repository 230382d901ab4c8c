export function createPushFakes() {
  return {};
}
