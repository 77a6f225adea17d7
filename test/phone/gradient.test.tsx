import {render, screen} from '@testing-library/react-native';
import {StyleSheet, Text} from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import {PhoneGradient} from '../../src/services/phone/gradient';

jest.mock('react-native-linear-gradient', () => 'LinearGradient');

test('the legacy view receives neither padding nor children', () => {
  render(
    <PhoneGradient colors={['white', 'black']} style={{padding: 12}}>
      <Text>Body roll</Text>
    </PhoneGradient>,
  );

  expect(screen.UNSAFE_getByType(LinearGradient).props).toEqual({
    colors: ['white', 'black'],
    style: StyleSheet.absoluteFill,
  });
});
