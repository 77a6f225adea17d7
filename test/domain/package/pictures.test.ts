import {Buffer} from 'node:buffer';
import {stripPictureMetadata} from '../../../src/domain/package/pictures';
import {readMediaFixture} from '../../support/packageFiles';

const stripToBuffer = bytes => Buffer.from(stripPictureMetadata(bytes));
const parseHex = text => Buffer.from(text.replace(/ /g, ''), 'hex');

const PHOTO = stripToBuffer(readMediaFixture('photo.jpg'));

function addJpegSegment(marker, ...parts) {
  const payload = Buffer.concat(parts.map(part => Buffer.from(part)));
  const header = Buffer.of(0xff, marker, 0, payload.length + 2);
  return Buffer.concat([
    PHOTO.subarray(0, 2),
    header,
    payload,
    PHOTO.subarray(2),
  ]);
}

function buildPng(...chunkTypes) {
  const chunks = chunkTypes.map(type => `\0\0\0\x04${type}data\0\0\0\0`);
  return Buffer.from(`\x89PNG\r\n\x1a\n${chunks.join('')}`, 'latin1');
}

test('Exif is reduced to the orientation', () => {
  const orientationEntry = '1201 0300 01000000 06000000';
  const gpsEntry = '2588 0400 01000000 26000000';
  const tiff = parseHex(
    `49492a00 08000000 0200 ${orientationEntry} ${gpsEntry} 00000000`,
  );
  const expectedTiff = parseHex(
    '4d4d002a 00000008 0001 0112 0003 00000001 00060000 00000000',
  );

  const result = stripToBuffer(
    addJpegSegment(0xe1, 'Exif\0\0', tiff, 'GPS data'),
  );

  expect(result.equals(addJpegSegment(0xe1, 'Exif\0\0', expectedTiff))).toBe(
    true,
  );
});

test.each([
  ['XMP', addJpegSegment(0xe1, 'http://ns.adobe.com/xap/1.0/\0<city/>')],
  ['IPTC', addJpegSegment(0xed, 'Photoshop 3.0\0city')],
  ['a comment', addJpegSegment(0xfe, 'At home')],
  [
    "a motion photo's video",
    Buffer.concat([PHOTO, readMediaFixture('clip.m4v')]),
  ],
])('%s is removed from a JPEG', (_name, bytes) => {
  expect(stripToBuffer(bytes).equals(PHOTO)).toBe(true);
});

test('a colour profile is kept', () => {
  const bytes = addJpegSegment(0xe2, 'ICC_PROFILE\0profile');

  expect(stripToBuffer(bytes).equals(bytes)).toBe(true);
});

test('text and Exif chunks are removed from a PNG', () => {
  expect(
    stripToBuffer(buildPng('IHDR', 'eXIf', 'IDAT', 'tEXt', 'IEND')),
  ).toEqual(buildPng('IHDR', 'IDAT', 'IEND'));
});

test.each([
  ['another format', Buffer.from('GIF89a')],
  ['half a JPEG', PHOTO.subarray(0, 5000)],
  ['half a PNG', buildPng('IHDR')],
])('%s gives null', (_name, bytes) => {
  expect(stripPictureMetadata(bytes)).toBeNull();
});
