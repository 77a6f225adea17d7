import type {BrowserContextOptions, LaunchOptions} from '@playwright/test';
import {findChromium} from '../../../scripts/findChromium';
import {getMediaFixturePath} from './fixturePaths';

// The omnibox popups start two extra renderers for every test. The switch
// replaces Playwright's own list, so its background services are repeated here.
const DISABLED_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'AimEnabled',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export const LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: findChromium(),
  args: [
    '--autoplay-policy=no-user-gesture-required',
    `--disable-features=${DISABLED_FEATURES.join(',')}`,
    '--disable-gpu',
    '--disable-quic',
    // Nothing may leave the machine; tests fulfil remote URLs with page.route.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost',
    '--no-proxy-server',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${getMediaFixturePath('camera.mjpeg')}`,
  ],
};

export const CONTEXT_OPTIONS = {
  viewport: {width: 390, height: 844},
  locale: 'en-GB',
  permissions: ['camera', 'microphone', 'clipboard-read', 'clipboard-write'],
} satisfies BrowserContextOptions;
