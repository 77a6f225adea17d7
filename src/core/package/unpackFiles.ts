import sumBy from 'lodash/sumBy';
import type {PackageLayout} from '../../domain/package/layout';
import {assertValid, PackageError} from '../../domain/package/packageError';
import type {Services} from '../../services';
import type {ProgressOptions} from '../../services/archive';
import {assertFreeSpace, StorageFullError} from '../media';
import {assertNotAborted} from '../media/copyWithProgress';
import {classifyWriteError} from '../persistence/storageFull';

export interface PackageArchive extends PackageLayout {
  path: string;
}

/** Unpacks only `names`, if they fit, and resolves to their paths by name. */
export async function unpackFiles(
  {archive, files}: Services,
  {path, pathPrefix, sizesByName}: PackageArchive,
  names: readonly string[],
  directory: string,
  options: ProgressOptions = {},
): Promise<Map<string, string>> {
  await assertFreeSpace(
    files,
    sumBy(names, name => sizesByName.get(name) ?? 0),
  );
  try {
    const entryPaths = names.map(name => pathPrefix + name);
    await archive.extractEntries(path, entryPaths, directory, options);
  } catch (cause) {
    assertNotAborted(options.signal);
    const error = await classifyWriteError(files, cause);
    throw error instanceof StorageFullError
      ? error
      : new PackageError('invalid', error.message);
  }

  const pathsByName = new Map(
    names.map(name => [name, `${directory}/${pathPrefix}${name}`]),
  );
  // The limits were checked against declared sizes, which may be false.
  for (const [name, unpackedPath] of pathsByName) {
    const sizeBytes = await files.getSizeBytes(unpackedPath);
    assertValid(
      sizeBytes === sizesByName.get(name),
      `${name} has ${sizeBytes} bytes, expected ${sizesByName.get(name)}`,
    );
  }
  return pathsByName;
}
