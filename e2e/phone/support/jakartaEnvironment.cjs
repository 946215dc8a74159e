const { testEnvironment } = require("@react-native/jest-preset");

const ReactNativeEnvironment = require(testEnvironment);

/** Runs a test file in Jakarta time. A test cannot set TZ itself: its `process.env` is a copy. */
module.exports = class JakartaEnvironment extends ReactNativeEnvironment {
    previousTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

    async setup() {
        process.env.TZ = "Asia/Jakarta";
        await super.setup();
    }

    async teardown() {
        process.env.TZ = this.previousTimeZone;
        await super.teardown();
    }
};
