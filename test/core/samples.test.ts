import sortBy from 'lodash/sortBy';
import {createSampleActions} from '../../dev/samples/records/createSampleActions';
import {MEDIA_PATHS} from '../../dev/samples/records/mediaPaths';
import {rootReducer} from '../../src/core/rootReducer';
import {countAt} from '../../src/domain/count/countAt';
import {listEights} from '../../src/domain/count/eights';
import {snapToCount} from '../../src/domain/count/snapToCount';

const UUID_PATTERN =
  /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/;
const NOW = new Date(2027, 2, 10, 12);

const state = createSampleActions(NOW).reduce(rootReducer, undefined);
const moves = Object.values(state.moves);
const sets = Object.values(state.sets);
const routines = Object.values(state.routines);
const practices = Object.values(state.practices);
const cvEntries = Object.values(state.cvEntries);
const setItems = sets.flatMap(set => set.items);
const clips = routines.flatMap(routine => routine.clips);
const [workbook] = Object.values(state.workbooks);

function listChips(type) {
  const pattern = new RegExp(`data-type="${type}" data-id="(.+?)">(.+?)<`, 'g');
  return [...workbook.html.matchAll(pattern)].map(([, id, label]) => ({
    id,
    label,
  }));
}

beforeEach(() => expect.hasAssertions());

describe('the sample library', () => {
  const ids = [
    ...moves,
    ...sets,
    ...setItems,
    ...routines,
    ...clips,
    ...practices,
    ...cvEntries,
    ...Object.values(state.trophies),
    ...routines.flatMap(routine => [...routine.cues, ...routine.countNotes]),
  ].map(record => record.id);

  it('uses UUIDs as ids', () => {
    expect(ids.filter(id => !UUID_PATTERN.test(id))).toEqual([]);
  });

  it('repeats no id', () => {
    expect(new Set(ids).size).toBe(ids.length);
  });

  it('references exactly the sample files', () => {
    const referencedPaths = [
      ...moves.flatMap(move => [move.videoPath, move.coverPath]),
      ...sets.map(set => set.coverPath),
      ...routines.map(routine => routine.musicPath),
    ].filter(Boolean);
    expect(new Set(referencedPaths)).toEqual(
      new Set(Object.values(MEDIA_PATHS)),
    );
  });

  it('resolves the move of each set item and clip', () => {
    for (const {moveId} of [...setItems, ...clips]) {
      expect(state.moves).toHaveProperty(moveId);
    }
  });

  it('resolves the routine of each linked CV entry', () => {
    for (const {routineId} of cvEntries.filter(entry => entry.routineId)) {
      expect(state.routines).toHaveProperty(routineId);
    }
  });
});

describe.each(routines)('the sample routine $name', routine => {
  it('has only whole eights', () => {
    const eights = listEights(routine.sections, routine.musicDurationMs);
    expect(eights.filter(eight => eight.beatCount !== 8)).toEqual([]);
  });

  it('has no overlapping clips on a track', () => {
    routine.trackNames.forEach((_, track) => {
      const trackClips = sortBy(
        routine.clips.filter(clip => clip.track === track),
        'startMs',
      );
      const boundariesMs = trackClips.flatMap(clip => [
        clip.startMs,
        clip.endMs,
      ]);
      expect(boundariesMs).toEqual(sortBy(boundariesMs));
    });
  });

  it('has every clip, cue and note on a count', () => {
    const timesMs = [
      ...routine.clips.flatMap(clip => [clip.startMs, clip.endMs]),
      ...[...routine.cues, ...routine.countNotes].map(item => item.atMs),
    ];
    expect(
      timesMs.map(timeMs => snapToCount(routine.sections, timeMs)),
    ).toEqual(timesMs);
  });
});

describe('the sample Workbook', () => {
  it('labels each count chip with the count of its note', () => {
    const {countNotes, sections} = state.routines[workbook.id];
    for (const {id, label} of listChips('count')) {
      const {atMs} = countNotes.find(note => note.id === id);
      const {eight, count} = countAt(sections, atMs);
      expect(label).toBe(`Eight ${eight} · ${count}`);
    }
  });

  it('labels each move chip with the name of its move', () => {
    for (const {id, label} of listChips('move')) {
      expect(label).toBe(state.moves[id].name);
    }
  });
});

describe('the sample practices', () => {
  it('carry the name of their reference', () => {
    const collections = {
      move: state.moves,
      set: state.sets,
      routine: state.routines,
    };
    for (const {refType, refId, refName} of practices) {
      expect(refName).toBe(collections[refType][refId].name);
    }
  });

  it('never end in the future', () => {
    expect(practices.filter(({endedAt}) => new Date(endedAt) > NOW)).toEqual(
      [],
    );
  });

  it('cover each of the last five days', () => {
    const localDates = practices.map(practice => practice.localDate).sort();
    expect(localDates.slice(-5)).toEqual([
      '2027-03-06',
      '2027-03-07',
      '2027-03-08',
      '2027-03-09',
      '2027-03-10',
    ]);
  });
});
