import {getButton} from './support/app';
import {expect, test} from './support/test';

test('the whole panel fits beside a rotated phone in a small window', async ({
  page,
}) => {
  await page.setViewportSize({width: 1100, height: 720});
  await page.goto('/?fresh');

  await getButton(page, 'Rotate').click();

  await expect(getButton(page, 'Reset this install')).toBeInViewport({
    ratio: 1,
  });
});
