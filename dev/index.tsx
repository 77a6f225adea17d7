import '@expo/metro-runtime';
import {registerRootComponent} from 'expo';
import {App} from '../App';
import {simulateAppLifecycle} from './appLifecycle';
import {exposeAutomation} from './automation';
import {prepareInstall} from './firstLaunch';
import {revealLinkErrorCauses} from './linkErrorCauses';
import {loadFonts} from './loadFonts';
import {PreviewPage} from './panel/PreviewPage';

const MIN_PANEL_WINDOW_WIDTH = 1100;

async function startPreview(): Promise<void> {
  await loadFonts();
  const isAppOnly = new URLSearchParams(window.location.search).has('app');
  if (!isAppOnly && window.innerWidth >= MIN_PANEL_WINDOW_WIDTH) {
    registerRootComponent(PreviewPage);
    return;
  }
  const services = await prepareInstall();
  simulateAppLifecycle();
  revealLinkErrorCauses();
  exposeAutomation(services);
  registerRootComponent(() => <App services={services} />);
}

startPreview();
