import {launchPhoneApp, loadPhoneEntry} from './launchPhoneApp';

/** Each platform needs its own test file, because modules read it on import. */
export function describePhoneEntry(platform) {
  const consoleCalls = [];
  const sendRequest = jest.fn();
  let entry;

  beforeAll(() => {
    for (const method of ['debug', 'error', 'info', 'log', 'warn']) {
      jest
        .spyOn(console, method)
        .mockImplementation(message => consoleCalls.push(message));
    }
    for (const name of ['fetch', 'WebSocket', 'XMLHttpRequest']) {
      Object.defineProperty(global, name, {value: sendRequest});
    }
    entry = loadPhoneEntry(platform);
  });

  test('the entry registers the component that the native project starts', () => {
    expect(entry.name).toBe('main');
  });

  test('a clean install opens on the Library tab', async () => {
    expect(await launchPhoneApp(entry)).toBeSelected();
  });

  test('launching sends no request', async () => {
    await launchPhoneApp(entry);

    expect(sendRequest).not.toHaveBeenCalled();
  });

  test('launching logs nothing', async () => {
    await launchPhoneApp(entry);

    expect(consoleCalls).toEqual([]);
  });
}
