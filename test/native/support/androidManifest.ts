import {readXml} from './projectFiles';

export async function readManifest(
  filePath = 'android/app/src/main/AndroidManifest.xml',
) {
  return (await readXml(filePath)).manifest;
}

export function listAttributeValues(elements, attribute = 'android:name') {
  return (elements ?? []).flatMap(element => element.$[attribute] ?? []);
}

export function listRequestedPermissions(manifest) {
  return listAttributeValues(
    manifest['uses-permission']?.filter(({$}) => $['tools:node'] !== 'remove'),
  );
}

/** Returns the activity or alias that handles `action`, with its filter. */
export function findIntentHandler(application, action) {
  return [...application.activity, ...application['activity-alias']]
    .flatMap(component =>
      component['intent-filter'].map(filter => ({component, filter})),
    )
    .find(({filter}) => listAttributeValues(filter.action).includes(action));
}
