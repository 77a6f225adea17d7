import {cleanup, configure} from '@testing-library/react-native/pure';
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
// Metro bundles the source. In the CommonJS build, Babel cannot find the worklets.
jest.mock('react-native-draggable-flatlist', () =>
  jest.requireActual('react-native-draggable-flatlist/src'),
);
// It only draws `Toggle`'s state, and starts an animation on every render.
jest.mock('toggle-switch-react-native', () => 'ToggleSwitch');

setUpTests();
// The first render of a screen also transforms its modules, which takes seconds.
configure({asyncUtilTimeout: 30_000});
// The automatic cleanup first awaits a macrotask, in which timers render outside `act`.
afterEach(cleanup);
