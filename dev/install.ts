/** `/?fresh` is a second install, with its own storage and no samples. */
export const INSTALL_NAME = new URLSearchParams(window.location.search).has(
  'fresh',
)
  ? 'fresh'
  : 'sample';

export function getInstallKey(name: string): string {
  return `eightbook/${INSTALL_NAME}/${name}`;
}
