// `npm run contact-sheet [-- FOLDER]` saves every hard case in every size from the real composer, and lays
// them all out on one sheet.
import { mkdir, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { withPhone } from '../../bench/support/browser';
import { startBenchServer } from '../../bench/support/server';
import { enterCardCases, showCase } from './card-cases';
import { CardComposer, SIZES } from './card-composer';

const STYLE = `
  body { display: grid; grid-template-columns: repeat(4, max-content); gap: 32px; width: max-content;
    margin: 0; padding: 32px; background: #888; font: bold 24px sans-serif }
  img { width: 270px; margin: 8px 8px 0 0; vertical-align: top }`;

const folder = resolve(process.argv[2] ?? join(tmpdir(), 'track-field-results-cards'));
await mkdir(folder, { recursive: true });
const server = await startBenchServer();

await withPhone(server.url, async (page) => {
  const composer = new CardComposer(page);
  let sheet = `<!doctype html><meta charset="utf-8"><style>${STYLE}</style>`;
  for (const [index, card] of (await enterCardCases(server.api)).entries()) {
    await showCase(composer, card);
    sheet += `<div>${card.name}<br>`;
    for (const size of Object.keys(SIZES)) {
      await composer.option(size).click();
      const file = `${index + 1}-${size.toLowerCase()}.png`;
      await writeFile(join(folder, file), (await composer.save()).bytes);
      sheet += `<img src="${file}">`;
    }
    sheet += '</div>';
  }
  await writeFile(join(folder, 'index.html'), sheet);
  await page.goto(pathToFileURL(join(folder, 'index.html')).href);
  await page.setViewportSize({ width: 3500, height: 1000 });
  await page.screenshot({ path: join(folder, 'contact-sheet.png'), fullPage: true });
});

await server.stop();
console.log(join(folder, 'contact-sheet.png'));
