import fc from 'fast-check';
import {
  parseLinkUrl,
  readLink,
  readLinks,
} from '../../../src/domain/link/readLink';
import {MAX_LINK_TEXT_LENGTH} from '../../../src/domain/link/types';

const VIDEO_URL = 'https://youtu.be/AbCdEfGhI_0';

test.each([
  ['a byte order mark', `\ufeff${VIDEO_URL}`],
  ['Windows line endings', `Combo\r\n${VIDEO_URL}\r\nSee you`],
  ['direction marks', `\u200e${VIDEO_URL}\u200f`],
  ['no-break spaces', `Combo\u00a0${VIDEO_URL}\u00a0tonight`],
  ['straight quotes', `"${VIDEO_URL}"`],
  ['curly quotes', `“${VIDEO_URL}”`],
  ['guillemets', `«${VIDEO_URL}»`],
  ['angle brackets', `<${VIDEO_URL}>`],
  ['a Markdown link', `[combo](${VIDEO_URL})`],
  ['bold markers', `*${VIDEO_URL}*`],
  ['a label without a space', `Combo:${VIDEO_URL}`],
  ['an emoji on each side', `🔥${VIDEO_URL}💃🏽`],
  ['a heart', `${VIDEO_URL}❤️`],
  ['Chinese punctuation', `快来看${VIDEO_URL}，太棒了`],
  ['full-width brackets', `（${VIDEO_URL}）`],
  ['a file name', `Recap.mov is at ${VIDEO_URL}`],
  ['an earlier link to another site', `https://example.org/book ${VIDEO_URL}`],
])('finds the link in text with %s', (_description, text) => {
  expect(readLink(text).url).toBe(VIDEO_URL);
});

test.each(['AbCdEfGhI0_', 'AbCdEfGhI0-'])(
  'keeps the last character of the video id %s',
  videoId => {
    expect(readLink(`https://youtu.be/${videoId}`).url).toBe(
      `https://youtu.be/${videoId}`,
    );
  },
);

test.each([
  ['https://youtu.be/AbCdEfGhI_0?t=1h2m3s', 3_723_000],
  ['https://www.youtube.com/embed/AbCdEfGhI_0?start=45', 45_000],
  ['https://vimeo.com/100000001#t=1m5s', 65_000],
  ['https://example.org/a.mp4#t=1:02.5,90', 62_500],
  ['https://example.org/a.mp4?t=17', undefined],
  ['https://youtu.be/AbCdEfGhI_0?t=0', undefined],
  ['https://youtu.be/AbCdEfGhI_0?t=soon', undefined],
])('reads the start time of %s', (url, expectedMs) => {
  expect(readLink(url).startMs).toBe(expectedMs);
});

test('a Dropbox page is not media although its path ends in .mp4', () => {
  expect(readLink('https://www.dropbox.com/s/abc/recap.mp4?dl=0').kind).toBe(
    'page',
  );
});

test('a provider name in the user info does not identify the provider', () => {
  expect(parseLinkUrl('https://youtube.com@example.org/watch').siteName).toBe(
    'example.org',
  );
});

test.each([
  'Recap.mov',
  'file:///storage/a.mp4',
  'ftp://example.org/a.mp4',
  'crew@example.org',
])('%s is not a web link', text => {
  expect(readLink(text)).toBeNull();
});

test('lists each distinct link of a message once', () => {
  const links = readLinks(`${VIDEO_URL} ${VIDEO_URL}?si=x ${VIDEO_URL}?t=9`);

  expect(links.map(link => link.url)).toEqual([VIDEO_URL, `${VIDEO_URL}?t=9`]);
});

test('reads text of exactly the maximum length', () => {
  expect(readLink(VIDEO_URL.padEnd(MAX_LINK_TEXT_LENGTH)).url).toBe(VIDEO_URL);
});

test('refuses text over the maximum length', () => {
  expect(readLink(VIDEO_URL.padEnd(MAX_LINK_TEXT_LENGTH + 1))).toBeNull();
});

test('a stored URL parses back to the same link', () => {
  const urls = fc.webUrl({withQueryParameters: true, withFragments: true});
  fc.assert(
    fc.property(fc.string(), urls, (prefix, url) => {
      const links = readLinks(`${prefix} ${url}`);

      expect(links.map(link => parseLinkUrl(link.url))).toEqual(links);
    }),
    {seed: 8},
  );
});
