/** A failure that the operator can fix. Its message names the cause and the fix. */
export class OperatorError extends Error {}

/** Runs `command`, and exits with only the message, no stack trace, on an OperatorError. */
export const runCommand = async command => {
    try {
        await command();
    } catch (error) {
        if (!(error instanceof OperatorError)) {
            throw error;
        }
        console.error(error.message);
        process.exit(1);
    }
};
