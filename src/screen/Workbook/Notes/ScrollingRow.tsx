import {
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, type NativeScrollEvent} from 'react-native';
import {IconButton} from '../../../components';

const END_TOLERANCE = 4;

/** A horizontal scroller, with a button that shows there is more and pages to it. */
export function ScrollingRow({children}: PropsWithChildren): ReactElement {
  const {t} = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
  const [width, setWidth] = useState(0);
  const [isAtEnd, setIsAtEnd] = useState(false);

  function handleScroll({contentOffset, contentSize}: NativeScrollEvent): void {
    offsetRef.current = contentOffset.x;
    setIsAtEnd(contentOffset.x + width >= contentSize.width - END_TOLERANCE);
  }

  function scrollToNextPage(): void {
    scrollViewRef.current?.scrollTo({
      x: isAtEnd ? 0 : offsetRef.current + width,
    });
  }

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        onScroll={event => handleScroll(event.nativeEvent)}>
        {children}
      </ScrollView>
      <IconButton
        icon={isAtEnd ? 'chevron-double-left' : 'chevron-right'}
        label={t('workbook.toolbar.more')}
        onPress={scrollToNextPage}
      />
    </>
  );
}
