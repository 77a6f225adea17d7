import path from 'node:path';

import {listFiles, readText} from './support/projectFiles';

const patches = listFiles('patches', /\.patch$/).map(file => {
  const segments = path.basename(file, '.patch').split('+');
  return {library: segments.slice(0, -1).join('/'), version: segments.at(-1)};
});

test.each(patches)(
  'the patch of $library is for the installed version',
  ({library, version}) => {
    const manifest = JSON.parse(
      readText(`node_modules/${library}/package.json`),
    );

    expect(manifest.version).toBe(version);
  },
);
