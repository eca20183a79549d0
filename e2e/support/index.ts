export { expect } from '@playwright/test';
export { generateChampionship, generateCrossCountry } from '../../server/src/demo/generate';
export { enterMeet, saveArrivals, setUpMeet } from '../../server/src/demo/player';
export { createSmallMeet, newRow } from '../../server/test/support';
export { expectAccessible } from './axe';
export { test } from './fixtures';
export { enlargeText, expectNothingClipped } from './large-text';
export { signIn } from './sign-in';
