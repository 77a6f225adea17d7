import {createSampleId} from './createSampleId';

function createMediaPath(index: number, extension: string): string {
  return `media/${createSampleId('media', index)}.${extension}`;
}

/** Paths in app storage. */
export const MEDIA_PATHS = {
  twoStepVideo: createMediaPath(0, 'mp4'),
  twoStepCover: createMediaPath(1, 'jpg'),
  houseJackVideo: createMediaPath(2, 'mp4'),
  houseJackCover: createMediaPath(3, 'jpg'),
  runningManVideo: createMediaPath(4, 'mp4'),
  runningManCover: createMediaPath(5, 'jpg'),
  bodyRollVideo: createMediaPath(6, 'mp4'),
  bodyRollCover: createMediaPath(7, 'jpg'),
  salsaBasicVideo: createMediaPath(8, 'mp4'),
  salsaBasicCover: createMediaPath(9, 'jpg'),
  jazzSquareVideo: createMediaPath(10, 'mp4'),
  jazzSquareCover: createMediaPath(11, 'jpg'),
  classRecapVideo: createMediaPath(12, 'mp4'),
  classRecapCover: createMediaPath(13, 'jpg'),
  grapevineCover: createMediaPath(14, 'jpg'),
  charlestonCover: createMediaPath(15, 'jpg'),
  song: createMediaPath(16, 'm4a'),
};
