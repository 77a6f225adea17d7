import {check, request} from 'react-native-permissions';
import {phonePermissions} from '../../src/services/phone/permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

test.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('checkPermission maps "%s" to "%s"', async (result, expected) => {
  check.mockResolvedValue(result);

  expect(await phonePermissions.checkPermission('camera')).toBe(expected);
});

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'denied'],
])('requestPermission maps "%s" to "%s"', async (result, expected) => {
  request.mockResolvedValue(result);

  expect(await phonePermissions.requestPermission('microphone')).toBe(expected);
});
