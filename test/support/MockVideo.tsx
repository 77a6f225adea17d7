import {useEffect, useImperativeHandle, useRef} from 'react';
import {View} from 'react-native';

/**
 * Replaces react-native-video. It loads at once, with an unknown duration, and
 * stays at its last seek. Tests send other events with `fireEvent`.
 */
export function MockVideo({ref, ...props}) {
  const positionSeconds = useRef(0);
  const onLoad = useRef(props.onLoad);

  useImperativeHandle(ref, () => ({
    seek: seconds => {
      positionSeconds.current = seconds;
    },
    pause: () => {},
    resume: () => {},
    getCurrentPosition: async () => positionSeconds.current,
  }));

  useEffect(() => {
    onLoad.current?.({
      currentTime: 0,
      duration: 0,
      naturalSize: {width: 180, height: 320, orientation: 'portrait'},
    });
  }, []);

  return <View testID="video" {...props} />;
}
