import {fireEvent, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {phoneExternalDisplay} from '../../src/services/phone/externalDisplay';

jest.mock('../../modules/external-display', () => ({
  ExternalDisplayView: 'ExternalDisplayView',
}));

const {Presentation} = phoneExternalDisplay;
const DISPLAY_SIZE = {width: 1920, height: 1080};

const queryContent = () =>
  screen.queryByTestId('external-display', {includeHiddenElements: true});

function connectDisplay() {
  fireEvent(screen.root, 'displayConnect', {
    nativeEvent: {...DISPLAY_SIZE, target: 42},
  });
}

beforeEach(() => {
  render(<Presentation renderContent={() => <Text>1</Text>} />);
});

test('nothing renders without a display', () => {
  expect(queryContent()).toBeNull();
});

test("the content is laid out at the display's size", () => {
  connectDisplay();

  expect(queryContent()).toHaveStyle(DISPLAY_SIZE);
});

test('disconnecting unmounts the content', () => {
  connectDisplay();

  fireEvent(screen.root, 'displayDisconnect');

  expect(queryContent()).toBeNull();
});
