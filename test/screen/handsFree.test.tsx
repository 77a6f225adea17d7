import {useIsFocused} from '@react-navigation/native';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import useAppState from 'react-native-appstate-hook';
import {Provider} from 'react-redux';
import {openLibrary} from '../../src/core/persistence/openLibrary';
import {ServicesContext} from '../../src/services/ServicesContext';
import {i18n} from '../../src/utils/i18n';
import {
  GestureZone,
  HandsFreeCamera,
  HandsFreeChooser,
  useHandsFree,
  VoiceIndicator,
} from '../../src/widgets/HandsFree';
import {NO_HAND, OPEN_PALM} from '../support/handReadings';
import {createTestServices} from '../support/services';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: jest.fn(),
}));
jest.mock('react-native-appstate-hook');

const onCommand = jest.fn();
let services;
let store;

function HandsFreeHost() {
  const handsFree = useHandsFree(onCommand);
  return (
    <>
      <HandsFreeCamera handsFree={handsFree} isActive />
      <GestureZone handsFree={handsFree} />
      <VoiceIndicator handsFree={handsFree} />
      <HandsFreeChooser handsFree={handsFree} isCameraOn />
    </>
  );
}

function Providers({children}) {
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
      </Provider>
    </ServicesContext>
  );
}

const chooseMode = name =>
  act(async () => fireEvent.press(screen.getByRole('radio', {name})));

async function renderInMode(name) {
  render(<HandsFreeHost />, {wrapper: Providers});
  fireEvent(screen.getByTestId('hands-free-camera'), 'layout', {
    nativeEvent: {layout: {width: 300, height: 400}},
  });
  await chooseMode(name);
}

function setAppState(appState) {
  useAppState.mockReturnValue({appState});
  screen.rerender(<HandsFreeHost />);
}

function endSessions(reason, sessionCount = 1) {
  for (let index = 0; index < sessionCount; index++) {
    act(() => {
      services.voice.endSession(reason);
      jest.advanceTimersByTime(8000);
    });
  }
}

function emitReadings(reading, readingCount) {
  for (let index = 0; index < readingCount; index++) {
    act(() => {
      services.camera.props.tracking.onReading(reading, 3 / 4);
      jest.advanceTimersByTime(100);
    });
  }
}

function expectModeOff(reason) {
  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(store.getState().settings.handsFree).toBe('off');
}

function expectMicrophoneReleased() {
  expect(services.voice.listener).toBeNull();
  expect(services.audio.sessionModes).toEqual([]);
}

beforeEach(async () => {
  services = createTestServices();
  ({store} = await openLibrary(services));
  onCommand.mockClear();
  useIsFocused.mockReturnValue(true);
  useAppState.mockReturnValue({appState: 'active'});
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

describe('voice', () => {
  test('reports and displays a command once', async () => {
    await renderInMode('Voice');

    act(() => services.voice.emitSpeech('a bit slower'));

    expect(onCommand.mock.calls).toEqual([['slower']]);
    expect(screen.getByText('“Slower”')).toBeOnTheScreen();
  });

  test('holds the audio session between recognizer sessions', async () => {
    await renderInMode('Voice');

    services.voice.endSession('finished');

    expect(services.audio.sessionModes).toEqual(['record']);
  });

  test.each([
    ['finished', 20],
    ['transientError', 5],
  ])('restarts after ending as %s %d times', async (reason, sessionCount) => {
    await renderInMode('Voice');

    endSessions(reason, sessionCount);
    act(() => services.voice.emitSpeech('play'));

    expect(onCommand.mock.calls).toEqual([['play']]);
  });

  test('turns off after six consecutive failures', async () => {
    await renderInMode('Voice');

    endSessions('transientError', 6);

    expectModeOff(/stopped listening/);
  });

  test('releases the microphone in the background', async () => {
    await renderInMode('Voice');

    setAppState('background');

    expectMicrophoneReleased();
  });

  test('listens again in the foreground', async () => {
    await renderInMode('Voice');

    setAppState('background');
    setAppState('active');
    act(() => services.voice.emitSpeech('play'));

    expect(onCommand.mock.calls).toEqual([['play']]);
  });

  test('releases the microphone under another screen', async () => {
    await renderInMode('Voice');

    useIsFocused.mockReturnValue(false);
    screen.rerender(<HandsFreeHost />);

    expectMicrophoneReleased();
  });

  test('cancels a pending restart when turned off', async () => {
    await renderInMode('Voice');

    services.voice.endSession('finished');
    await chooseMode('Off');
    act(() => jest.advanceTimersByTime(8000));

    expectMicrophoneReleased();
  });

  test('turns off and links to Settings when the microphone is denied', async () => {
    services.permissions.statuses.microphone = 'denied';

    await renderInMode('Voice');
    fireEvent.press(screen.getByRole('button', {name: 'Open Settings'}));

    expectModeOff(/can't use the microphone/);
    expect(services.permissions.openSettings).toHaveBeenCalled();
  });

  test('turns off when speech recognition is denied', async () => {
    services.voice.isSpeechAllowed = false;

    await renderInMode('Voice');

    expectModeOff(/speech recognition isn't allowed/);
  });

  test('turns off without an installed language', async () => {
    services.voice.support = {problem: 'languageMissing'};

    await renderInMode('Voice');

    expectModeOff(/English speech isn't installed/);
  });

  test('turns off when the recognizer refuses to run on the device', async () => {
    await renderInMode('Voice');

    endSessions('recognizerMissing');

    expectModeOff(/without sending it away/);
  });
});

describe('gesture', () => {
  test('marks the zone once frames are read', async () => {
    await renderInMode('Gesture');

    emitReadings(NO_HAND, 1);

    expect(screen.getByRole('img', {name: /open palm here/})).toBeOnTheScreen();
  });

  test('toggles once for a held palm', async () => {
    await renderInMode('Gesture');

    emitReadings(OPEN_PALM, 40);

    expect(onCommand.mock.calls).toEqual([['toggle']]);
  });

  test('stops tracking when turned off', async () => {
    await renderInMode('Gesture');

    await chooseMode('Off');

    expect(services.camera.props.tracking).toBeNull();
  });

  test('turns off when the device cannot run the model', async () => {
    await renderInMode('Gesture');

    act(() => services.camera.props.tracking.onUnavailable());

    expectModeOff(/couldn't run hand tracking/);
  });
});
