import { OperatorError } from "@sambang/server/commands/runCommand";
import { startPreview } from "../preview/startPreview.js";

/** Starts the phone preview on the port after `serverPort`, or on any free port when that is 0. */
export const startPreviewOnNextPort = async (serverUrl, serverPort) => {
    const port = serverPort === 0 ? 0 : serverPort + 1;
    try {
        return await startPreview({ serverUrl, port });
    } catch (error) {
        // Vite replaces EADDRINUSE with an error that has only this message.
        if (error.message !== `Port ${port} is already in use`) {
            throw error;
        }
        throw new OperatorError(
            `Cannot start the phone preview on port ${port}, the one after PORT. ` +
                "Stop the program that uses this port, or set PORT to the first of two free ports.",
        );
    }
};
