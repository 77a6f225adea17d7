import {assertNoToolingSources} from '../../scripts/assertNoToolingSources';

describe('assertNoToolingSources', () => {
  it.each([
    '/dev/services/camera.tsx',
    '/dev/samples/groove.mp4',
    '/test/support/services/billing.ts',
    '/bench/count/index.ts',
  ])('rejects a bundle that contains %s', source => {
    expect(() => assertNoToolingSources(['/index.ts', source])).toThrow(source);
  });

  it.each([
    '/src/domain/count/countAt.ts',
    '/node_modules/expo/src/dev/setup.ts',
    '/device.ts',
  ])('accepts a bundle that contains %s', source => {
    expect(() => assertNoToolingSources(['/index.ts', source])).not.toThrow();
  });

  it('rejects an unrecognized path format', () => {
    expect(() => assertNoToolingSources(['index.ts', 'dev/index.tsx'])).toThrow(
      'path format',
    );
  });
});
