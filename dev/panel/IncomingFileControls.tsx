import {useRef, type ChangeEvent, type ReactElement} from 'react';
import {sendIncomingFile} from '../services/incomingFiles';

function sendChosenFile({target}: ChangeEvent<HTMLInputElement>): void {
  Array.from(target.files ?? []).forEach(sendIncomingFile);
  // Otherwise choosing the same file again fires no event.
  target.value = '';
}

export function IncomingFileControls(): ReactElement {
  const inputRef = useRef<HTMLInputElement>(null);
  return (
    <>
      <button onClick={() => inputRef.current?.click()}>
        Open a file from another app
      </button>
      <input ref={inputRef} type="file" hidden onChange={sendChosenFile} />
    </>
  );
}
