export function createFakeFileGateway() {
  return {};
}
