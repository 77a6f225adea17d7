import type {FileEntry, FileService} from '../../services/files';

export const MEDIA_DIRECTORY = 'media';
/** Camera output. Never swept, so an interrupted take can be offered back. */
export const RECORDINGS_DIRECTORY = 'recordings';
/** Incomplete files. Emptied after each successful load. */
export const STAGING_DIRECTORY = 'staging';

const MEDIA_PATH = /^(media|recordings)\/\w[\w.-]*$/;
const VIDEO_EXTENSION =
  /\.(mp4|m4v|mov|qt|webm|mkv|3gp|3g2|avi|mpe?g|m2ts|m?ts)$/i;

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Lowercase and without the dot. Undefined when `fileName` has none. */
export function getFileExtension(fileName: string): string | undefined {
  return /\.([a-z0-9]{1,5})$/i.exec(fileName)?.[1].toLowerCase();
}

/** Whether `path` is a file directly inside `media/` or `recordings/`. */
export function isMediaPath(path: string): boolean {
  return MEDIA_PATH.test(path);
}

export function isVideoPath(path: string): boolean {
  return VIDEO_EXTENSION.test(path);
}

export function getMediaPath(fileName: string): string {
  return `${MEDIA_DIRECTORY}/${fileName}`;
}

/** The cached waveform, which is deleted with `mediaPath`. */
export function getWaveformPath(mediaPath: string): string {
  return `waveforms/${getFileName(mediaPath)}.json`;
}

export async function listMediaFiles(files: FileService): Promise<FileEntry[]> {
  const listings = await Promise.all([
    files.listFiles(MEDIA_DIRECTORY),
    files.listFiles(RECORDINGS_DIRECTORY),
  ]);
  return listings.flat();
}
