export function createFakeDatabase() {
  return {};
}
