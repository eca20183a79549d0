import { findById } from '@tfr/rules';
import escapeHtml from 'escape-html';
import type { Access } from '../http/access';

const LINK = /^\/(meets|events)\/([^/]+)/;
const SITE_NAME = 'Track Field Results';
const TITLE = /<title>.*?<\/title>/s;
const GENERAL_TAGS = /<meta\s+(?:name="description"|property="og:(?:title|description|site_name)")[^>]*>/g;

/** Names a public meet or event in the page itself, for chat apps, which run no script. */
export async function withLinkPreview(page: string, path: string, access: Access): Promise<string> {
  const [, list, givenId] = LINK.exec(path) ?? [];
  if (!givenId) return page;
  const id = givenId.toLowerCase();
  // The app can still show what it has cached while the store is away.
  const state = await access.publicMeet(list === 'meets' ? 'meet' : 'events', id).catch(() => undefined);
  if (!state) return page;

  const { meet, events } = state.view;
  const event = list === 'events' ? findById(events, id) : undefined;
  const title = escapeHtml(event ? `${event.name} · ${meet.name}` : meet.name);
  const description = escapeHtml(`Live results and team scores from ${meet.venue}, ${meet.startDate}`);
  const tags = [
    `<title>${title}</title>`,
    `<meta name="description" content="${description}">`,
    `<meta property="og:title" content="${title}">`,
    `<meta property="og:description" content="${description}">`,
    `<meta property="og:site_name" content="${SITE_NAME}">`,
  ];
  // A function, so that "$&" in a meet's name is no replacement pattern.
  return page.replace(GENERAL_TAGS, '').replace(TITLE, () => tags.join(''));
}
