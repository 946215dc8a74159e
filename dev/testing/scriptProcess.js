import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";

/**
 * Runs the Node script at `scriptUrl`. `result` resolves to `{ exitCode, stdout, stderr }` once the
 * script and every child process that shares its output have ended.
 */
export const spawnScript = (scriptUrl, environment) => {
    const childProcess = spawn(process.execPath, [fileURLToPath(scriptUrl)], {
        env: { ...process.env, ...environment },
        stdio: ["ignore", "pipe", "pipe"],
    });
    const output = { stdout: "", stderr: "" };
    childProcess.stdout.setEncoding("utf8").on("data", text => (output.stdout += text));
    childProcess.stderr.setEncoding("utf8").on("data", text => (output.stderr += text));
    const result = once(childProcess, "close").then(([exitCode]) => ({ exitCode, ...output }));

    /** Resolves to the standard output as soon as it includes `text`. */
    const waitForOutput = text =>
        new Promise((resolve, reject) => {
            const checkOutput = () => output.stdout.includes(text) && resolve(output.stdout);
            checkOutput();
            childProcess.stdout.on("data", checkOutput);
            result.then(() => reject(new Error(`Ended before "${text}": ${output.stderr}`)));
        });

    return {
        result,
        waitForOutput,
        stop: (signal = "SIGTERM") => {
            childProcess.kill(signal);
            return result;
        },
    };
};
