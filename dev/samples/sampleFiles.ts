import mapValues from 'lodash/mapValues';
import {MEDIA_PATHS} from './records/mediaPaths';

// On the web, Metro resolves an image to an object and other assets to a URL.
const ASSETS: Record<string, string | {uri: string}> = {
  [MEDIA_PATHS.twoStepVideo]: require('./media/two-step.mp4'),
  [MEDIA_PATHS.twoStepCover]: require('./media/two-step.jpg'),
  [MEDIA_PATHS.houseJackVideo]: require('./media/house-jack.mp4'),
  [MEDIA_PATHS.houseJackCover]: require('./media/house-jack.jpg'),
  [MEDIA_PATHS.runningManVideo]: require('./media/running-man.mp4'),
  [MEDIA_PATHS.runningManCover]: require('./media/running-man.jpg'),
  [MEDIA_PATHS.bodyRollVideo]: require('./media/body-roll.mp4'),
  [MEDIA_PATHS.bodyRollCover]: require('./media/body-roll.jpg'),
  [MEDIA_PATHS.salsaBasicVideo]: require('./media/salsa-basic.mp4'),
  [MEDIA_PATHS.salsaBasicCover]: require('./media/salsa-basic.jpg'),
  [MEDIA_PATHS.jazzSquareVideo]: require('./media/jazz-square.mp4'),
  [MEDIA_PATHS.jazzSquareCover]: require('./media/jazz-square.jpg'),
  [MEDIA_PATHS.classRecapVideo]: require('./media/class-recap.mp4'),
  [MEDIA_PATHS.classRecapCover]: require('./media/class-recap.jpg'),
  [MEDIA_PATHS.grapevineCover]: require('./media/grapevine.jpg'),
  [MEDIA_PATHS.charlestonCover]: require('./media/charleston.jpg'),
  [MEDIA_PATHS.song]: require('./media/song.m4a'),
};

/** The URL to copy to each path in app storage. */
export const SAMPLE_FILE_URLS = mapValues(ASSETS, asset =>
  typeof asset === 'string' ? asset : asset.uri,
);
