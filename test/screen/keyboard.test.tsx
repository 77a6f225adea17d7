import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {DeviceEventEmitter, Platform} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-aware-scroll-view';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {ScreenFrame} from '../../src/components';
import {HEADER_HEIGHT} from '../../src/components/ScreenHeader';
import {ServicesContext} from '../../src/services/ServicesContext';
import {i18n} from '../../src/utils/i18n';
import {createTestServices} from '../support/services';

const INSETS = {top: 59, bottom: 34, left: 0, right: 0};

function renderFrame(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  render(
    <I18nextProvider i18n={i18n}>
      <ServicesContext value={createTestServices()}>
        <SafeAreaInsetsContext value={INSETS}>
          <ScreenFrame title="Form" />
        </SafeAreaInsetsContext>
      </ServicesContext>
    </I18nextProvider>,
  );
}

test('on Android the content ends at the top of the keyboard', async () => {
  renderFrame('android');

  await act(async () => {
    fireEvent(screen.root, 'layout', {
      persist() {},
      nativeEvent: {layout: {y: 0, height: 800}},
    });
    DeviceEventEmitter.emit('keyboardDidShow', {
      endCoordinates: {screenY: 500},
    });
  });

  expect(screen.root).toHaveStyle({paddingBottom: 300 - INSETS.bottom});
});

test('on iOS the scroll to a focused field compensates for the header', () => {
  renderFrame('ios');

  const {extraHeight} = screen.UNSAFE_getByType(KeyboardAwareScrollView).props;

  expect(extraHeight).toBeGreaterThan(INSETS.top + HEADER_HEIGHT);
});
