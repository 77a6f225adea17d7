export function createFakeExternalLinks() {
  const openedUrls: string[] = [];
  return {
    openedUrls,
    async openUrl(url: string) {
      openedUrls.push(url);
    },
  };
}
