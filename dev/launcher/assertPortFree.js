import { once } from "node:events";
import { createServer } from "node:net";
import { OperatorError } from "@sambang/server/commands/runCommand";

/** Reports a busy `port` before the demo load and the console build, instead of after them. */
export const assertPortFree = async (host, port) => {
    const server = createServer().listen(port, host);
    try {
        await once(server, "listening");
    } catch (error) {
        throw new OperatorError(
            `Cannot listen on ${host}:${port} (${error.code}). Stop the program that uses this port, ` +
                "or set PORT to another. The phone preview uses the port after PORT.",
        );
    }
    await once(server.close(), "close");
};
