import { expect, type Locator, type Page } from '@playwright/test';

interface MeetDetails {
  name: string;
  /** YYYY-MM-DD. Left out: today. */
  day?: string;
  level?: 'High school' | 'College' | 'Open';
  venue?: string;
  coordinates?: string;
}

/** My Meets and Meet Setup, worked as a timer would. It starts on My Meets, signed in. */
export class MeetSetupPage {
  /** Every press so far, including the one that puts the cursor in a box. */
  taps = 0;

  constructor(readonly page: Page) {}

  button = (name: string | RegExp) => this.page.getByRole('button', { name, exact: true });
  box = (name: string) => this.page.getByRole('textbox', { name, exact: true });
  /** A meet's or an event's row. */
  row = (title: string) => this.page.getByRole('button', { name: new RegExp(`^${title}, `) });
  text = (text: string | RegExp) => this.page.getByText(text).filter({ visible: true });

  async tap(target: Locator) {
    this.taps++;
    await target.click();
  }

  press = (name: string | RegExp) => this.tap(this.button(name));
  choose = (name: string) => this.tap(this.page.getByRole('radio', { name, exact: true }));
  tick = (name: string) => this.tap(this.page.getByRole('checkbox', { name }));
  tab = (name: string) => this.tap(this.page.getByRole('tab', { name }));
  confirm = (name: string | RegExp) =>
    this.tap(this.page.getByRole('dialog').getByRole('button', { name, exact: true }));

  async type(label: string, text: string) {
    this.taps++;
    await this.box(label).fill(text);
  }

  /** Picks from the menu beside a meet, a session or an event. */
  async menu(title: string, action: string) {
    await this.press(`More for ${title}`);
    await this.tap(this.page.getByRole('dialog').getByRole('button', { name: action }));
  }

  /** Presses a form's main button and waits to be back in Meet Setup. */
  async save(name: string | RegExp = 'Save') {
    await this.press(name);
    await expect(this.button('View as a spectator')).toBeVisible();
  }

  async open(meetId: string) {
    await this.page.goto(`/timer/meets/${meetId}`);
    await expect(this.button('View as a spectator')).toBeVisible();
  }

  get meetId() {
    return /\/timer\/meets\/([\da-f-]{36})/.exec(this.page.url())?.[1] ?? '';
  }

  /** Ends in the new meet's Meet Setup, and gives its id. */
  async createMeet({ name, day, level, venue = 'Alder Field', coordinates = '41.88, -87.63' }: MeetDetails) {
    await this.press('New meet');
    await this.type('Meet name', name);
    if (level) await this.choose(level);
    if (day) await this.type('First day', day);
    await this.type('Venue', venue);
    await this.type('Coordinates', coordinates);
    await this.save('Create meet');
    await expect.poll(() => this.meetId).not.toBe('');
    return this.meetId;
  }

  async addSession(name: string) {
    await this.press('Add session');
    await this.type('Session name', name);
    await this.save();
  }

  /** The gender, kind and round are read from a name such as "Men 1600m". */
  async addEvent(session: string, name: string, time?: string) {
    await this.press(`Add an event to ${session}`);
    await this.type('Event name', name);
    if (time) await this.type('Start time', time);
    await this.save();
  }

  async addTemplate(name: string, leaveOut: string[] = []) {
    await this.press('Add from template');
    await this.choose(name);
    for (const event of leaveOut) await this.tick(event);
    await this.save(/^Add \d+ events?$/);
  }

  /** Lines like "Ada Moss, Alder High, M". Ends on the Events tab. */
  async pasteAthletes(lines: string[]) {
    await this.tab('Athletes');
    await this.press('Paste athletes');
    await this.type('Rows from a spreadsheet', lines.join('\n'));
    await this.save(/^Save \d+ athletes?$/);
    await this.tab('Events');
  }

  /** Points like "10-8-6". Ends on the Events tab. */
  async setScoring(points: string) {
    await this.tab('Scoring');
    await this.press('Edit scoring');
    await this.type('Points by place', points);
    await this.save();
    await this.tab('Events');
  }

  async enter(event: string, athletes: string[]) {
    await this.menu(event, 'Entries');
    for (const athlete of athletes) await this.tick(athlete);
    await this.save(/^Save \d+ entr/);
  }

  async publishMeet() {
    await this.press('Publish meet');
    await this.confirm('Publish meet');
    await expect(this.button('Publish meet')).toHaveCount(0);
  }

  openResultEntry = (event: string) => this.tap(this.row(event));
}
