import {createElement, useEffect, useRef} from 'react';
import {Platform} from 'react-native';

/** Unlike the preset's mock, calls `onDismiss` after hiding, as iOS does. */
export function MockModal({visible = true, ...props}) {
  const wasVisibleRef = useRef(false);
  useEffect(() => {
    const isDismissed = wasVisibleRef.current && !visible;
    wasVisibleRef.current = visible;
    if (isDismissed && Platform.OS === 'ios') {
      props.onDismiss?.();
    }
  });
  return visible ? createElement('Modal', props) : null;
}
