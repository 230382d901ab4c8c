export function createAccountFakes() {
  return {};
}
