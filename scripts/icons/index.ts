import {writeFile} from 'node:fs/promises';

import {chromium} from '@playwright/test';

import {findChromium} from '../findChromium';
import {
  buildIconSvg,
  buildLaunchMarkSvg,
  buildVectorDrawable,
  ICON_SIZE_PX,
} from './mark';

const IOS_ASSET_CATALOG = 'ios/Eightbook/Images.xcassets';

async function renderIconPng(outputPath: string): Promise<void> {
  const browser = await chromium.launch({executablePath: findChromium()});
  try {
    const page = await browser.newPage({
      viewport: {width: ICON_SIZE_PX, height: ICON_SIZE_PX},
    });
    await page.goto(`data:image/svg+xml,${encodeURIComponent(buildIconSvg())}`);
    await page.screenshot({path: outputPath});
  } finally {
    await browser.close();
  }
}

async function writeIcons(): Promise<void> {
  await writeFile('src/assets/icon.svg', buildIconSvg());
  await writeFile(
    'android/app/src/main/res/drawable/ic_mark.xml',
    buildVectorDrawable(),
  );
  await writeFile(
    `${IOS_ASSET_CATALOG}/LaunchMark.imageset/LaunchMark.svg`,
    buildLaunchMarkSvg(),
  );
  await renderIconPng(`${IOS_ASSET_CATALOG}/AppIcon.appiconset/AppIcon.png`);
}

writeIcons();
