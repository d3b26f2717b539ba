export function createNoOpReporting() {
  return { reportError: jest.fn() };
}
