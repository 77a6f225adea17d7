import {parseBpm} from '../../../src/domain/count/parseBpm';

test.each([
  ['120', 120],
  [' 93.5 ', 93.5],
  ['93,5', 93.5],
  ['127.456', 127.46],
  ['１２８', 128],
  ['100 BPM', 100],
  ['20', 20],
  ['300', 300],
])('parses %j as %d', (text, bpm) => {
  expect(parseBpm(text)).toEqual({ok: true, bpm});
});

test.each([
  ['19.99', 'outOfRange'],
  ['300.01', 'outOfRange'],
  ['fast', 'notANumber'],
  ['1e2', 'notANumber'],
  ['', 'notANumber'],
])('rejects %j as %s', (text, error) => {
  expect(parseBpm(text)).toEqual({ok: false, error});
});
