import { ApiError, ErrorCode } from "@sambang/domain/errors";
import pLimit from "p-limit";
import { Piscina } from "piscina";
import { createFileError, createTooMuchDataError } from "./files/fileErrors.js";

const IDLE_TIMEOUT_MS = 60_000;

export const IMPORT_POOL_LIMITS = {
    maxThreads: 2,
    maxHeapMb: 1536,
    // Includes the wait for a thread, so that the response precedes the console's 5-minute timeout.
    taskTimeoutMs: 4 * 60_000,
    // Each waiting task holds its file in memory.
    maxQueueSize: 30,
};

const createQueueFullError = () =>
    new ApiError(ErrorCode.TOO_MANY_ATTEMPTS, {
        message: "The server is busy with other imports. Try again in a minute.",
    });

// Both limits end the worker. That closes its connection, so PostgreSQL rolls the import back.
const convertWorkerError = error => {
    if (error.code === "ERR_WORKER_OUT_OF_MEMORY") {
        return createTooMuchDataError();
    }
    if (error.name === "AbortError") {
        return createFileError("The import took too long. Try again, or split the file.");
    }
    return error;
};

/** Runs imports in worker threads, so that the main thread keeps answering phones. */
export const createImportPool = (databaseUrl, limits = IMPORT_POOL_LIMITS) => {
    const pool = new Piscina({
        filename: new URL("./importWorker.js", import.meta.url).href,
        name: "runImportTask",
        minThreads: 0,
        maxThreads: limits.maxThreads,
        idleTimeout: IDLE_TIMEOUT_MS,
        resourceLimits: { maxOldGenerationSizeMb: limits.maxHeapMb },
        // By default an idle worker blocks its event loop, and so cannot finish closing a socket.
        atomics: "disabled",
    });

    // Piscina starts no thread for a task in its own queue after a worker has been ended.
    const limitConcurrency = pLimit(limits.maxThreads);

    const runInWorker = (task, signal) =>
        pool.run({ ...task, databaseUrl }, { signal }).catch(error => {
            throw convertWorkerError(error);
        });

    const runTask = async task => {
        if (limitConcurrency.pendingCount >= limits.maxQueueSize) {
            throw createQueueFullError();
        }
        const signal = AbortSignal.timeout(limits.taskTimeoutMs);
        const { report, apiError } = await limitConcurrency(() => runInWorker(task, signal));
        if (apiError) {
            throw new ApiError(apiError.code, apiError);
        }
        return report;
    };

    return { runTask, close: () => pool.close() };
};
