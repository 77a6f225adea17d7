import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import {XML} from 'expo/config-plugins';

export const PROJECT_ROOT = path.resolve(__dirname, '../../..');

export function resolvePath(...segments) {
  return path.resolve(PROJECT_ROOT, ...segments);
}

export function readText(filePath) {
  return readFileSync(resolvePath(filePath), 'utf8');
}

export function readPlist(filePath) {
  return plist.parse(readText(filePath));
}

export function readXml(filePath) {
  return XML.parseXMLAsync(readText(filePath));
}

/** Returns the absolute paths of the entries of `directory` that match. */
export function listFiles(directory, pattern, {recursive = false} = {}) {
  return readdirSync(resolvePath(directory), {recursive})
    .filter(name => pattern.test(name))
    .map(name => resolvePath(directory, name));
}

/** Returns the first capture group of every match of `pattern`. */
export function findCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}
