import { getCalendars } from 'expo-localization';

const uses24hourClock = getCalendars()[0].uses24hourClock;

/** A phone's 24-hour switch is no part of its locale, so Intl has to be told. */
export const hourCycle: 'h12' | 'h23' | undefined =
  uses24hourClock === null ? undefined : uses24hourClock ? 'h23' : 'h12';
