import {renderHook} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {useIsLargeTextLayout} from '../../src/hooks/useIsLargeTextLayout';

test.each([
  {width: 320, fontScale: 1, expected: false},
  {width: 320, fontScale: 2, expected: true},
  {width: 390, fontScale: 2, expected: true},
  {width: 820, fontScale: 2, expected: false},
])(
  'the large-text layout is $expected at width $width and font scale $fontScale',
  ({width, fontScale, expected}) => {
    Dimensions.set({window: {width, height: 800, scale: 2, fontScale}});

    expect(renderHook(useIsLargeTextLayout).result.current).toBe(expected);
  },
);
