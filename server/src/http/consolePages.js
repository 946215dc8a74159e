import path from "node:path";
import fastifyStatic from "@fastify/static";

export const CONSOLE_DIRECTORY = path.join(import.meta.dirname, "../../../console/dist");

export const registerConsolePages = async app => {
    // Vite puts a content hash in the name of every file under assets/.
    await app.register(fastifyStatic, {
        root: path.join(CONSOLE_DIRECTORY, "assets"),
        prefix: "/console/assets/",
        immutable: true,
        maxAge: "1y",
        suppressWarning: true,
    });

    app.get("/", (request, reply) => reply.redirect("/console/"));
    app.get("/console", (request, reply) => reply.redirect("/console/"));
    app.get("/console/*", (request, reply) =>
        reply.sendFile("index.html", CONSOLE_DIRECTORY, { cacheControl: false }),
    );
};
