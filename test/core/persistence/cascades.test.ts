import {deleteMove, deleteRoutine} from '../../../src/core/actions';
import {saveMoveDraft} from '../../../src/core/slices/moveDrafts.slice';
import {saveMove} from '../../../src/core/slices/moves.slice';
import entries from '../../fixtures/storedLibrary/version1.entries.json';
import {state} from '../../fixtures/storedLibrary/version1.snapshot.json';
import {buildMove} from '../../support/records';
import {createDevice} from './device';

const [moveId] = Object.keys(state.moves);
const [setId] = Object.keys(state.sets);
const [routineId] = Object.keys(state.routines);
const [cvEntry] = Object.values(state.cvEntries);

async function loadStateAfter(...actions) {
  const device = createDevice();
  await device.keyValueStore.setMany(entries);
  await (await device.launchApp()).saveActions(...actions);
  return device.loadState();
}

describe('deleteMove', () => {
  test('removes its set items and clips', async () => {
    const {sets, routines} = await loadStateAfter(deleteMove(moveId));

    expect(sets[setId].items).toEqual([]);
    expect(routines[routineId].clips).toEqual([]);
  });

  test('removes its draft', async () => {
    const {moveDrafts} = await loadStateAfter(
      saveMoveDraft(buildMove({id: moveId})),
      deleteMove(moveId),
    );

    expect(moveDrafts).toEqual(state.moveDrafts);
  });

  test('keeps the set items and clips of other moves', async () => {
    const unusedMove = buildMove();

    expect(
      await loadStateAfter(saveMove(unusedMove), deleteMove(unusedMove.id)),
    ).toMatchObject({sets: state.sets, routines: state.routines});
  });
});

describe('deleteRoutine', () => {
  test('removes its Workbook and versions', async () => {
    const {workbooks, workbookVersions} = await loadStateAfter(
      deleteRoutine(routineId),
    );

    expect(workbooks).toEqual({});
    expect(workbookVersions).toEqual({});
  });

  test('unlinks CV entries', async () => {
    const {cvEntries} = await loadStateAfter(deleteRoutine(routineId));

    expect(cvEntries[cvEntry.id]).toEqual({...cvEntry, routineId: undefined});
  });

  test('keeps its moves', async () => {
    const {moves} = await loadStateAfter(deleteRoutine(routineId));

    expect(moves).toEqual(state.moves);
  });
});
