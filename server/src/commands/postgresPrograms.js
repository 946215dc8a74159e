import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { OperatorError } from "./runCommand.js";

/** Runs one of PostgreSQL's client programs. A failure is an OperatorError with its output. */
export const runProgram = async (program, programArguments, environment) => {
    try {
        await promisify(execFile)(program, programArguments, {
            env: { ...process.env, ...environment },
        });
    } catch (error) {
        const message =
            error.code === "ENOENT"
                ? `${program} is not on PATH. Install PostgreSQL's client programs.`
                : `${program} failed: ${error.stderr?.trim() || error.message}`;
        throw new OperatorError(message, { cause: error });
    }
};

/** Runs a client program that connects to `databaseUrl`. */
export const runDatabaseProgram = (databaseUrl, program, programArguments) => {
    // Every user of the machine can read a command line, so the password goes in the environment.
    const url = new URL(databaseUrl);
    const password = url.searchParams.get("password") ?? decodeURIComponent(url.password);
    url.password = "";
    url.searchParams.delete("password");
    // URLSearchParams writes a space as "+", which libpq does not decode.
    url.search = url.search.replaceAll("+", "%20");
    return runProgram(
        program,
        [`--dbname=${url.href}`, "--no-password", ...programArguments],
        password ? { PGPASSWORD: password } : {},
    );
};
