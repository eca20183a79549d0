// A browser has no keychain, so the origin's own storage stands in.
export { default as secrets } from '@react-native-async-storage/async-storage';
