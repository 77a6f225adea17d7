export const SAMPLE_RATE = 44_100;

const RELEASE_SECONDS = 0.02;
const ATTACK_SECONDS = 0.001;

function getSine(
  frequency: number,
  seconds: number,
  phase: number = 0,
): number {
  return Math.sin(2 * Math.PI * frequency * seconds + phase);
}

function getDecay(rate: number, seconds: number): number {
  return Math.exp(-rate * seconds);
}

function getFrequency(midiNote: number): number {
  return 440 * 2 ** ((midiNote - 69) / 12);
}

/** Samples `getAmplitude`, with short ramps at both ends to avoid clicks. */
function renderSound(
  durationSeconds: number,
  getAmplitude: (seconds: number) => number,
): Float32Array {
  return new Float32Array(Math.round(durationSeconds * SAMPLE_RATE)).map(
    (_, index) => {
      const seconds = index / SAMPLE_RATE;
      const gain = Math.min(
        1,
        seconds / ATTACK_SECONDS,
        (durationSeconds - seconds) / RELEASE_SECONDS,
      );
      return gain * getAmplitude(seconds);
    },
  );
}

/** Seeded white noise through a two-pole resonator at `frequency`. */
function createNoise(frequency: number, resonance: number): () => number {
  const feedback =
    2 * resonance * Math.cos((2 * Math.PI * frequency) / SAMPLE_RATE);
  let seed = 1;
  let [previous, beforePrevious] = [0, 0];
  return () => {
    seed = (seed * 48_271) % 2_147_483_647;
    const current =
      seed / 2 ** 30 -
      1 +
      feedback * previous -
      resonance ** 2 * beforePrevious;
    const output = (current - beforePrevious) * Math.sqrt(1 - resonance);
    [previous, beforePrevious] = [current, previous];
    return output;
  };
}

function renderCymbal(decayRate: number, gain: number): Float32Array {
  const getNoise = createNoise(8000, 0.7);
  return renderSound(
    6 / decayRate,
    seconds => gain * getNoise() * getDecay(decayRate, seconds),
  );
}

function renderSnare(noiseFrequency: number, bodyGain: number): Float32Array {
  const getNoise = createNoise(noiseFrequency, 0.82);
  return renderSound(
    0.25,
    seconds =>
      0.36 * getNoise() * getDecay(22, seconds) +
      bodyGain * getSine(190, seconds) * getDecay(30, seconds),
  );
}

function renderTunedDrum(
  frequency: number,
  decayRate: number,
  gain: number,
): Float32Array {
  return renderSound(
    6 / decayRate,
    seconds =>
      gain *
      (getSine(frequency, seconds) + 0.4 * getSine(frequency * 1.5, seconds)) *
      getDecay(decayRate, seconds),
  );
}

export const DRUMS = {
  kick: renderSound(
    0.32,
    seconds =>
      0.8 *
      getSine(50, seconds, 22 * (1 - getDecay(45, seconds))) *
      getDecay(12, seconds),
  ),
  snare: renderSnare(2600, 0.3),
  clap: renderSnare(1400, 0.05),
  closedHat: renderCymbal(70, 0.13),
  openHat: renderCymbal(20, 0.1),
  crash: renderCymbal(3.5, 0.14),
  clave: renderTunedDrum(2100, 60, 0.2),
  cowbell: renderTunedDrum(560, 26, 0.18),
  conga: renderTunedDrum(210, 18, 0.26),
};

export function renderBass(
  midiNote: number,
  durationSeconds: number,
): Float32Array {
  const frequency = getFrequency(midiNote);
  return renderSound(durationSeconds, seconds => {
    const modulation =
      (0.9 + 1.6 * getDecay(14, seconds)) * getSine(frequency, seconds);
    return 0.3 * getSine(frequency, seconds, modulation) * getDecay(2, seconds);
  });
}

/** An FM electric piano. */
export function renderKeys(
  midiNote: number,
  durationSeconds: number,
): Float32Array {
  const frequency = getFrequency(midiNote);
  return renderSound(durationSeconds, seconds => {
    const modulation =
      (0.5 + 1.5 * getDecay(6, seconds)) * getSine(frequency, seconds);
    const chorus = 0.35 * getSine(frequency * 1.004, seconds);
    return (
      0.085 *
      (getSine(frequency, seconds, modulation) + chorus) *
      getDecay(1.7, seconds)
    );
  });
}

/** A mallet sound that rings past the end of its note. */
export function renderLead(
  midiNote: number,
  durationSeconds: number,
): Float32Array {
  const frequency = getFrequency(midiNote);
  return renderSound(durationSeconds + 0.5, seconds => {
    const modulation =
      1.4 * getDecay(12, seconds) * getSine(frequency * 3, seconds);
    return (
      0.15 * getSine(frequency, seconds, modulation) * getDecay(6, seconds)
    );
  });
}
