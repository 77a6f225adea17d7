import {postToHost, subscribeToHost} from './bridge';
import {connectEditor} from './connectEditor';
import {createEditor} from './createEditor';

const HANDSHAKE_RETRY_MS = 1000;

subscribeToHost('setAppearance', ({cssVariables}) => {
  for (const [name, value] of Object.entries(cssVariables)) {
    document.documentElement.style.setProperty(`--${name}`, value);
  }
});

// Dropping a file or a link would navigate to it.
window.addEventListener('dragover', event => event.preventDefault());
window.addEventListener('drop', event => event.preventDefault());

// The editor exists only after `load`, so a blank page has nothing to report.
const handshakeTimer = setInterval(
  () => postToHost({type: 'ready'}),
  HANDSHAKE_RETRY_MS,
);
const unsubscribeFromLoad = subscribeToHost('load', ({options}) => {
  clearInterval(handshakeTimer);
  unsubscribeFromLoad();
  const page = document.getElementById('page') as HTMLElement;
  connectEditor(createEditor(page, options));
});
postToHost({type: 'ready'});
