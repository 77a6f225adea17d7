import {readFileSync} from 'node:fs';
import path from 'node:path';

import {FONTS} from '../../src/utils/fonts';
import {
  listFiles,
  readPlist,
  readText,
  resolvePath,
} from './support/projectFiles';
import {listBuildPhaseFiles} from './support/xcodeProject';

const ICON_FONT_DIRECTORY =
  'node_modules/@react-native-vector-icons/material-design-icons/fonts';
const POPPINS_DIRECTORY = 'node_modules/@expo-google-fonts/poppins';

const iosFontPaths = listBuildPhaseFiles('Resources').filter(file =>
  file.endsWith('.ttf'),
);

/** A TrueType name table stores its strings as UTF-16BE. */
function hasPostScriptName(fontPath, name) {
  return readFileSync(fontPath).includes(Buffer.from(name, 'utf16le').swap16());
}

describe.each(Object.values(FONTS))('%s', fontFamily => {
  it('is the PostScript name of one font in the iOS app', () => {
    expect(
      iosFontPaths.filter(fontPath => hasPostScriptName(fontPath, fontFamily)),
    ).toHaveLength(1);
  });

  it('is copied from the matching font into the Android assets', () => {
    const [, fontFile] = readText('android/app/build.gradle').match(
      new RegExp(`"${fontFamily}" *: "(.+)"`),
    );
    const fontPath = resolvePath(POPPINS_DIRECTORY, fontFile);
    expect(hasPostScriptName(fontPath, fontFamily)).toBe(true);
  });
});

it('registers the text fonts and the icon font on iOS', () => {
  const fontPaths = [
    ...iosFontPaths,
    ...listFiles(ICON_FONT_DIRECTORY, /\.ttf$/),
  ];
  expect(readPlist('ios/Eightbook/Info.plist').UIAppFonts).toEqual(
    fontPaths.map(fontPath => path.basename(fontPath)),
  );
});
