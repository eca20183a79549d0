/** Only a browser runs several copies of the app on one storage. */
export const watchOtherTabs =
  (_onWrite: (key: string, value: string | null) => void): (() => void) =>
  () => {};
