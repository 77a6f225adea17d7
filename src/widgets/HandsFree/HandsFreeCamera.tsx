import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {HandCameraProps} from '../../services/handTracking';
import {useServices} from '../../services/ServicesContext';
import type {HandsFreeProps} from './useHandsFree';

/** The front camera's preview, which also reads the gesture zone in gesture mode. */
export function HandsFreeCamera({
  handsFree: {gesture},
  style,
  ...previewProps
}: HandsFreeProps & Omit<HandCameraProps, 'tracking'>): ReactElement {
  const {HandCamera} = useServices().handTracking;
  return (
    <View
      testID="hands-free-camera"
      style={style}
      onLayout={event => gesture.setViewSize(event.nativeEvent.layout)}>
      <HandCamera
        {...previewProps}
        tracking={gesture.tracking}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
