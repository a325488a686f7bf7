export function createFakeLocationProvider(result = { status: 'denied' }) {
  return { requestPosition: jest.fn(async () => result) };
}
