import {readFileSync} from 'node:fs';
import {useEffect, useEffectEvent, useImperativeHandle} from 'react';
import {getMediaFixturePath} from '../../e2e/support/fixturePaths';

/** Each recording writes a 4 s fixture. `props` holds the last rendered props. */
export function createFakeCamera(files) {
  let resolveEndReason;

  function FakeCamera(props) {
    camera.props = props;
    const reportReady = useEffectEvent(position =>
      props.onReady?.({hasTorch: position === 'back'}),
    );
    useEffect(() => {
      if (props.isActive) {
        reportReady(props.position);
      }
    }, [props.isActive, props.position]);
    useImperativeHandle(props.ref, () => camera.recorder);
    return null;
  }

  const camera = {
    CameraPreview: FakeCamera,
    RecordingCamera: FakeCamera,
    props: undefined,
    endRecording: reason => resolveEndReason(reason),
    recorder: {
      startRecording: jest.fn(async ({path}) => {
        files.writeBytes(path, readFileSync(getMediaFixturePath('clip.m4v')));
        return {
          endReason: new Promise(resolve => {
            resolveEndReason = resolve;
          }),
          stopRecording: () => camera.endRecording('stopped'),
        };
      }),
    },
  };
  return camera;
}
