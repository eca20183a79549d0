import Constants from 'expo-constants';

const SERVER_PORT = 3000;

/** The address built into the app, else the machine that serves a development build. */
export function defaultServer(): string | null {
  const builtIn = process.env.EXPO_PUBLIC_SERVER_URL as string | undefined;
  const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  return builtIn || (developmentHost ? `http://${developmentHost}:${SERVER_PORT}` : null);
}
