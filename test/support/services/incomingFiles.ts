export function createFakeIncomingFiles() {
  const launchUris = [];
  let currentListener;
  return {
    subscribeToFiles(listener) {
      currentListener = listener;
      launchUris.splice(0).forEach(uri => Promise.resolve(uri).then(listener));
      return () => {
        currentListener = undefined;
      };
    },
    releaseFile: jest.fn(async () => {}),
    /** Call before the app renders, for a cold start. */
    setLaunchFile(uri) {
      launchUris.push(uri);
    },
    /** As on a phone, the event is lost when there is no listener. */
    openFile(uri) {
      currentListener?.(uri);
    },
  };
}
