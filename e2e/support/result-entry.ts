import { expect, type Page } from '@playwright/test';

/** Drives Result Entry as a timer does. Competitors are named as the screen names them: "Ada Moss". */
export class ResultEntryPage {
  constructor(readonly page: Page) {}

  async open({ meetId, eventId }: { meetId: string; eventId: string }) {
    await this.page.goto(`/timer/meets/${meetId}/events/${eventId}`);
    await expect(this.button('History')).toBeVisible();
    return this;
  }

  button = (name: string | RegExp) => this.page.getByRole('button', { name, exact: true });
  field = (label: string) => this.page.getByRole('textbox', { name: label, exact: true });
  markField = (name: string) => this.field(`Mark for ${name}`);
  line = (name: string) =>
    this.page
      .getByRole('main')
      .locator(`[role="group"][aria-label^="${name},"], [role="group"][aria-label="${name}"]`);
  dialog = () => this.page.getByRole('dialog');

  /** Types into whatever has the focus, then presses Enter. */
  async keys(text: string) {
    await this.page.keyboard.type(text);
    await this.page.keyboard.press('Enter');
  }

  /** For a competitor who is on the sheet. */
  async enterMark(name: string, keys: string) {
    await this.markField(name).fill(keys);
    await this.markField(name).press('Enter');
  }

  /** For any athlete of the meet: finds them by bib or name first. */
  async addResult(name: string, keys: string, query = name) {
    await this.field('Bib or name').fill(query);
    await this.field('Bib or name').press('Enter');
    await expect(this.markField(name)).toBeFocused();
    await this.keys(keys);
  }

  /** DNS, DNF, DQ, NH, NM, Tie or Exhibition. */
  async toggle(name: string, chip: string) {
    await this.markField(name).click();
    await this.line(name).getByRole('checkbox', { name: chip, exact: true }).click();
  }

  async openDetails(name: string) {
    await this.markField(name).click();
    await this.line(name)
      .getByRole('button', { name: /details/i })
      .click();
  }

  /** Fills fields of the line's Details by their labels, and saves. */
  async setDetails(name: string, fields: Record<string, string>) {
    await this.openDetails(name);
    for (const [label, text] of Object.entries(fields)) await this.field(label).fill(text);
    await this.button('Save').click();
  }

  /** Cross country: the next finisher or, with a place, a missed one. */
  async finish(bib: string, time: string, place?: number) {
    if (place) await this.field('Place').fill(String(place));
    await this.field('Bib').click();
    await this.keys(bib);
    await this.keys(time);
    await expect(this.field('Bib')).toHaveValue('');
  }

  undo = () => this.button(/^Undo/).click();
  expectAllSaved = () => expect(this.page.getByText('All saved')).toBeVisible();

  async previewPublish() {
    await this.expectAllSaved();
    await this.button('Publish').click();
  }

  async confirmPublish() {
    await this.button('Publish as official').click();
    await expect(this.dialog()).toBeHidden();
    await expect(this.button('Correct')).toBeVisible();
  }

  async publish() {
    await this.previewPublish();
    await this.confirmPublish();
  }

  async correct() {
    await this.button('Correct').click();
    await expect(this.button('Publish')).toBeVisible();
  }
}
