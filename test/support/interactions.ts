import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';

/** Does not await the handler, which may be waiting for a later step. */
async function pressElement(element) {
  await act(async () => {
    fireEvent.press(element);
  });
}

export async function pressByRole(role: string, name: string | RegExp) {
  await pressElement(await screen.findByRole(role, {name}));
}

export function pressButton(name: string | RegExp) {
  return pressByRole('button', name);
}

export async function pressText(text: string | RegExp) {
  await pressElement(await screen.findByText(text));
}

export async function pressLabel(label: string | RegExp) {
  await pressElement(await screen.findByLabelText(label));
}

export async function typeText(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function emitAppState(appState: string) {
  const registrations = [...AppState.addEventListener.mock.calls];
  await act(async () =>
    registrations.forEach(([, listener]) => listener(appState)),
  );
}

/** Requires Jest's fake timers. */
export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
