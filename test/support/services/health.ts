export function createFakeHealth() {
  const health = {
    status: 'granted',
    samples: {heartRate: [], energy: []},
    checkAccess: jest.fn(async () => health.status),
    requestAccess: jest.fn(async () => health.status),
    readSamples: jest.fn(async () => health.samples),
    openSettings: jest.fn(async () => {}),
  };
  return health;
}
