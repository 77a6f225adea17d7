import {act, fireEvent, screen} from '@testing-library/react-native';
import {saveMove} from '../../src/core/slices/moves.slice';
import {saveSet} from '../../src/core/slices/sets.slice';
import {createSection} from '../../src/domain/count/section';
import {pressButton} from './interactions';
import {buildMove, buildSetOfMoves} from './records';
import {renderApp} from './renderApp';
import {createTestServices} from './services';

export function buildVideoMove(name, overrides = {}) {
  return buildMove({
    name,
    videoPath: `media/${name}.mp4`,
    durationMs: 16_000,
    sections: [createSection()],
    ...overrides,
  });
}

export async function openStudio(
  list,
  name,
  {actions, isPro = false, services = createTestServices()},
) {
  await renderApp({actions, plan: isPro ? 'annual' : 'none', services});
  fireEvent.press(screen.getByRole('tab', {name: 'Studio'}));
  fireEvent.press(await screen.findByRole('tab', {name: list}));
  await pressButton(new RegExp(name));
  await screen.findByRole('button', {name: 'End practice'});
  return services;
}

export function openStudioWithSet(moves, {startBpm, ...options} = {}) {
  const set = buildSetOfMoves(moves, {startBpm});
  return openStudio('Sets', set.name, {
    ...options,
    actions: [
      ...moves.map(move => saveMove(move)),
      saveSet(set),
      ...(options.actions ?? []),
    ],
  });
}

export function getClockVideo() {
  return screen.getByTestId('clock-video', {includeHiddenElements: true});
}

export function emitVideoEvent(eventName, event) {
  return act(async () => fireEvent(getClockVideo(), eventName, event));
}
