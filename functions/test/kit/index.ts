// Shared by the server's tests, the browser tests and the benchmarks, so it uses no test runner.
export * from './call';
export * from './make';
export * from './reads';
