import fc from 'fast-check';
import range from 'lodash/range';
import {listDisplayedBeats} from '../../../bench/beats/displayedBeats';
import {runTask} from '../../../bench/beats/runTask';
import {HOUSE, POP} from '../../../dev/samples/generator/music/grooves';
import {detectBeats} from '../../../src/domain/beat/detectBeats';
import {countAt} from '../../../src/domain/count/countAt';
import {MAX_BPM, MIN_BPM} from '../../../src/domain/count/types';
import {
  matchCounted,
  matchRest,
  matchTime,
  matchWithin,
  runDetection,
} from './detection';
import {
  concatenateSignals,
  createDrone,
  createMusic,
  createNoise,
  createSilence,
  createSpeech,
  createWaltz,
  createWarpedMusic,
} from './signals';

describe('steady music', () => {
  test.each([72, 84.6, 97.35, 120, 127.5, 143.21, 160])(
    'is one section at %d BPM',
    bpm => {
      const {sections} = runDetection(createMusic({bpm, beatCount: 48}));
      expect(sections).toEqual([
        {
          startMs: 0,
          kind: 'counted',
          bpm: matchWithin(bpm, 0.03),
          beatsPerCount: 8,
          subdivision: 'none',
        },
      ]);
    },
  );

  test.each([93.37, 127.53])(
    'has its last count within 30 ms after three minutes at %d BPM',
    bpm => {
      const beatCount = Math.floor(3 * bpm);
      const {sections} = runDetection(
        createMusic({bpm, beatCount}),
        createSilence(2),
      );
      const {beatsMs} = listDisplayedBeats(sections, 182_000);
      const lastBeatMs = ((beatCount - 1) * 60_000) / bpm;
      expect(beatsMs).toHaveLength(beatCount);
      expect(beatsMs.at(-1)).toEqual(matchWithin(lastBeatMs, 30));
    },
  );

  test('is found in a five-second clip', () => {
    const {sections} = runDetection(createMusic({bpm: 108, beatCount: 9}));
    expect(sections).toMatchObject([matchCounted(0, 108)]);
  });

  test('is counted on the kick, not on off-beat hi-hats', () => {
    const {sections} = runDetection(
      createMusic({bpm: 125, beatCount: 32, skippedBeats: 7.5, groove: HOUSE}),
    );
    expect(listDisplayedBeats(sections, 1000).beatsMs).toEqual(
      [240, 720].map(matchTime),
    );
  });

  test('is counted in beats, not in the dotted notes of its rhythm', () => {
    const pattern = 'x..x..x..x..x...';
    const groove = {
      chords: POP.chords,
      drums: {kick: pattern, closedHat: 'x'},
      keys: pattern,
    };
    const {sections} = runDetection(
      createMusic({bpm: 105, beatCount: 32, groove}),
    );
    expect(sections).toMatchObject([matchCounted(0, 105)]);
  });

  test('is found when quiet and noisy', () => {
    const noise = createNoise(16);
    const music = createMusic({bpm: 120, beatCount: 32});
    const {sections} = runDetection(
      music.map((sample, index) => 0.02 * sample + 0.005 * noise[index]),
    );
    expect(sections).toMatchObject([matchCounted(0, 120)]);
  });

  test('is counted in sixes if it is a waltz', () => {
    const {sections} = runDetection(createWaltz(150, 18));
    expect(sections).toMatchObject([
      {...matchCounted(0, 150), beatsPerCount: 6},
    ]);
  });
});

describe('the first 1', () => {
  test('follows a rest over silence', () => {
    const {sections} = runDetection(
      createSilence(2.7),
      createMusic({bpm: 110, beatCount: 32}),
    );
    expect(sections).toMatchObject([matchRest(0), matchCounted(2700, 110)]);
    expect(countAt(sections, 2750)).toMatchObject({eight: 1, count: 1});
  });

  test('follows a rest over speech', () => {
    const {sections} = runDetection(
      createSpeech(12),
      createMusic({bpm: 104.5, beatCount: 32}),
    );
    expect(sections).toMatchObject([matchRest(0), matchCounted(12_000, 104.5)]);
    expect(countAt(sections, 12_050)).toMatchObject({eight: 1, count: 1});
  });

  test('is marked by the bass if the harmony never changes', () => {
    const groove = {
      chords: POP.chords.slice(0, 1),
      drums: {kick: 'x...', snare: '....x...'},
      bass: '0-..............',
      keys: 'x-..x-..x-..x-..',
    };
    const {sections} = runDetection(
      createMusic({bpm: 120, beatCount: 14, skippedBeats: 1.5, groove}),
    );
    expect(listDisplayedBeats(sections, 4000).downbeatsMs).toEqual(
      [1250, 3250].map(matchTime),
    );
  });

  test('stays on a bar line in a clip that starts mid-bar', () => {
    const {sections} = runDetection(
      createMusic({bpm: 120, beatCount: 30, skippedBeats: 2}),
    );
    expect(listDisplayedBeats(sections, 4000).downbeatsMs).toEqual(
      [1000, 3000].map(matchTime),
    );
  });
});

describe('changes', () => {
  test.each([
    [120, 90],
    [100, 128],
    [120, 126],
  ])('a change from %d to %d BPM starts a section', (firstBpm, secondBpm) => {
    const {sections} = runDetection(
      createMusic({bpm: firstBpm, beatCount: 32}),
      createMusic({bpm: secondBpm, beatCount: 32}),
    );
    expect(sections).toMatchObject([
      matchCounted(0, firstBpm),
      matchCounted((32 * 60_000) / firstBpm, secondBpm),
    ]);
  });

  test('a cut at the same tempo starts a section', () => {
    const {sections} = runDetection(
      createMusic({bpm: 120, beatCount: 27.62}),
      createMusic({bpm: 120, beatCount: 32}),
    );
    expect(sections).toMatchObject([
      matchCounted(0, 120),
      matchCounted(13_810, 120),
    ]);
  });

  test('a cut on a sixteenth note starts a section', () => {
    const {sections} = runDetection(
      createMusic({bpm: 120, beatCount: 27.75}),
      createMusic({bpm: 120, beatCount: 32}),
    );
    expect(sections).toMatchObject([
      matchCounted(0, 120),
      matchCounted(13_875, 120),
    ]);
  });

  test('speech between two takes is a rest', () => {
    const music = createMusic({bpm: 120, beatCount: 32});
    const {sections} = runDetection(music, createSpeech(12), music);
    expect(sections).toMatchObject([
      matchCounted(0, 120),
      {kind: 'rest', startMs: matchWithin(16_000, 520)},
      matchCounted(28_000, 120),
    ]);
  });

  test('a silent tail is a rest', () => {
    const {sections} = runDetection(
      createMusic({bpm: 120, beatCount: 32}),
      createSilence(4),
    );
    expect(sections).toMatchObject([matchCounted(0, 120), matchRest(16_000)]);
  });

  test('an accent that moves to the off-beat starts no section', () => {
    const {sections} = runDetection(
      createMusic({bpm: 120, beatCount: 48}),
      createMusic({bpm: 119.6, beatCount: 24, skippedBeats: 0.5}),
    );
    expect(sections).toMatchObject([
      {kind: 'counted', bpm: matchWithin(120, 0.2)},
    ]);
  });

  test('a one-bar break is counted through', () => {
    const {sections} = runDetection(
      createMusic({bpm: 120, beatCount: 28}),
      createSilence(2),
      createMusic({bpm: 120, beatCount: 32}),
    );
    expect(sections).toMatchObject([matchCounted(0, 120)]);
  });

  test.each([
    [
      'a drifting drummer',
      seconds => 2 * seconds + 0.3 * Math.sin(seconds / 9),
    ],
    ['a gradual speed-up', seconds => (100 * seconds + seconds ** 2 / 8) / 60],
  ])('the counts stay with %s', (_, getBeatPosition) => {
    const {sections} = runDetection(createWarpedMusic(60, getBeatPosition));
    const {beatsMs} = listDisplayedBeats(sections, 59_900);
    const positions = beatsMs
      .map(beatMs => getBeatPosition(beatMs / 1000))
      .filter(position => position > 0.5);
    expect(positions).toEqual(
      range(1, getBeatPosition(59.9)).map(beatIndex =>
        matchWithin(beatIndex, 1 / 8),
      ),
    );
  });
});

describe('no beat', () => {
  test.each([
    ['an empty recording', 'tooShort', () => createSilence(0)],
    [
      'two seconds of music',
      'tooShort',
      () => createMusic({bpm: 120, beatCount: 4}),
    ],
    ['silence', 'silence', () => createSilence(10)],
    ['noise', 'noBeat', () => createNoise(15)],
    ['mains hum', 'noBeat', () => createDrone([60, 120, 180, 240], 15)],
    ['a held chord', 'noBeat', () => createDrone([131, 165, 196], 15)],
    [
      'a single clap',
      'noBeat',
      () =>
        concatenateSignals(
          createSilence(3),
          createNoise(0.05),
          createSilence(3),
        ),
    ],
    ['a short sentence', 'noBeat', () => createSpeech(5, 2)],
    ['long speech', 'noBeat', () => createSpeech(40, 3)],
  ])('%s gives the reason %s', (_, reason, createSamples) => {
    expect(runDetection(createSamples())).toEqual({status: 'none', reason});
  });
});

test('progress rises from 0 to 1 in small steps', () => {
  const values = [0];
  runTask(detectBeats(createMusic({bpm: 120, beatCount: 64})), progress =>
    values.push(progress),
  );
  const increments = [...values.slice(1), 1].map(
    (value, index) => value - values[index],
  );
  expect(Math.min(...increments)).toBeGreaterThanOrEqual(0);
  expect(Math.max(...increments)).toBeLessThan(0.02);
});

test('any splice of music and gaps gives valid sections', () => {
  const pieceArbitrary = fc.record({
    gapMs: fc.oneof(fc.constant(0), fc.nat(3000)),
    bpm: fc.integer({min: 70, max: 180}),
    beatCount: fc.integer({min: 120, max: 240}).map(tenths => tenths / 10),
    skippedBeats: fc.nat(800).map(hundredths => hundredths / 100),
  });
  fc.assert(
    fc.property(
      fc.array(pieceArbitrary, {minLength: 1, maxLength: 3}),
      pieces => {
        const {sections} = runDetection(
          ...pieces.flatMap(piece => [
            createSilence(piece.gapMs / 1000),
            createMusic(piece),
          ]),
        );
        expect(sections[0].startMs).toBe(0);
        sections.forEach(
          ({startMs, bpm, firstCount = 1, beatsPerCount}, index) => {
            expect(Number.isInteger(startMs)).toBe(true);
            expect(startMs).toBeGreaterThan(sections[index - 1]?.startMs ?? -1);
            expect(bpm).toBe(Number(bpm.toFixed(2)));
            expect(bpm).toBeGreaterThanOrEqual(MIN_BPM);
            expect(bpm).toBeLessThanOrEqual(MAX_BPM);
            expect(firstCount).toBeLessThanOrEqual(beatsPerCount);
          },
        );
      },
    ),
    {seed: 8, numRuns: 12, endOnFailure: true},
  );
});
