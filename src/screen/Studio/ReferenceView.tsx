import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {MediaPlayer} from '../../widgets/Player';
import type {ControlsProps} from './usePracticeControls';
import type {Reference} from './useReference';

export function ReferenceView({
  reference,
  controls: {playback},
}: ControlsProps & {reference: Reference}): ReactElement {
  if (reference.type === 'move') {
    return <MediaPlayer playback={playback} style={styles.fill} />;
  }
  return <MediaPlayer playback={playback} />;
}

const styles = StyleSheet.create({fill: {flex: 1}});
