/** A phone has no page to name. */
export function setPageTitle(_title: string): void {}
