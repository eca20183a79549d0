// Free of any test runner, so that unit tests, browser tests and benchmarks can all use it.
export * from './faults';
export * from './feed-reader';
export * from './real-meets';
export * from './small-meet';
export * from './stand-in';
export * from './test-store';
