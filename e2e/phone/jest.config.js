import mobileConfig from "@sambang/mobile/jest.config.cjs";

export default {
    ...mobileConfig,
    globalSetup: "./support/globalSetup.cjs",
    globalTeardown: "./support/globalTeardown.cjs",
    setupFilesAfterEnv: ["./support/configureTests.js"],
    // With a cold cache, the first render in each worker also transforms React Native.
    testTimeout: 180_000,
    clearMocks: true,
    maxWorkers: 2,
};
