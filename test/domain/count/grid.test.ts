import fc from 'fast-check';
import {getStepTimeMs} from '../../../src/domain/count/beatMath';
import {countAt} from '../../../src/domain/count/countAt';
import {listEights} from '../../../src/domain/count/eights';
import {createSection} from '../../../src/domain/count/section';
import {snapToCount} from '../../../src/domain/count/snapToCount';
import {SUBDIVISIONS, type CountSection} from '../../../src/domain/count/types';

const OPTIONS = {seed: 8, numRuns: 500};
const DURATION_MS = 300_000;
const STEPS_PER_BEAT = {none: 1, eighth: 2, triplet: 3, sixteenth: 4};

const positionArbitrary = fc.nat(DURATION_MS);
const sectionArbitrary = fc
  .record({
    startMs: positionArbitrary,
    bpm: fc
      .integer({min: 2000, max: 30_000})
      .map(hundredths => hundredths / 100),
    beatsPerCount: fc.integer({min: 2, max: 16}),
    subdivision: fc.constantFrom(...SUBDIVISIONS),
  })
  .map(createSection);
const sectionsArbitrary = fc
  .uniqueArray(sectionArbitrary, {
    minLength: 1,
    maxLength: 6,
    selector: section => section.startMs,
  })
  .map(sections => {
    const [first, ...rest] = [...sections].sort(
      (a, b) => a.startMs - b.startMs,
    );
    return [{...first, startMs: 0}, ...rest];
  });

function findActiveSection(sections: CountSection[], positionMs: number) {
  return sections.filter(section => section.startMs <= positionMs).pop()!;
}

/** floor((t − startMs) × bpm × stepsPerBeat / 60000), in exact integers. */
function computeStepIndex(
  section: CountSection,
  positionMs: number,
  stepsPerBeat: number,
) {
  const numerator =
    BigInt(positionMs - section.startMs) *
    BigInt(Math.round(section.bpm * 100) * stepsPerBeat);
  return Number(numerator / BigInt(6_000_000));
}

test('the count is the beat index modulo beatsPerCount, plus 1', () => {
  fc.assert(
    fc.property(
      sectionsArbitrary,
      positionArbitrary,
      (sections, positionMs) => {
        const section = findActiveSection(sections, positionMs);

        expect(countAt(sections, positionMs)?.count).toBe(
          (computeStepIndex(section, positionMs, 1) % section.beatsPerCount) +
            1,
        );
      },
    ),
    OPTIONS,
  );
});

test('subdivisions divide the beat evenly', () => {
  fc.assert(
    fc.property(
      sectionsArbitrary,
      positionArbitrary,
      (sections, positionMs) => {
        const section = findActiveSection(sections, positionMs);
        const stepsPerBeat = STEPS_PER_BEAT[section.subdivision];

        expect(countAt(sections, positionMs)?.subdivisionIndex).toBe(
          computeStepIndex(section, positionMs, stepsPerBeat) % stepsPerBeat,
        );
      },
    ),
    OPTIONS,
  );
});

test('the time of a count is its first whole millisecond', () => {
  fc.assert(
    fc.property(
      sectionArbitrary,
      fc.integer({min: 1, max: 30_000}),
      (section, beatIndex) => {
        const timeMs = getStepTimeMs(section, beatIndex);

        expect(
          [timeMs - 1, timeMs].map(ms => computeStepIndex(section, ms, 1)),
        ).toEqual([beatIndex - 1, beatIndex]);
      },
    ),
    OPTIONS,
  );
});

test('snapping is idempotent', () => {
  fc.assert(
    fc.property(
      sectionsArbitrary,
      positionArbitrary,
      (sections, positionMs) => {
        const snappedMs = snapToCount(sections, positionMs);

        expect(snapToCount(sections, snappedMs)).toBe(snappedMs);
      },
    ),
    OPTIONS,
  );
});

test('listEights and countAt number the eights alike', () => {
  fc.assert(
    fc.property(sectionsArbitrary, sections => {
      const eights = listEights(sections, DURATION_MS);

      expect(
        eights.map(eight => countAt(sections, eight.startMs)?.eight),
      ).toEqual(eights.map(eight => eight.number));
    }),
    {...OPTIONS, numRuns: 50},
  );
});
