import clamp from 'lodash/clamp';
import {useEffect, useRef, useState, type RefObject} from 'react';
import type {ScrollView, ScrollViewProps} from 'react-native';
import {getLaneTop} from './layout';

type RevealProps = ScrollViewProps & {ref: RefObject<ScrollView | null>};

/** Props for the lanes' scroll view, which then scrolls `lane` into view. */
export function useRevealLane(lane: number): RevealProps {
  const ref = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (height > 0) {
      const minOffset = getLaneTop(lane + 1) - height;
      ref.current?.scrollTo({
        y: clamp(offsetRef.current, minOffset, getLaneTop(lane)),
        animated: false,
      });
    }
  }, [height, lane]);

  return {
    ref,
    scrollEventThrottle: 16,
    onLayout: ({nativeEvent}) => setHeight(nativeEvent.layout.height),
    onScroll: ({nativeEvent}) => {
      offsetRef.current = nativeEvent.contentOffset.y;
    },
  };
}
