import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';
import {MAX_MEDIA_BYTES} from '../limits';
import {
  MANIFEST_NAME,
  MAX_ENTRY_COUNT,
  MAX_MANIFEST_BYTES,
  MAX_PACKAGE_BYTES,
  MAX_PICTURE_BYTES,
  type PackageItems,
} from './format';
import {assertValid, assertWithinLimit, PackageError} from './packageError';
import {listMedia, listPictures} from './references';

/** Absolute, on a drive, or through a parent directory. */
const OUTSIDE_PATH = /^\/|^[a-z]:\/|(^|\/)\.\.(\/|$)/i;

export interface PackageLayout {
  /** The manifest's directory with its slash. Empty unless it was zipped again. */
  pathPrefix: string;
  /** Declared sizes, by path from the manifest's directory. */
  sizesByName: ReadonlyMap<string, number>;
}

/** Checks a zip's listing against the limits, and locates the manifest. */
export function readLayout(
  entries: readonly {path: string; sizeBytes: number}[],
): PackageLayout {
  assertWithinLimit('entry count', entries.length, MAX_ENTRY_COUNT);
  assertWithinLimit('size', sumBy(entries, 'sizeBytes'), MAX_PACKAGE_BYTES);
  for (const {path} of entries) {
    assertValid(!OUTSIDE_PATH.test(path), `${path} is outside the package`);
  }
  assertValid(
    uniqBy(entries, ({path}) => path.toLowerCase()).length === entries.length,
    'entry paths must be unique',
  );

  const manifests = entries.filter(({path}) =>
    `/${path}`.endsWith(`/${MANIFEST_NAME}`),
  );
  if (manifests.length > 1) {
    throw new PackageError('ambiguous', `found ${manifests.length} manifests`);
  }
  const [manifest] = manifests;
  assertValid(manifest, `${MANIFEST_NAME} is missing`);
  assertWithinLimit('manifest size', manifest.sizeBytes, MAX_MANIFEST_BYTES);

  const pathPrefix = manifest.path.slice(0, -MANIFEST_NAME.length);
  const sizesByName = new Map(
    entries
      .filter(({path}) => path.startsWith(pathPrefix))
      .map(({path, sizeBytes}) => [path.slice(pathPrefix.length), sizeBytes]),
  );
  return {pathPrefix, sizesByName};
}

export function assertMediaListed(
  items: PackageItems,
  {sizesByName}: PackageLayout,
): void {
  const pictureNames = new Set(listPictures(items));
  for (const name of listMedia(items)) {
    const sizeBytes = sizesByName.get(name);
    if (!sizeBytes) {
      throw new PackageError('missingMedia', `${name} is missing or empty`);
    }
    const limit = pictureNames.has(name) ? MAX_PICTURE_BYTES : MAX_MEDIA_BYTES;
    assertWithinLimit(`size of ${name}`, sizeBytes, limit);
  }
}
