import { execFile } from "node:child_process";
import { promisify } from "node:util";

const REPOSITORY_URL = new URL("../../", import.meta.url);

/** Runs `npm run <scriptName> -- <commandArguments>` with `environment`. Rejects when it fails. */
export const runOperatorCommand = (scriptName, commandArguments, environment) =>
    promisify(execFile)("npm", ["run", "--silent", scriptName, "--", ...commandArguments], {
        cwd: REPOSITORY_URL,
        env: { ...process.env, ...environment },
    });
