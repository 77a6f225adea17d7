import {MAX_BPM, MIN_BPM} from './types';

export type BpmError = 'notANumber' | 'outOfRange';
export type BpmResult = {ok: true; bpm: number} | {ok: false; error: BpmError};

const BPM_PATTERN = /^(\d+(?:[.,]\d*)?)\s*(?:bpm)?$/i;

export function roundBpm(bpm: number): number {
  return Math.round(bpm * 100) / 100;
}

/** Accepts a decimal point or comma, full-width digits and a "bpm" suffix. */
export function parseBpm(text: string): BpmResult {
  const match = BPM_PATTERN.exec(text.normalize('NFKC').trim());
  if (!match) {
    return {ok: false, error: 'notANumber'};
  }
  const bpm = roundBpm(Number(match[1].replace(',', '.')));
  return bpm >= MIN_BPM && bpm <= MAX_BPM
    ? {ok: true, bpm}
    : {ok: false, error: 'outOfRange'};
}
