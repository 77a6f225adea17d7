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
    /** Before the app renders, this is a cold start. */
    openFile(uri) {
      if (currentListener) {
        currentListener(uri);
      } else {
        launchUris.push(uri);
      }
    },
  };
}
