import path from "node:path";
import { OperatorError } from "./runCommand.js";

/** Returns the absolute path of the only argument of `npm run <scriptName>`. */
export const parseFileArgument = scriptName => {
    const commandArguments = process.argv.slice(2);
    if (commandArguments.length !== 1) {
        throw new OperatorError(`Usage: npm run ${scriptName} -- <file>`);
    }
    // npm runs a script in the repository's root, and sets INIT_CWD to the operator's directory.
    return path.resolve(process.env.INIT_CWD ?? "", commandArguments[0]);
};
