// Free of any test runner, so that unit tests, browser tests and benchmarks can all use it.
export * from './faults';
export * from './real-meets';
export * from './stand-in';
export * from './test-store';
