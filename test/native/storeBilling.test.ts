import {findCaptures, listFiles, readText} from './support/projectFiles';

const MODULE_DIRECTORY = 'modules/store-billing';

test.each([
  ['AppStoreModule', /StoreBillingModule\.swift$/],
  ['PlayStoreModule', /StoreBillingModule\.kt$/],
])(
  '%s declares the functions that its native source defines',
  (interfaceName, filePattern) => {
    const [sourceFile] = listFiles(MODULE_DIRECTORY, filePattern, {
      recursive: true,
    });
    const [interfaceBody] = findCaptures(
      readText(`${MODULE_DIRECTORY}/index.ts`),
      new RegExp(`interface ${interfaceName}(.*?)^}`, 'gms'),
    );

    expect(
      findCaptures(readText(sourceFile), /AsyncFunction\("(\w+)"/g),
    ).toEqual(findCaptures(interfaceBody, /^ {2}(\w+)\(/gm));
  },
);
