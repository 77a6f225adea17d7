import {
  findMoveWithLink,
  getExternalUrl,
  getMoveLink,
} from '../../../src/domain/link/moveLink';
import {readLink} from '../../../src/domain/link/readLink';
import {buildMove} from '../../support/records';

test.each([
  [
    'https://youtu.be/AbCdEfGhI_0',
    'https://m.youtube.com/watch?list=PL1&v=AbCdEfGhI_0',
  ],
  [
    'https://youtu.be/AbCdEfGhI_0?t=90',
    'https://youtube.com/shorts/AbCdEfGhI_0?t=1m30s',
  ],
  [
    'https://www.instagram.com/reel/Cabc/',
    'https://instagram.com/p/Cabc?igsh=xyz',
  ],
  ['https://vimeo.com/100000001', 'https://player.vimeo.com/video/100000001'],
  ['https://example.org/v/1', 'https://www.example.org/v/1/?utm_source=chat'],
])('%s and %s are duplicates', (linkUrl, pastedText) => {
  const move = buildMove({linkUrl});

  expect(findMoveWithLink([move], readLink(pastedText))).toBe(move);
});

test.each([
  ['https://youtu.be/AbCdEfGhI_0?t=90', 'https://youtu.be/AbCdEfGhI_0?t=120'],
  ['https://youtu.be/AbCdEfGhI_0', 'https://youtu.be/abcdefghi_0'],
  ['https://example.org/play?id=1', 'https://example.org/play?id=2'],
  [
    'https://instagram.com/p/Cabc/?img_index=2',
    'https://instagram.com/p/Cabc/?img_index=3',
  ],
])('%s and %s are not duplicates', (linkUrl, pastedText) => {
  expect(
    findMoveWithLink([buildMove({linkUrl})], readLink(pastedText)),
  ).toBeUndefined();
});

test('a link that answered with a page stays a page', () => {
  const move = buildMove({
    linkUrl: 'https://example.org/v/1',
    isPageLink: true,
  });

  expect(getMoveLink(move).kind).toBe('page');
});

test('a stored URL with another scheme is no link', () => {
  expect(getMoveLink(buildMove({linkUrl: 'tel:5550100'}))).toBeNull();
});

test('a Short with a start time opens on the watch page', () => {
  const link = readLink('https://www.youtube.com/shorts/AbCdEfGhI_0?t=12');

  expect(getExternalUrl(link)).toBe(
    'https://www.youtube.com/watch?v=AbCdEfGhI_0&t=12s',
  );
});
