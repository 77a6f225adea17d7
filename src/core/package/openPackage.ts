import noop from 'lodash/noop';
import {
  MANIFEST_NAME,
  MAX_PACKAGE_BYTES,
  type Manifest,
  type PackageContent,
} from '../../domain/package/format';
import {assertMediaListed, readLayout} from '../../domain/package/layout';
import {
  assertWithinLimit,
  PackageError,
} from '../../domain/package/packageError';
import {parseManifest} from '../../domain/package/parseManifest';
import {listCovers} from '../../domain/package/references';
import type {Services} from '../../services';
import {assertFreeSpace, STAGING_DIRECTORY} from '../media';
import {
  assertNotAborted,
  copyWithProgress,
  type CopySource,
} from '../media/copyWithProgress';
import type {AppThunk} from '../store';
import {unpackFiles, type PackageArchive} from './unpackFiles';

/** The largest package, plus a margin for the zip's own headers. */
const MAX_ARCHIVE_BYTES = MAX_PACKAGE_BYTES + 8 * 1024 ** 2;

export interface OpenedPackage {
  /** In staging. Holds the zip and everything unpacked from it. */
  directory: string;
  archive: PackageArchive;
  manifest: Manifest;
  /** The manifest's content, with each `coverPath` pointing to an unpacked file. */
  preview: PackageContent;
}

async function copyArchive(
  {archive, files}: Services,
  source: CopySource,
  path: string,
): Promise<PackageArchive> {
  const sizeBytes = source.sizeBytes ?? 0;
  assertWithinLimit('sizeBytes', sizeBytes, MAX_ARCHIVE_BYTES);
  await assertFreeSpace(files, sizeBytes);
  await copyWithProgress(files, source, path);
  const entries = await archive.listEntries(path).catch(cause => {
    throw new PackageError('invalid', String(cause));
  });
  return {path, ...readLayout(entries)};
}

function createPreview(
  {type, items}: Manifest,
  coverPaths: ReadonlyMap<string | undefined, string>,
): PackageContent {
  const attachCover = <Item extends {coverPath?: string}>(
    item: Item,
  ): Item => ({
    ...item,
    coverPath: coverPaths.get(item.coverPath),
  });
  const moves = items.moves.map(attachCover);
  const sets = items.sets.map(attachCover);
  return {type, items: {...items, moves, sets}};
}

/** Deletes the staged files. Never rejects, since a launch also empties staging. */
export function closePackage({
  directory,
}: Pick<OpenedPackage, 'directory'>): AppThunk<Promise<void>> {
  return (_dispatch, _getState, {services}) =>
    services.files.deletePath(directory).catch(noop);
}

/**
 * Copies a package to staging and validates it, without changing the library.
 * Leaves nothing behind when it rejects. Otherwise, call `closePackage` later.
 */
export function openPackage(
  source: CopySource,
): AppThunk<Promise<OpenedPackage>> {
  return async (dispatch, _getState, {services}) => {
    const directory = `${STAGING_DIRECTORY}/${services.createId()}`;
    try {
      const archivePath = `${directory}/package.zip`;
      const archive = await copyArchive(services, source, archivePath);
      const unpackEntries = (names: string[]): Promise<Map<string, string>> =>
        unpackFiles(services, archive, names, `${directory}/preview`);

      const [manifestPath] = (await unpackEntries([MANIFEST_NAME])).values();
      // A phone rejects bytes that are not UTF-8, which makes the manifest invalid.
      const manifest = parseManifest(
        await services.files.readFile(manifestPath, 'utf8').catch(() => ''),
      );
      assertMediaListed(manifest.items, archive);
      const coverPaths = await unpackEntries(listCovers(manifest.items));
      assertNotAborted(source.signal);
      const preview = createPreview(manifest, coverPaths);
      return {directory, archive, manifest, preview};
    } catch (error) {
      await dispatch(closePackage({directory}));
      throw error;
    }
  };
}
