function datesOnPhone(uses24hourClock) {
  jest.resetModules();
  jest.doMock('expo-localization', () => ({ getCalendars: () => [{ uses24hourClock }] }));
  return jest.requireActual('./dates');
}

test.each([
  [true, /^21[:.]30/],
  [false, /^9[:.]30/],
])("times follow the phone's 24-hour switch (%s)", (uses24hourClock, form) => {
  const { formatVenueTime } = datesOnPhone(uses24hourClock);
  expect(formatVenueTime('2027-05-15T04:30:00.000Z', 'America/Los_Angeles')).toMatch(form);
});
