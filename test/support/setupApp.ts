import {configure} from '@testing-library/react-native';
import {setUpTests} from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: require('./MockModal').MockModal,
}));
jest.mock('react-native-video', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-video/lib/types'),
  default: require('./MockVideo').MockVideo,
}));
jest.mock('react-native-audio-api', () =>
  require('react-native-audio-api/mock'),
);
// It only draws `Toggle`'s state, and starts an animation on every render.
jest.mock('toggle-switch-react-native', () => 'ToggleSwitch');

setUpTests();
// The first render of a screen also transforms its modules, which takes seconds.
configure({asyncUtilTimeout: 30_000});
