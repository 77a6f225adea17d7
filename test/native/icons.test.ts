import {readFileSync} from 'node:fs';

import {
  buildIconSvg,
  buildLaunchMarkSvg,
  buildVectorDrawable,
} from '../../scripts/icons/mark';
import {readText, resolvePath} from './support/projectFiles';

const ASSET_CATALOG = 'ios/Eightbook/Images.xcassets';
const PNG_COLOR_TYPE_RGB = 2;

it('has a 1024-pixel iOS icon without an alpha channel', () => {
  const png = readFileSync(
    resolvePath(ASSET_CATALOG, 'AppIcon.appiconset/AppIcon.png'),
  );
  const header = {
    width: png.readUInt32BE(16),
    height: png.readUInt32BE(20),
    colorType: png.readUInt8(25),
  };
  expect(header).toEqual({
    width: 1024,
    height: 1024,
    colorType: PNG_COLOR_TYPE_RGB,
  });
});

it.each([
  ['src/assets/icon.svg', buildIconSvg],
  [`${ASSET_CATALOG}/LaunchMark.imageset/LaunchMark.svg`, buildLaunchMarkSvg],
  ['android/app/src/main/res/drawable/ic_mark.xml', buildVectorDrawable],
])('keeps %s equal to the output of its generator', (file, buildContent) => {
  expect(readText(file)).toBe(buildContent());
});
