import { OperatorError } from "@sambang/server/commands/runCommand";
import which from "which";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome", "google-chrome-stable"];

/** Returns the path of the executable at CHROMIUM_PATH, or else of the first Chromium on PATH. */
export const findChromium = () => {
    const configuredPath = process.env.CHROMIUM_PATH;
    const executablePath = (configuredPath ? [configuredPath] : EXECUTABLE_NAMES)
        .map(name => which.sync(name, { nothrow: true }))
        .find(Boolean);
    if (!executablePath) {
        throw new OperatorError(
            configuredPath
                ? `CHROMIUM_PATH is ${configuredPath}, which is not an executable. Correct or unset it.`
                : "Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.",
        );
    }
    return executablePath;
};

/** Returns the options for Playwright's `chromium.launch`. */
export const getChromiumLaunchOptions = () => ({
    executablePath: findChromium(),
    args: ["--disable-gpu", "--disable-quic"],
});
