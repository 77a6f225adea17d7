import {chromium} from '@playwright/test';
import {mkdirSync} from 'node:fs';
import path from 'node:path';
import {findChromium} from '../../../scripts/findChromium';
import {writeAudioFixtures} from './writeAudioFixtures';
import {writeSamples} from './writeSamples';
import {writeVideoFixtures} from './writeVideoFixtures';

const SAMPLE_DIRECTORY = path.join(__dirname, '../media');
const FIXTURE_DIRECTORY = path.join(__dirname, '../../../test/fixtures/media');

async function generateMedia(): Promise<void> {
  mkdirSync(SAMPLE_DIRECTORY, {recursive: true});
  mkdirSync(FIXTURE_DIRECTORY, {recursive: true});
  const browser = await chromium.launch({executablePath: findChromium()});
  try {
    const page = await browser.newPage();
    writeAudioFixtures(FIXTURE_DIRECTORY);
    await writeVideoFixtures(page, FIXTURE_DIRECTORY);
    await writeSamples(page, SAMPLE_DIRECTORY);
  } finally {
    await browser.close();
  }
}

generateMedia();
