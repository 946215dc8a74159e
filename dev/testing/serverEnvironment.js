/** Returns the environment of a test server: loopback, a free port, and one distributor per test. */
export const buildServerEnvironment = (databaseUrl, overrides) => ({
    DATABASE_URL: databaseUrl,
    HOST: "127.0.0.1",
    PORT: "0",
    MAX_REGISTRATIONS_PER_HOUR: "1000000",
    ...overrides,
});
