import { expect, type Page } from '@playwright/test';

// Text, so that no bundler's helpers end up in it. React keeps each element's props on its DOM node.
const scaleText = (scale: number) => `
  const sheet = new CSSStyleSheet();
  sheet.replaceSync('html { -webkit-text-size-adjust: ${scale * 100}% !important }' +
    '[dir][aria-hidden=true], span[aria-hidden=true] { -webkit-text-size-adjust: 100% }');
  document.adoptedStyleSheets = [sheet];
  function cap(node) {
    let fiber = node[Object.keys(node).find((key) => key.startsWith('__reactFiber'))]?.return;
    for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      const most = allowFontScaling === false ? 1 : maxFontSizeMultiplier;
      if (most < ${scale}) node.style.webkitTextSizeAdjust = most * 100 + '%';
    }
  }
  new MutationObserver(() => document.querySelectorAll('span, [dir]').forEach(cap))
    .observe(document, { subtree: true, childList: true });
`;

/**
 * A phone's text size setting, from the next page load on. Text and line heights grow, up to each text's
 * `maxFontSizeMultiplier`; icons and boxes do not; and the app reads the scale, which react-native-web fixes at 1.
 */
export async function enlargeText(page: Page, scale: number) {
  await page.addInitScript(scaleText(scale));
  await page.route('**/_expo/**/*.js', async (route) => {
    const script = await (await route.fetch()).text();
    const body = script.replaceAll('fontScale:1,', `fontScale:${scale},`);
    await route.fulfill({ contentType: 'text/javascript', body });
  });
}

/** Fails on text under the header that runs out of its own box or off the side of the screen. */
export async function expectNothingClipped(page: Page) {
  const clipped = await page
    .locator('[role=main] :is(span, [dir]):visible')
    .evaluateAll((texts) =>
      texts
        .filter(
          (text) =>
            text.scrollWidth > text.clientWidth + 1 || text.getBoundingClientRect().right > innerWidth,
        )
        .map((text) => text.textContent),
    );
  expect(clipped).toEqual([]);
}
