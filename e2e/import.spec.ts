import { readFile } from 'node:fs/promises';
import { lif, meetFor } from '../server/test/files/support';
import { expect, expectAccessible, test } from './support';

async function choose(page, button, name, content) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: button }).click();
  await (
    await chooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content, 'latin1') });
}

test('a timer previews a heat, answers its question, imports it and exports it', async ({
  timerPage: page,
  timer,
}) => {
  const meet = await meetFor(timer);
  await meet.save('School\nUniversity of Alder\nUniversity of Birch');
  await page.goto(`/timer/meets/${meet.id}`);
  await page.getByRole('button', { name: 'Import and export' }).click();

  await choose(page, 'Choose a file', 'programme.pdf', '%PDF-1.7');
  await expect(page.getByText(/This is a PDF/)).toBeVisible();
  await expectAccessible(page);

  const heat = lif(
    '7,1,1',
    'Boys 400 Meter Dash',
    '1,11,4,Muñoz,André,University o,50.091',
    '2,12,5,Birch,Bo,Cedar,5x.0',
  );
  await choose(page, 'Choose a file', '007-1-01.lif', heat);
  await expect(page.getByText('André Muñoz: 50.10')).toBeVisible();
  await expect(page.getByText(/"5x.0" is not a time/)).toBeVisible();
  const save = page.getByRole('button', { name: 'Import', exact: true });
  await expect(save).toBeDisabled();
  await expect(page.getByText('Nothing is saved until you choose Import.')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: /Which school is "University o"/ }).click();
  await page.getByRole('button', { name: 'University of Birch' }).click();
  await expect(save).toBeEnabled();
  expect(await meet.lines()).toEqual([]);
  await save.click();
  await expect(page.getByText('007-1-01.lif is imported')).toBeVisible();
  expect(await meet.lines()).toEqual(['1 André Muñoz 50.10']);

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /^Results/ }).click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    'André,Muñoz,,11,University of Birch',
  );
});
