import { existsSync } from "node:fs";
import path from "node:path";
import fastifyStatic from "@fastify/static";
import { ApiError, ErrorCode } from "@sambang/domain/errors";

const CONSOLE_DIRECTORY = path.join(import.meta.dirname, "../../../console/dist");
const INDEX_FILE_NAME = "index.html";

export const CONSOLE_NOT_BUILT_MESSAGE =
    'The console is not built, so only the API is available. Run "npm run build" on the server.';

export const isConsoleBuilt = (directory = CONSOLE_DIRECTORY) =>
    existsSync(path.join(directory, INDEX_FILE_NAME));

export const registerConsolePages = async (app, { directory = CONSOLE_DIRECTORY }) => {
    // Vite puts a content hash in the name of every file under assets/.
    await app.register(fastifyStatic, {
        root: path.join(directory, "assets"),
        prefix: "/console/assets/",
        immutable: true,
        maxAge: "1y",
        suppressWarning: true,
    });

    app.get("/", (request, reply) => reply.redirect("/console/"));
    app.get("/console", (request, reply) => reply.redirect("/console/"));
    app.get("/console/*", (request, reply) => {
        if (!isConsoleBuilt(directory)) {
            throw new ApiError(ErrorCode.NOT_FOUND, { message: CONSOLE_NOT_BUILT_MESSAGE });
        }
        return reply.sendFile(INDEX_FILE_NAME, directory, { cacheControl: false });
    });
};
