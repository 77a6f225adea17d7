export function createFakePermissions() {
  const statuses = {camera: 'granted', microphone: 'granted'};
  return {
    statuses,
    checkPermission: async name => statuses[name],
    requestPermission: async name => statuses[name],
    openSettings: jest.fn(async () => {}),
  };
}
