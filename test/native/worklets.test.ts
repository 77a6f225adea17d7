import path from 'node:path';

import {
  listFiles,
  PROJECT_ROOT,
  readText,
  resolvePath,
} from './support/projectFiles';
import {findWorkletProblems} from './support/workletAnalysis';

const WORKLET_MARKER =
  /'worklet'|react-native-(reanimated|worklets|gesture-handler)|useClockValue/;

const workletFiles = listFiles('src', /\.tsx?$/, {recursive: true})
  .filter(file => WORKLET_MARKER.test(readText(file)))
  .map(file => path.relative(PROJECT_ROOT, file));

test.each(workletFiles)(
  'the worklets in %s can run on the UI runtime',
  file => {
    expect(findWorkletProblems(readText(file), resolvePath(file))).toEqual([]);
  },
);

test.each([
  [
    'plain is not a worklet',
    'function plain() {} useDerivedValue(() => plain());',
  ],
  [
    'plain is not a worklet',
    'const plain = () => 1; useDerivedValue(() => [].map(plain));',
  ],
  [
    'clamp is not a worklet',
    "import clamp from 'lodash/clamp'; useDerivedValue(() => clamp(1));",
  ],
  [
    'formatDuration is not a worklet',
    "import {formatDuration} from './formatDuration'; useDerivedValue(() => formatDuration(1));",
  ],
  [
    'onEnd is not a worklet',
    '({onEnd}) => Gesture.Pan().onEnd(() => onEnd());',
  ],
  ['deriveValue is not a worklet', 'useClockValue(clock, () => 1);'],
  [
    'second is captured before its declaration',
    "function first() { 'worklet'; second(); } function second() { 'worklet'; }",
  ],
  [
    'LIMIT is undefined on the UI runtime',
    "const LIMIT = 1; function getLimit(limit = LIMIT) { 'worklet'; return limit; }",
  ],
])('the analysis reports "%s" for %s', (expected, source) => {
  // The plugin reads the named file for its source map, so it must exist.
  const file = resolvePath('src/domain/limits.ts');

  expect(findWorkletProblems(source, file)).toEqual([expected]);
});
