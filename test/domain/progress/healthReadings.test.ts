import fc from 'fast-check';
import sum from 'lodash/sum';
import {computeHealthReadings} from '../../../src/domain/progress/healthReadings';
import {
  listHeartRateZones,
  maxHeartRateSchema,
  sumMinutesByZone,
} from '../../../src/domain/progress/heartRateZones';
import {
  buildHeartRateSample,
  buildInterval,
  getPracticeTimeMs,
} from '../../support/healthSamples';
import {buildPractice} from '../../support/records';

function computeReadings({heartRate = [], energy = [], ...practice}) {
  return computeHealthReadings(
    buildPractice(practice),
    {heartRate, energy},
    getPracticeTimeMs(10),
  );
}

function buildEnergySample(interval, kilocalories, sourceId = 'watch') {
  return {...interval, kilocalories, sourceId};
}

test('no samples give no readings', () => {
  expect(computeReadings({})).toStrictEqual({});
});

test('an empty read keeps earlier readings', () => {
  const health = {avgHr: 140, calories: 80};

  expect(computeReadings({health})).toEqual(health);
});

describe('heart rate', () => {
  const heartRate = [
    buildHeartRateSample(2.5, 104),
    buildHeartRateSample(7.5, 160),
    buildHeartRateSample(8, 160),
    buildHeartRateSample(9, 160),
  ];

  test('the average is weighted by time', () => {
    expect(computeReadings({heartRate}).avgHr).toBe(132);
  });

  test('minutes are grouped in bands of 5 BPM', () => {
    expect(computeReadings({heartRate}).minutesByHeartRateBand).toEqual({
      100: 5,
      160: 5,
    });
  });

  test('samples copied by a second app change nothing', () => {
    expect(computeReadings({heartRate: [...heartRate, ...heartRate]})).toEqual(
      computeReadings({heartRate}),
    );
  });

  test('one sample covers at most five minutes', () => {
    const readings = computeReadings({
      heartRate: [buildHeartRateSample(5, 120)],
    });

    expect(readings.minutesByHeartRateBand).toEqual({120: 5});
  });

  test.each([
    ['before the practice', buildHeartRateSample(-1, 120)],
    ['in a gap', buildHeartRateSample(5, 120)],
    ['of 0 BPM', buildHeartRateSample(1, 0)],
  ])('a sample %s is ignored', (_name, sample) => {
    expect(
      computeReadings({heartRate: [sample], gaps: [buildInterval(4, 6)]}),
    ).toEqual({});
  });

  test('the bands never total more than the counted time', () => {
    const sampleArbitrary = fc
      .tuple(fc.integer({min: -2, max: 12}), fc.integer({min: 60, max: 200}))
      .map(([minutes, bpm]) => buildHeartRateSample(minutes, bpm));
    fc.assert(
      fc.property(fc.array(sampleArbitrary), samples => {
        const {minutesByHeartRateBand = {}} = computeReadings({
          heartRate: samples,
          gaps: [buildInterval(4, 6)],
        });

        expect(sum(Object.values(minutesByHeartRateBand))).toBeLessThanOrEqual(
          8,
        );
      }),
      {seed: 8},
    );
  });
});

describe('calories', () => {
  test('a sample counts in proportion to its overlap with counted time', () => {
    const energy = [buildEnergySample(buildInterval(-10, 10), 100)];

    expect(
      computeReadings({energy, gaps: [buildInterval(4, 6)]}).calories,
    ).toBe(40);
  });

  test('a phone and a watch are not added together', () => {
    const energy = [
      buildEnergySample(buildInterval(0, 5), 30),
      buildEnergySample(buildInterval(5, 10), 40),
      buildEnergySample(buildInterval(0, 10), 25, 'phone'),
    ];

    expect(computeReadings({energy}).calories).toBe(70);
  });

  test('a total that rounds to 0 is omitted', () => {
    const energy = [buildEnergySample(buildInterval(0, 1), 0.3)];

    expect(computeReadings({energy})).toEqual({});
  });
});

describe('zones', () => {
  test.each([
    [200, [1, 2, 0, 3, 4]],
    [170, [0, 1, 2, 0, 7]],
  ])('a maximum of %d gives %j minutes', (maxHeartRate, expectedMinutes) => {
    const minutesByBand = {115: 1, 120: 2, 175: 3, 205: 4};

    expect(
      sumMinutesByZone(minutesByBand, listHeartRateZones(maxHeartRate)),
    ).toEqual(expectedMinutes);
  });

  test.each(['', 'fast', '99', '231', '180.5'])(
    '%j is not a valid maximum',
    text => {
      expect(maxHeartRateSchema.isValidSync(text)).toBe(false);
    },
  );
});
