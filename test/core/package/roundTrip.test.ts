import fc from 'fast-check';
import omit from 'lodash/omit';
import {createSection} from '../../../src/domain/count/section';
import {SUBDIVISIONS} from '../../../src/domain/count/types';
import {normalizeName} from '../../../src/domain/move/moveName';
import {collectItems} from '../../../src/domain/package/collectItems';
import {getMainItem} from '../../../src/domain/package/format';
import {stripPictureMetadata} from '../../../src/domain/package/pictures';
import {
  formatChipHtml,
  formatPictureHtml,
} from '../../../src/domain/workbook/notes/markup';
import {
  buildMove,
  buildRoutine,
  buildSet,
  createTestId,
} from '../../support/records';
import {hashBytes, readPackets} from '../../support/videoPackets';
import {launchRecipient, launchSender} from './app';

const text = fc.string({unit: 'grapheme', maxLength: 8});
const name = text.map(value => normalizeName(`A ${value}`));
const bpm = fc.integer({min: 2000, max: 30_000}).map(value => value / 100);
const timeMs = fc.nat(29_999);
const listOf = (fields, minLength = 0) =>
  fc.array(fc.record(fields), {minLength, maxLength: 4});
const addId = record => ({...record, id: createTestId()});

const sections = listOf(
  {
    bpm,
    name,
    kind: fc.constantFrom('counted', 'rest'),
    subdivision: fc.constantFrom(...SUBDIVISIONS),
    beatsPerCount: fc.integer({min: 4, max: 16}),
    firstCount: fc.constantFrom(undefined, 2, 4),
    silentCounts: fc.subarray([1, 4]),
  },
  1,
).map(list =>
  list.map((fields, index) => createSection({...fields, startMs: index * 777})),
);

const source = fc.constantFrom(
  {linkUrl: 'https://www.youtube.com/watch?v=abcdefghijk&t=90s'},
  {linkUrl: 'https://example.com/class', isPageLink: true},
  {videoPath: 'media/upright.mp4', durationMs: 4000, sourceType: 'recorded'},
  {
    videoPath: 'media/take.mp4',
    durationMs: 8000,
    coverPath: 'media/cover.jpg',
    coverSource: 'photo',
  },
);

const library = fc
  .record({
    moves: listOf(
      {
        source,
        name,
        notes: text,
        sections,
        tags: fc.subarray(['house', 'plié', '踊り']),
      },
      1,
    ),
    set: fc.record({
      name,
      notes: text,
      suggestedMusic: text,
      startBpm: bpm,
      coverPath: fc.constantFrom(undefined, 'media/cover.jpg'),
    }),
    routine: fc.record({
      name,
      sections,
      musicPath: fc.constantFrom(undefined, 'media/song.m4a'),
    }),
    uses: listOf({moveIndex: fc.nat(), track: fc.nat(1)}),
    cues: listOf({
      atMs: timeMs,
      preset: fc.constantFrom('turn', 'custom'),
      text: name,
      durationMs: fc.constant(1500),
    }),
    countNotes: listOf({
      atMs: timeMs,
      scope: fc.constantFrom('count', 'row'),
      text,
    }),
  })
  .map(buildItems);

function buildItems(values) {
  const moves = values.moves.map(({source: sourceFields, ...fields}, index) =>
    buildMove({...sourceFields, ...fields, name: `${index} ${fields.name}`}),
  );
  const getMoveId = ({moveIndex}) => moves[moveIndex % moves.length].id;
  const routine = buildRoutine({
    ...values.routine,
    musicDurationMs: 30_000,
    trackNames: ['', 'Back row'],
    clips: values.uses.map((use, index) =>
      addId({
        moveId: getMoveId(use),
        track: use.track,
        startMs: index * 900,
        endMs: (index + 1) * 900,
      }),
    ),
    cues: values.cues.map(addId),
    countNotes: values.countNotes.map(addId),
  });
  const html = [
    formatChipHtml({type: 'move', id: moves[0].id, label: moves[0].name}),
    ...routine.countNotes.map(note =>
      formatChipHtml({type: 'count', id: note.id, label: note.text}),
    ),
    formatPictureHtml('picture.jpg', routine.name),
  ].join('');
  return {
    moves,
    sets: [
      buildSet({
        ...values.set,
        items: values.uses.map(use => addId({moveId: getMoveId(use)})),
      }),
    ],
    routines: [routine],
    workbooks: [{id: routine.id, html, updatedAt: routine.updatedAt}],
  };
}

/** Numbers ids by first use, and replaces media names with hashes of their content. */
async function describeContent(app, content) {
  const items = collectItems(
    app.getState(),
    content.type,
    getMainItem(content).id,
  );
  const records = Object.values(items)
    .flat()
    .map(record => omit(record, 'createdAt', 'updatedAt'));
  const nestedRecords = records.flatMap(record =>
    [record.items, record.clips, record.cues, record.countNotes].flatMap(
      list => list ?? [],
    ),
  );
  let json = JSON.stringify(records);
  for (const {path} of await app.files.listFiles('media')) {
    const bytes = app.files.readBytes(path);
    const payload = path.endsWith('.mp4')
      ? JSON.stringify(await readPackets(bytes, 'video'))
      : (stripPictureMetadata(bytes) ?? bytes);
    json = json.replaceAll(path.replace('media/', ''), hashBytes(payload));
  }
  [...records, ...nestedRecords].forEach(({id}, index) => {
    json = json.replaceAll(id, `id-${index}`);
  });
  return JSON.parse(json);
}

test('export and then import gives the same content', async () => {
  await fc.assert(
    fc.asyncProperty(
      library,
      fc.constantFrom('routine', 'set', 'move'),
      async (items, type) => {
        const sender = await launchSender(items);
        const recipient = await launchRecipient();

        const bytes = await sender.exportBytes(
          type,
          getMainItem({type, items}).id,
        );
        const imported = await recipient.importBytes(bytes);

        expect(await describeContent(recipient, imported)).toEqual(
          await describeContent(sender, {type, items}),
        );
      },
    ),
    {seed: 8, numRuns: 30},
  );
});
