const ENTRY_SOURCE = '/index.ts';
const TOOLING_DIRECTORIES = ['/dev/', '/test/', '/bench/', '/scripts/'];

/**
 * Throws if a bundle contains tooling. `sources` comes from its source map,
 * where Expo writes each path from the project root with a leading slash.
 */
export function assertNoToolingSources(sources: string[]): void {
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(
      `Unexpected source map path format: sources lacks ${ENTRY_SOURCE}.`,
    );
  }
  const toolingSources = sources.filter(source =>
    TOOLING_DIRECTORIES.some(directory => source.startsWith(directory)),
  );
  if (toolingSources.length > 0) {
    throw new Error(
      `The release bundle contains tooling: ${toolingSources.join(', ')}`,
    );
  }
}
