import {readFileSync} from 'node:fs';
import path from 'node:path';
import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import {getMediaFixturePath} from '../e2e/support/fixturePaths';
import {SHARED_FILES} from './sharedRoutine';

export const VERSION_1_PATH = path.join(
  __dirname,
  '../fixtures/packages/version1.eightbook',
);

export const readVersion1Package = () => readFileSync(VERSION_1_PATH);
export const readMediaFixture = name => readFileSync(getMediaFixturePath(name));

export function writeSharedFiles(files) {
  for (const [filePath, fixtureName] of Object.entries(SHARED_FILES)) {
    files.writeBytes(filePath, readMediaFixture(fixtureName));
  }
}

export function unpackPackage(bytes) {
  const {'manifest.json': manifestBytes, ...media} = unzipSync(bytes);
  return {manifest: JSON.parse(strFromU8(manifestBytes)), media};
}

/** The version 1 package, after `mutate` has changed its manifest or media. */
export function editPackage(mutate) {
  const {manifest, media} = unpackPackage(readVersion1Package());
  mutate({manifest, media, ...manifest.items});
  const manifestBytes = strToU8(JSON.stringify(manifest));
  return zipSync({'manifest.json': manifestBytes, ...media}, {level: 0});
}
