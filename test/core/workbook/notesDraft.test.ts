import {deleteMove, deleteRoutine} from '../../../src/core/actions';
import {saveMove} from '../../../src/core/slices/moves.slice';
import {saveRoutine} from '../../../src/core/slices/routines.slice';
import {saveWorkbook} from '../../../src/core/slices/workbooks.slice';
import {deleteWorkbookVersion} from '../../../src/core/slices/workbookVersions.slice';
import {
  NotesDraft,
  VERSION_INTERVAL_MS,
} from '../../../src/core/workbook/NotesDraft';
import {selectVersions} from '../../../src/core/workbook/versions';
import {
  formatChipHtml,
  formatPictureHtml,
} from '../../../src/domain/workbook/notes/markup';
import {buildMove, buildRoutine} from '../../support/records';
import {createDevice} from '../persistence/device';

const routine = buildRoutine();

async function openDraft(html) {
  const {files, launchApp} = createDevice();
  const {store, saveActions} = await launchApp();
  await saveActions(
    saveRoutine(routine),
    saveWorkbook({id: routine.id, html, updatedAt: ''}),
  );
  jest.useFakeTimers({doNotFake: ['setImmediate', 'nextTick']});
  const draft = new NotesDraft(store, routine.id);
  draft.setDocument(html, 0);
  let revision = 0;
  return {
    draft,
    files,
    store,
    saveActions,
    getStoredHtml: () => store.getState().workbooks[routine.id]?.html,
    listVersionHtml: () =>
      selectVersions(store.getState(), routine.id).map(version => version.html),
    /** Makes one edit per text, 100 ms apart. */
    editTo(...texts) {
      for (const text of texts) {
        revision += 1;
        draft.applySplice(
          {from: 0, to: draft.getHtml().length, html: `<p>${text}</p>`},
          revision,
        );
        jest.advanceTimersByTime(100);
      }
    },
  };
}

afterEach(() => jest.useRealTimers());

describe('saving', () => {
  test('continuous typing is saved within a second', async () => {
    const {editTo, getStoredHtml} = await openDraft('');
    editTo(...'123456789');
    expect(getStoredHtml()).toMatch(/<p>\d<\/p>/);
  });

  test('closing saves the last edit', async () => {
    const {draft, editTo, getStoredHtml} = await openDraft('');
    editTo('hit');
    draft.close();
    expect(getStoredHtml()).toBe('<p>hit</p>');
  });

  test('a page that has not loaded cannot change the notes', async () => {
    const {store, getStoredHtml} = await openDraft('<p>hit</p>');
    const draft = new NotesDraft(store, routine.id);
    draft.applySplice({from: 0, to: 10, html: ''}, 1);
    draft.close();
    expect(getStoredHtml()).toBe('<p>hit</p>');
  });

  test('an edit after a lost message is refused', async () => {
    const {draft} = await openDraft('<p>hit</p>');
    expect(draft.applySplice({from: 0, to: 10, html: ''}, 2)).toBe(false);
  });

  test('a deleted routine gets no notes', async () => {
    const {draft, store, editTo, getStoredHtml} = await openDraft('');
    editTo('hit');
    store.dispatch(deleteRoutine(routine.id));
    draft.close();
    expect(getStoredHtml()).toBeUndefined();
  });
});

describe('versions', () => {
  test('the first edit keeps the notes as they were opened', async () => {
    const {editTo, listVersionHtml} = await openDraft('<p>hit</p>');
    editTo('hi', 'h');
    expect(listVersionHtml()).toEqual(['<p>hit</p>']);
  });

  test('text typed and then erased key by key is kept once', async () => {
    const {editTo, listVersionHtml} = await openDraft('');
    const text = 'spot the front';
    const prefixes = [...text].map((_, index) => text.slice(0, index));
    editTo(...prefixes, text, ...[...prefixes].reverse());
    expect(listVersionHtml()).toEqual([`<p>${text}</p>`]);
  });

  test('text that is typed over is kept', async () => {
    const {editTo, listVersionHtml} = await openDraft('');
    editTo('spot the front', 'x');
    expect(listVersionHtml()).toEqual(['<p>spot the front</p>']);
  });

  test('a typing correction makes no version', async () => {
    const {editTo, listVersionHtml} = await openDraft('');
    editTo('spto', 'spt', 'sp', 'spo', 'spot');
    expect(listVersionHtml()).toEqual([]);
  });

  test('long writing makes periodic versions', async () => {
    const {editTo, listVersionHtml} = await openDraft('');
    editTo('a');
    jest.advanceTimersByTime(VERSION_INTERVAL_MS);
    editTo('ab');
    expect(listVersionHtml()).toEqual(['<p>a</p>']);
  });
});

test('a removed picture keeps its file exactly until the editor closes', async () => {
  const {draft, files, store, editTo, saveActions} = await openDraft(
    formatPictureHtml('a.jpg'),
  );
  await files.writeFile('media/a.jpg', 'jpeg', 'utf8');
  editTo('');
  draft.flush();
  await saveActions(
    ...Object.keys(store.getState().workbookVersions).map(id =>
      deleteWorkbookVersion(id),
    ),
  );
  expect(await files.listFiles('media')).toHaveLength(1);

  draft.close();
  await saveActions();
  expect(await files.listFiles('media')).toEqual([]);
});

test('a move that is renamed and then deleted leaves its last name', async () => {
  const move = buildMove();
  const {saveActions, getStoredHtml} = await openDraft(
    formatChipHtml({type: 'move', id: move.id, label: move.name}),
  );
  await saveActions(saveMove({...move, name: 'Jack'}), deleteMove(move.id));
  expect(getStoredHtml()).toContain('>Jack<');
});
