import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {RADIUS} from '../../utils/sizes';
import {MoveCover, type MoveCoverProps} from './MoveCover';

/** A cover at the size of a list row's leading picture. */
export function MoveThumbnail({
  move,
}: Pick<MoveCoverProps, 'move'>): ReactElement {
  return <MoveCover move={move} style={styles.thumbnail} />;
}

const styles = StyleSheet.create({
  thumbnail: {width: 52, height: 52, borderRadius: RADIUS.md},
});
