// The Share Composer, as a user works it.
import { readFile } from 'node:fs/promises';
import { expect, type Locator, type Page } from '@playwright/test';
import { PNG } from 'pngjs';

export const SIZES = { Story: [1080, 1920], Post: [1080, 1350], Square: [1080, 1080] } as const;

export type SizeName = keyof typeof SIZES;
export type ToggleName = 'Meet name' | 'Date' | 'School' | 'Mark' | 'Place' | 'Record';

export interface CardLink extends Record<string, string> {
  meetId: string;
  card: string;
}

export interface CardFile {
  name: string;
  bytes: Buffer;
  image: PNG;
}

/** In pixels of the image. */
export interface Area {
  x: number;
  y: number;
  width: number;
  height: number;
}

const cardFile = (name: string, bytes: Buffer): CardFile => ({ name, bytes, image: PNG.sync.read(bytes) });

export class CardComposer {
  readonly preview: Locator;
  /** The card's lines of text, in capitals. */
  readonly lines: Locator;

  constructor(readonly page: Page) {
    this.preview = page.getByRole('img', { name: /^Card preview/ });
    this.lines = page.getByTestId('card-text');
  }

  async open({ meetId, card, ...query }: CardLink): Promise<void> {
    await this.page.goto(`/meets/${meetId}/share/${card}?${new URLSearchParams(query).toString()}`);
    await expect(this.preview).toBeVisible();
  }

  /** A size or a background. */
  option(name: string): Locator {
    return this.page.getByRole('radio', { name, exact: true });
  }

  toggle(name: ToggleName): Locator {
    return this.page.getByRole('checkbox', { name, exact: true });
  }

  async offerAsPhoto(buffer: Buffer): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await this.option('Photo').click();
    await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  }

  async choosePhoto(buffer: Buffer): Promise<void> {
    await this.offerAsPhoto(buffer);
    await this.page
      .getByTestId('share-card')
      .locator('img')
      .evaluate((photo: HTMLImageElement) => photo.decode());
  }

  async save(): Promise<CardFile> {
    const started = this.page.waitForEvent('download');
    await this.page.getByRole('button', { name: 'Save', exact: true }).click();
    const download = await started;
    return cardFile(download.suggestedFilename(), await readFile(await download.path()));
  }

  /** Headless Chromium has no share sheet, so this stands in for one and returns what it was offered. */
  async share(): Promise<CardFile> {
    const sheet = await this.page.evaluateHandle(() => ({
      offered: new Promise<File | undefined>((resolve) => {
        navigator.canShare = () => true;
        navigator.share = (data) => Promise.resolve(resolve(data?.files?.[0]));
      }),
    }));
    await this.page.getByRole('button', { name: 'Share', exact: true }).click();
    const { name, bytes } = await sheet.evaluate(async ({ offered }) => {
      const file = await offered;
      if (!file) throw new Error('No file was shared');
      return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
    });
    return cardFile(name, Buffer.from(bytes));
  }

  /** Each line, and where the browser has really drawn its ink. */
  drawnLines(): Promise<(Area & { text: string; clipped: boolean })[]> {
    return this.page.getByTestId('share-card').evaluate((card: HTMLElement) => {
      const frame = card.getBoundingClientRect();
      const scale = card.offsetWidth / frame.width;
      const ruler = document.createElement('canvas').getContext('2d') as CanvasRenderingContext2D;
      return [...card.querySelectorAll('[data-testid="card-text"]')].map((line) => {
        const range = document.createRange();
        range.selectNodeContents(line);
        const box = range.getBoundingClientRect();
        const { fontWeight, fontSize, fontFamily } = getComputedStyle(line);
        ruler.font = `${fontWeight} ${fontSize} ${fontFamily}`;
        const ink = ruler.measureText(line.textContent);
        return {
          text: line.textContent,
          clipped: line.scrollWidth > line.clientWidth,
          x: (box.left - frame.left) * scale,
          y: (box.top - frame.top) * scale + ink.fontBoundingBoxAscent - ink.actualBoundingBoxAscent,
          width: box.width * scale,
          height: ink.actualBoundingBoxAscent + ink.actualBoundingBoxDescent,
        };
      });
    });
  }
}

/** A JPEG of vertical stripes in these colours, as large as a phone's photo. */
export async function stripedPhoto(page: Page, colours: string[]): Promise<Buffer> {
  const dataUrl = await page.evaluate((stripes) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 4032, height: 3024 });
    const brush = canvas.getContext('2d') as CanvasRenderingContext2D;
    for (const [index, colour] of stripes.entries()) {
      brush.fillStyle = colour;
      brush.fillRect((index * canvas.width) / stripes.length, 0, canvas.width, canvas.height);
    }
    return canvas.toDataURL('image/jpeg');
  }, colours);
  return Buffer.from(dataUrl.split(',')[1] ?? '', 'base64');
}
