import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useIsScreenVisible} from '../../hooks/useIsScreenVisible';
import {FIXED_COLORS} from '../../utils/themes';
import {CueFlash} from '../../widgets/CueFlash';
import {GestureZone, HandsFreeCamera} from '../../widgets/HandsFree';
import {ReferenceView} from './ReferenceView';
import type {PracticeProps} from './usePractice';

/** Layouts differ only in style, so that switching remounts neither the player nor the camera. */
export function StudioPicture({practice}: PracticeProps): ReactElement {
  const {reference, controls, handsFree} = practice;
  const {camera, layout, ghostPercent} = practice.picture;
  const isVisible = useIsScreenVisible();
  const {width, height} = useWindowDimensions();
  const cameraPaneStyle = [
    layout === 'ghost' && height > width ? styles.uprightPane : styles.pane,
    layout === 'split' && styles.rightHalf,
    styles.untouchable,
  ];

  return (
    <View style={styles.picture}>
      {camera.status === 'on' && (
        <HandsFreeCamera
          handsFree={handsFree}
          isActive={isVisible}
          onError={camera.reportFailure}
          style={cameraPaneStyle}
        />
      )}
      <View
        testID="reference-pane"
        collapsable={false}
        style={[
          styles.pane,
          layout === 'split' && styles.leftHalf,
          layout === 'ghost' ? {opacity: ghostPercent / 100} : styles.opaque,
        ]}>
        <ReferenceView practice={practice} />
      </View>
      {layout !== 'referenceOnly' && (
        <View style={cameraPaneStyle}>
          <GestureZone handsFree={handsFree} />
        </View>
      )}
      {reference.type === 'routine' && (
        <CueFlash
          clock={controls.playback.clock}
          cues={reference.routine.cues}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {flex: 1},
  pane: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    right: 0,
    overflow: 'hidden',
  },
  // A wider pane would crop the head and feet from an upright camera frame.
  uprightPane: {
    height: '100%',
    maxWidth: '100%',
    aspectRatio: 3 / 4,
    alignSelf: 'center',
    position: 'absolute',
    overflow: 'hidden',
  },
  leftHalf: {right: '50%', marginRight: 1},
  rightHalf: {left: '50%', marginLeft: 1},
  opaque: {backgroundColor: FIXED_COLORS.video},
  untouchable: {pointerEvents: 'none'},
});
