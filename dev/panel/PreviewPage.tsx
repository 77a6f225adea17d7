import {useState, type ReactElement} from 'react';
import {requestReset} from '../firstLaunch';
import {INSTALL_NAME} from '../install';
import {ConditionCheckbox, ConditionSelect} from './ConditionControls';
import {HandsFreeControls} from './HandsFreeControls';
import {IncomingFileControls} from './IncomingFileControls';
import './panel.css';

/** The app in a phone-sized frame, beside the controls of the simulated phone. */
export function PreviewPage(): ReactElement {
  const [isLandscape, setIsLandscape] = useState(false);
  const isFresh = INSTALL_NAME === 'fresh';
  return (
    <main className="preview">
      <iframe
        title="Eightbook"
        src={isFresh ? '/?app&fresh' : '/?app'}
        allow="camera; microphone; clipboard-read; autoplay; screen-wake-lock"
        className={isLandscape ? 'phone landscape' : 'phone'}
      />
      <aside className="panel">
        <h1>Eightbook preview</h1>
        <h2>Phone</h2>
        <button onClick={() => setIsLandscape(!isLandscape)}>Rotate</button>
        <ConditionCheckbox name="isOffline" label="Offline" />
        <ConditionCheckbox name="isDiskFull" label="Disk full" />
        <ConditionCheckbox
          name="areWritesFailing"
          label="Library writes fail"
        />
        <ConditionCheckbox name="isInBackground" label="App in background" />
        <IncomingFileControls />
        <ConditionCheckbox
          name="isDisplayConnected"
          label="TV in a second window"
        />
        <h2>Permissions</h2>
        <ConditionCheckbox name="isCameraDenied" label="Deny camera" />
        <ConditionCheckbox name="isMicrophoneDenied" label="Deny microphone" />
        <ConditionCheckbox name="isSpeechDenied" label="Deny speech" />
        <ConditionCheckbox name="isHealthDenied" label="Deny health" />
        <ConditionCheckbox name="isWatchUnsynced" label="Watch not synced" />
        <HandsFreeControls />
        <h2>Store</h2>
        <ConditionSelect
          name="plan"
          label="Plan"
          options={{none: 'Free', monthly: 'Monthly', annual: 'Annual'}}
        />
        <ConditionSelect
          name="purchaseOutcome"
          label="Purchases"
          options={{
            accepted: 'Accepted',
            cancelled: 'Cancelled',
            pending: 'Pending',
            refused: 'Refused',
          }}
        />
        <h2>Install</h2>
        <a href={isFresh ? '/' : '/?fresh'}>
          {isFresh ? 'Open the sample library' : 'Open a clean install'}
        </a>
        <button onClick={requestReset}>Reset this install</button>
      </aside>
    </main>
  );
}
