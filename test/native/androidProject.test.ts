import path from 'node:path';

import difference from 'lodash/difference';

import {
  findIntentHandler,
  listAttributeValues,
  listRequestedPermissions,
  readManifest,
} from './support/androidManifest';
import {
  findCaptures,
  listFiles,
  readText,
  readXml,
} from './support/projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';

const buildScript = readText('android/app/build.gradle');
let manifest;
let application;

beforeAll(async () => {
  manifest = await readManifest();
  [application] = manifest.application;
});

describe('build script', () => {
  it('sets the application id', () => {
    expect(buildScript).toContain('applicationId "app.eightbook.studio"');
  });

  it('has the version of package.json', () => {
    const {version} = JSON.parse(readText('package.json'));
    expect(buildScript).toContain(`versionName "${version}"`);
  });

  it.each(['storeFile', 'storePassword', 'keyAlias', 'keyPassword'])(
    'reads %s only from the environment',
    property => {
      const assignment = new RegExp(`^ +${property} (\\w.*|["'].*)$`, 'gm');
      expect(findCaptures(buildScript, assignment)).toEqual([
        expect.stringContaining('System.getenv('),
      ]);
    },
  );

  it('assigns only the release signing configuration', () => {
    expect(findCaptures(buildScript, /signingConfig (.+)/g)).toEqual([
      'signingConfigs.release',
    ]);
  });
});

describe('manifest', () => {
  it('requests only the permissions that the app uses', () => {
    expect(listRequestedPermissions(manifest).sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.RECORD_AUDIO',
      'android.permission.WAKE_LOCK',
      'android.permission.health.READ_ACTIVE_CALORIES_BURNED',
      'android.permission.health.READ_HEART_RATE',
      'com.android.vending.BILLING',
    ]);
  });

  it('declares no service', () => {
    expect(application.service).toBeUndefined();
  });

  it('queries link handlers and speech recognition services', () => {
    const actions = manifest.queries[0].intent.flatMap(({action}) => action);
    expect(listAttributeValues(actions)).toEqual([
      'android.intent.action.VIEW',
      'android.speech.RecognitionService',
    ]);
  });

  it('leaves the orientation to each screen', () => {
    expect(
      listAttributeValues(application.activity, 'android:screenOrientation'),
    ).toEqual([]);
  });

  it.each(['VIEW', 'SEND'])('accepts packages through %s', action => {
    const {filter} = findIntentHandler(
      application,
      `android.intent.action.${action}`,
    );
    expect(listAttributeValues(filter.data, 'android:mimeType')).toEqual([
      'application/vnd.eightbook+zip',
      'application/zip',
      'application/octet-stream',
    ]);
  });

  it.each([
    'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
    'android.intent.action.VIEW_PERMISSION_USAGE',
  ])('exports the Health Connect rationale for %s', action => {
    const {component} = findIntentHandler(application, action);
    expect(component.$['android:exported']).toBe('true');
  });

  it('names only classes that exist', () => {
    const definedClasses = listFiles(MAIN_DIRECTORY, /\.kt$/, {recursive: true})
      .flatMap(file => findCaptures(readText(file), /^class (\w+)/gm))
      .map(name => `.${name}`);
    const components = [application, ...application.activity];
    expect(difference(listAttributeValues(components), definedClasses)).toEqual(
      [],
    );
  });
});

describe('resources', () => {
  const xmlFiles = listFiles(MAIN_DIRECTORY, /\.xml$/, {recursive: true});

  /** Returns the resources that `file` defines, as `type/name`. */
  async function listDefinedResources(file) {
    const {resources} = await readXml(file);
    if (resources) {
      return Object.entries(resources).flatMap(([type, elements]) =>
        listAttributeValues(elements, 'name').map(name => `${type}/${name}`),
      );
    }
    const [type] = path.basename(path.dirname(file)).split('-');
    return [`${type}/${path.basename(file, '.xml')}`];
  }

  it('defines every resource that an XML file references', async () => {
    const defined = await Promise.all(xmlFiles.map(listDefinedResources));
    const referenced = xmlFiles
      .flatMap(file => findCaptures(readText(file), /@(\w+\/\w+)/g))
      // AppCompat defines the abc_ resources.
      .filter(reference => !reference.includes('/abc_'));
    expect(difference(referenced, defined.flat())).toEqual([]);
  });
});

describe('backup', () => {
  async function listDomains(section, rule) {
    const xml = await readXml(
      `${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`,
    );
    const [rules] = xml['data-extraction-rules'][section];
    return listAttributeValues(rules[rule], 'domain');
  }

  it('is off, apart from the data extraction rules', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it('excludes the library and its media from cloud backup', async () => {
    expect(await listDomains('cloud-backup', 'exclude')).toEqual(
      expect.arrayContaining(['database', 'file']),
    );
  });

  it('includes the library and its media in device transfer', async () => {
    expect(await listDomains('device-transfer', 'include')).toEqual(
      expect.arrayContaining(['database', 'file']),
    );
  });
});
