import NetInfo from '@react-native-community/netinfo';

/** Tells whether the device is on any network: at once, and again whenever it changes networks. */
export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  // The default probe calls an outside host, and a stadium's own network may have no internet.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let known: string | undefined;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    const network = `${type} ${isConnected}`;
    if (network === known) return;
    known = network;
    onChange(isConnected !== false);
  });
}
