import {render, screen} from '@testing-library/react-native';
import {createElement} from 'react';
import {AppRegistry, NativeModules, Platform} from 'react-native';

// These libraries' own JavaScript runs, so whatever they do on import is tested.
const NATIVE_MODULES = {
  CreateThumbnail: {},
  HtmlToPdf: {},
  ReactNativeBlobUtil: {
    getConstants: () => ({}),
    fetchBlob() {},
    fetchBlobForm() {},
  },
  RNAsyncStorage: {
    getKeys: async () => [],
    getValues: async () => [],
    setValues: async () => [],
  },
  RNCClipboard: {},
  RNCWebViewModule: {},
  RNDeviceInfo: {},
  RNDocumentPicker: {},
  RNPermissions: {},
  RNShare: {getConstants: () => ({})},
  RNViewShot: {},
};
const ANDROID_MODULES = {HealthConnect: {}};

jest.mock('@dr.pogodin/react-native-fs', () => ({
  exists: async () => false,
  mkdir: async () => {},
}));
jest.mock('@kingstinct/react-native-healthkit', () => ({}));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeModule: () => ({addListener: () => ({remove() {}})}),
}));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({isConnected: false}),
  addNetworkStateListener: () => ({remove() {}}),
}));
jest.mock('react-native-nitro-modules', () => ({
  getHostComponent: name => name,
  NitroModules: {
    createHybridObject: () =>
      new Proxy({}, {get: () => () => new Promise(() => {})}),
  },
}));

function installNativeModules(modules) {
  for (const [name, methods] of Object.entries(modules)) {
    Object.defineProperty(NativeModules, name, {
      configurable: true,
      value: {addListener() {}, removeListeners() {}, ...methods},
    });
  }
}

/** Evaluates index.ts, and returns the name and component that it registers. */
export function loadPhoneEntry(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  jest
    .spyOn(Platform, 'select')
    .mockImplementation(
      options => options[platform] ?? options.native ?? options.default,
    );
  installNativeModules(NATIVE_MODULES);
  installNativeModules(platform === 'android' ? ANDROID_MODULES : {});
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  require('../../../index');

  const [name, getComponent] = registerComponent.mock.lastCall;
  return {name, component: getComponent()};
}

export function launchPhoneApp({component}) {
  render(createElement(component));
  return screen.findByRole('tab', {name: 'Library'});
}
