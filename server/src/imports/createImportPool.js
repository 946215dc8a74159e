import { ApiError, ErrorCode } from "@sambang/domain/errors";
import { Piscina } from "piscina";
import { createTooMuchDataError } from "./files/fileErrors.js";

const MAX_THREAD_COUNT = 2;
const MAX_HEAP_MB = 1536;
const IDLE_TIMEOUT_MS = 60_000;
const TASK_TIMEOUT_MS = 4 * 60_000;

// Each waiting task holds its file in memory.
const MAX_QUEUE_SIZE = 30;

// Both errors end the worker. That closes its connection, so PostgreSQL rolls the import back.
const isLimitError = error =>
    error.code === "ERR_WORKER_OUT_OF_MEMORY" || error.name === "AbortError";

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
        if (pool.queueSize >= MAX_QUEUE_SIZE) {
            throw new ApiError(ErrorCode.TOO_MANY_ATTEMPTS, {
                message: "The server is busy with other imports. Try again in a minute.",
            });
        }
        const { report, apiError } = await pool
            .run({ ...task, databaseUrl }, { signal: AbortSignal.timeout(TASK_TIMEOUT_MS) })
            .catch(error => {
                throw isLimitError(error) ? createTooMuchDataError() : error;
            });
        if (apiError) {
            throw new ApiError(apiError.code, apiError);
        }
        return report;
    };

    return { runTask, close: () => pool.close() };
};
