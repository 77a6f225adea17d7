/**
 * A phone's player says whether a link is dead or is a web page. Chromium hides
 * the cause of a cross-origin failure, so this retries the load once with CORS.
 */
export function revealLinkErrorCauses(): void {
  window.addEventListener(
    'error',
    event => {
      const video = event.target;
      if (
        video instanceof HTMLVideoElement &&
        video.error?.message === '' &&
        video.crossOrigin === null
      ) {
        event.stopPropagation();
        video.crossOrigin = 'anonymous';
        video.load();
      }
    },
    {capture: true},
  );
}
