import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { queryClient } from '../services/api/queryClient';
import { keepAppOffline } from '../services/device/offlineShell';
import { loadStoredState, startUpkeep } from '../services/upkeep';

/** Shows its children once the server address, the session and the stored preferences are in. */
export function DataProvider({ children }: { children: ReactNode }): ReactElement {
  const [loaded, setLoaded] = useState(false);

  useEffect(() => {
    keepAppOffline();
    void loadStoredState().then(() => setLoaded(true));
  }, []);
  useEffect(() => (loaded ? startUpkeep() : undefined), [loaded]);

  return <QueryClientProvider client={queryClient}>{loaded && children}</QueryClientProvider>;
}
