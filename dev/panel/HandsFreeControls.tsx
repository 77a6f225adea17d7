import type {ReactElement} from 'react';
import {SPEECH_CHANNEL_NAME} from '../speechChannel';
import {ConditionCheckbox, ConditionSelect} from './ConditionControls';

const INPUT_STYLE = {width: 130};
const speechChannel = new BroadcastChannel(SPEECH_CHANNEL_NAME);

export function HandsFreeControls(): ReactElement {
  return (
    <>
      <h2>Hands-free</h2>
      <form
        action={formData => speechChannel.postMessage(formData.get('speech'))}>
        <label>
          Say
          <input
            type="text"
            name="speech"
            placeholder="play, then Enter"
            style={INPUT_STYLE}
          />
        </label>
      </form>
      <ConditionCheckbox
        name="isRecognizerMissing"
        label="No on-device speech"
      />
      <ConditionSelect
        name="hand"
        label="Hand"
        options={{
          camera: 'From the camera',
          none: 'No hand',
          openPalm: 'Open palm',
          fist: 'Fist',
        }}
      />
    </>
  );
}
