const still = (): void => undefined;

export const haptics = { tap: still, success: still, error: still };
