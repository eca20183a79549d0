import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { expect, expectAccessible, test } from './support';
import { enterCardCases, showCase } from './support/card-cases';
import { CardComposer, SIZES, stripedPhoto, type Area, type SizeName } from './support/card-composer';

const SIZE_NAMES = Object.keys(SIZES) as SizeName[];
const DATE = 'MAY 16, 2026';
const shareButton = (page: Page) =>
  page
    .getByRole('button', { name: /^Share/ })
    .filter({ visible: true })
    .last();

const pixel = ({ data, width }: PNG, x: number, y: number) => [
  ...data.subarray((y * width + x) * 4, (y * width + x) * 4 + 3),
];

/** The share of an area that is nearly white, as text on a dark card is. */
function whiteIn(image: PNG, { x, y, width, height }: Area) {
  let white = 0;
  for (let row = Math.round(y); row < y + height; row++) {
    for (let column = Math.round(x); column < x + width; column++) {
      if (Math.min(...pixel(image, column, row)) > 200) white++;
    }
  }
  return white / (width * height);
}

/** The share of pixels that clearly differ. */
function difference(one: PNG, other: PNG) {
  let differing = 0;
  for (let at = 0; at < one.data.length; at += 4) {
    if ([0, 1, 2, 3].some((part) => Math.abs(one.data[at + part]! - other.data[at + part]!) > 96))
      differing++;
  }
  return differing / (one.width * one.height);
}

const overlap = (a: Area, b: Area) =>
  a.x < b.x + b.width - 1 && b.x < a.x + a.width - 1 && a.y < b.y + b.height - 1 && b.y < a.y + a.height - 1;

test('a square card without its date goes to the share sheet', async ({ page, api }) => {
  const [{ link }] = await enterCardCases(api);
  const composer = new CardComposer(page);
  await page.goto(`/events/${link.eventId}`);
  await page.getByRole('button', { name: /Maya Okafor/ }).click();
  await shareButton(page).click();
  await expect(composer.preview).toHaveAccessibleName(/Maya Okafor, .*1st Place, 4:51.08/);
  await expectAccessible(page);

  await composer.option('Square').click();
  const date = (await composer.drawnLines()).find(({ text }) => text === DATE)!;
  const dated = await composer.share();
  await composer.toggle('Date').uncheck();
  const { name, image } = await composer.share();

  expect([name, image.width, image.height]).toEqual(['Maya-Okafor-Women-1600m-square.png', 1080, 1080]);
  await expect(composer.lines.filter({ hasText: DATE })).toHaveCount(0);
  expect(whiteIn(dated.image, date)).toBeGreaterThan(0.15);
  expect(whiteIn(image, date)).toBe(0);
});

test('the saved file is the preview, in each size and on a photo', async ({ page, api }) => {
  const [, records] = await enterCardCases(api);
  const composer = new CardComposer(page);
  await showCase(composer, records!);
  for (const size of SIZE_NAMES) {
    await composer.option(size).click();
    if (size === 'Square') await composer.choosePhoto(await stripedPhoto(page, ['red', 'lime', 'blue']));
    const { image } = await composer.save();
    expect([image.width, image.height]).toEqual(SIZES[size]);

    // A copy of the previewed view, unshrunk, is what the browser itself draws for it.
    await page.setViewportSize({ width: image.width, height: image.height });
    const copy = await page.getByTestId('share-card').evaluateHandle(async (card) => {
      const unshrunk = document.body.appendChild(card.cloneNode(true) as HTMLElement);
      Object.assign(unshrunk.style, { position: 'fixed', top: 0, left: 0, zIndex: 1000 });
      await unshrunk.querySelector('img')?.decode();
      return unshrunk;
    });
    expect(difference(image, PNG.sync.read(await page.screenshot())), size).toBeLessThan(0.003);
    await copy.evaluate((unshrunk) => unshrunk.remove());
  }
});

test('no text leaves its box, the margins or a story’s clear ends, or touches other text', async ({
  page,
  api,
}) => {
  test.slow();
  const composer = new CardComposer(page);
  for (const card of await enterCardCases(api)) {
    await showCase(composer, card);
    for (const size of SIZE_NAMES) {
      await composer.option(size).click();
      const [width, height] = SIZES[size];
      const clear = size === 'Story' ? 250 : 40;
      const lines = await composer.drawnLines();
      const strays = lines.filter(
        (line) =>
          line.clipped ||
          line.text.endsWith('…') ||
          line.x < 64 ||
          line.x + line.width > width - 64 ||
          line.y < clear ||
          line.y + line.height > height - clear ||
          lines.some((other) => other !== line && overlap(line, other)),
      );
      expect(lines.length).toBeGreaterThan(3);
      expect.soft(strays, `${card.name}, ${size}`).toEqual([]);
    }
  }
});

test('the size, background and toggles are remembered, and no toggle hides “unofficial”', async ({
  page,
  api,
}) => {
  const cases = await enterCardCases(api);
  const composer = new CardComposer(page);
  await showCase(
    composer,
    cases.find(({ name }) => name.startsWith('Unofficial'))!,
  );
  await composer.option('Story').click();
  await expect(composer.lines).toHaveText(['WOMEN 400M HURDLES', 'TESS', 'MARLOWE', /^UNOFFICIAL/, /./]);

  await composer.open(cases[0].link);
  await expect(composer.option('Story')).toBeChecked();
  await expect(composer.option('Cinder red')).toBeChecked();
  await expect(composer.toggle('Mark')).not.toBeChecked();
  await composer.toggle('Mark').check();
  await expect(composer.lines).toContainText(['OKAFOR', '4:51.08']);
});

test('a photo moves and zooms, and its location data stays behind', async ({ page, api }) => {
  const [card] = await enterCardCases(api);
  const composer = new CardComposer(page);
  await showCase(composer, card);
  await composer.offerAsPhoto(Buffer.from('not a photo'));
  await expect(page.getByRole('alert')).toContainText('could not be opened');

  // An Exif block whose GPS section names a place.
  const exif = Buffer.concat([
    Buffer.from('Exif\0\0MM\0*'),
    Buffer.from('00000008' + '0001' + '88250004000000010000001a' + '00000000', 'hex'),
    Buffer.from('0001' + '001c00070000000c0000002c' + '00000000', 'hex'),
    Buffer.from('12 Home Road'),
  ]);
  const jpeg = await stripedPhoto(page, ['red', 'lime', 'lime', 'blue']);
  await composer.choosePhoto(
    Buffer.concat([
      jpeg.subarray(0, 2),
      Buffer.from([0xff, 0xe1, 0, exif.length + 2]),
      exif,
      jpeg.subarray(2),
    ]),
  );
  const leftEdge = async () => {
    const { image, bytes } = await composer.save();
    expect(bytes.toString('latin1')).not.toMatch(/Home Road|eXIf|[ti]EXt|iTXt/);
    return ['red', 'lime', 'blue'][pixel(image, 40, 100).findIndex((part) => part > 200)];
  };
  expect(await leftEdge()).toBe('red');
  await page.getByRole('button', { name: 'Move photo left' }).click({ clickCount: 3 });
  await page.getByRole('button', { name: 'Zoom in' }).click({ clickCount: 2 });
  expect(await leftEdge()).toBe('lime');
  await expectAccessible(page);

  const { x, y, width, height } = (await composer.preview.boundingBox())!;
  await page.mouse.move(x + 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 10, y + height / 2, { steps: 10 });
  await page.mouse.up();
  expect(await leftEdge()).toBe('red');
});

test('Share opens the card that fits each screen, beside the others that do', async ({ page, api }) => {
  const [{ link }] = await enterCardCases(api);
  const composer = new CardComposer(page);
  const tabs = page.getByRole('tablist', { name: 'Card' }).getByRole('tab');

  await page.goto(`/events/${link.eventId}`);
  await shareButton(page).click();
  await expect(composer.preview).toHaveAccessibleName(/Podium, Women 1600m, 1, Maya Okafor/);
  await expect(tabs).toHaveText([/Result/, /Podium/, /Team/, /Standings/]);

  await page.goto(`/meets/${link.meetId}?tab=scores`);
  await shareButton(page).click();
  await expect(composer.preview).toHaveAccessibleName(/Team standings.*Provisional/);
  await tabs.getByText('MVP').click();
  await expect(composer.preview).toHaveAccessibleName(/MVP leaders/);

  await page.getByRole('button', { name: 'Back' }).filter({ visible: true }).click();
  await page.getByRole('button', { name: /Sunflower Prep/ }).click();
  await shareButton(page).click();
  await expect(composer.preview).toHaveAccessibleName(/Team score, Sunflower Prep/);
});

test.describe('offline', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a composer that was never opened makes the same card', async ({ page, context, api, newPhone }) => {
    const [{ link }] = await enterCardCases(api);
    await page.goto(`/events/${link.eventId}`);
    await page.waitForFunction(
      () => navigator.serviceWorker.controller && JSON.stringify(localStorage).includes('4:51.08'),
    );
    await context.setOffline(true);
    const offline = new CardComposer(page);
    await offline.open(link);
    const online = new CardComposer(await newPhone());
    await online.open(link);

    expect(difference((await offline.save()).image, (await online.save()).image)).toBe(0);
  });
});
