export const defaultServer = (): string | null => window.location.origin;
