export function createFakeWidgetPublisher() {
  return { publish: jest.fn(async () => undefined), requestPin: jest.fn(async () => true) };
}
