import { ApiError } from "@sambang/domain/errors";
import { Piscina } from "piscina";
import { createTooMuchDataError } from "./files/fileErrors.js";

const MAX_THREAD_COUNT = 2;
const MAX_HEAP_MB = 1536;
const IDLE_TIMEOUT_MS = 60_000;

/** Runs imports in worker threads, so that the main thread keeps answering phones. */
export const createImportPool = databaseUrl => {
    const pool = new Piscina({
        filename: new URL("./importWorker.js", import.meta.url).href,
        name: "runImportTask",
        minThreads: 0,
        maxThreads: MAX_THREAD_COUNT,
        idleTimeout: IDLE_TIMEOUT_MS,
        resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
        // By default an idle worker blocks its event loop, and so cannot finish closing a socket.
        atomics: "disabled",
    });

    const runTask = async task => {
        const { report, apiError } = await pool.run({ ...task, databaseUrl }).catch(error => {
            throw error.code === "ERR_WORKER_OUT_OF_MEMORY" ? createTooMuchDataError() : error;
        });
        if (apiError) {
            throw new ApiError(apiError.code, apiError);
        }
        return report;
    };

    return { runTask, close: () => pool.close() };
};
