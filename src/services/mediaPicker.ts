/** `name` and `sizeBytes` come from the file's provider, and may be wrong. */
export interface PickedFile {
  uri: string;
  name: string;
  sizeBytes: number | null;
}

/** `uri` is null for a selected video that the picker could not export. */
export interface PickedVideo extends Omit<PickedFile, 'uri'> {
  uri: string | null;
}

export type VideoLocation = 'photos' | 'files';
export type DocumentKind = 'audio' | 'package';

/** A cancelled picker resolves to null or to an empty list. A failed one rejects. */
export interface MediaPickerService {
  /** Only Photos can enforce a `maxCount` above 1. It may be `Infinity`. */
  pickVideos(location: VideoLocation, maxCount: number): Promise<PickedVideo[]>;
  /** Resolves to a JPEG whose longer edge is at most `maxEdgePx`. */
  pickPhoto(maxEdgePx: number): Promise<PickedFile | null>;
  pickDocument(kind: DocumentKind): Promise<PickedFile | null>;
  /** Deletes the picker's temporary copy, never the original. Never rejects. */
  releaseFile(uri: string): Promise<void>;
}
