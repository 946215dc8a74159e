import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";
import { buildServerEnvironment } from "./serverEnvironment.js";

const SERVER_ENTRY_PATH = fileURLToPath(new URL("../../server/src/main.js", import.meta.url));
const LISTENING_PATTERN = /^Sambang is listening on (\S+)$/;

const waitForUrl = childProcess =>
    new Promise((resolve, reject) => {
        createInterface({ input: childProcess.stdout }).on("line", line => {
            const match = line.match(LISTENING_PATTERN);
            if (match) {
                resolve(match[1]);
            }
        });
        childProcess.on("exit", code => reject(new Error(`Server exited with code ${code}`)));
    });

/** Runs the production entry point as a child process, and waits until it listens. */
export const spawnServer = async (databaseUrl, environment) => {
    const childProcess = spawn(process.execPath, [SERVER_ENTRY_PATH], {
        env: { ...process.env, ...buildServerEnvironment(databaseUrl, environment) },
        stdio: ["ignore", "pipe", "inherit"],
    });
    const exitPromise = once(childProcess, "exit");
    return {
        url: await waitForUrl(childProcess),
        childProcess,
        stop: (signal = "SIGTERM") => {
            childProcess.kill(signal);
            return exitPromise;
        },
    };
};
