import { fork } from "node:child_process";
import { OperatorError } from "@sambang/server/commands/runCommand";

/**
 * Starts watchConsole.js and waits for its first build. It is a child process because a Vite build
 * sets NODE_ENV to "production", which would change the preview's development server.
 */
export const startConsoleBuild = () =>
    new Promise((resolve, reject) => {
        const childProcess = fork(new URL("watchConsole.js", import.meta.url));
        childProcess.on("message", resolve);
        childProcess.on("exit", () =>
            reject(new OperatorError("Cannot build the console. Fix the error above.")),
        );
    });
