import {useWindowDimensions} from 'react-native';

const MIN_SCALED_WIDTH = 220;

/** True when the font scale leaves a row no width for a decorative image. */
export function useIsLargeTextLayout(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
