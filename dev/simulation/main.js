import { parseArgs } from "node:util";
import { OperatorError, runCommand } from "@sambang/server/commands/runCommand";
import { readSettings } from "@sambang/server/settings";
import { startServer } from "@sambang/server/startServer";
import { createTemporaryDatabase } from "../databases.js";
import { buildServerEnvironment } from "../testing/serverEnvironment.js";
import { runSimulation } from "./runSimulation.js";

const SCENARIOS_PER_PROGRESS_LINE = 10;

const parseOptions = () => {
    const { values } = parseArgs({
        options: {
            seed: { type: "string", default: "1" },
            orders: { type: "string", default: "100000" },
        },
    });
    const options = { seed: Number(values.seed), minOrderCount: Number(values.orders) };
    if (!Object.values(options).every(Number.isSafeInteger)) {
        throw new OperatorError(
            "Usage: npm run simulate -- [--seed <integer>] [--orders <integer>]",
        );
    }
    return options;
};

const printProgress = ({ scenarioCount, orderCount }) => {
    if (scenarioCount % SCENARIOS_PER_PROGRESS_LINE === 0) {
        console.log(`${scenarioCount} scenarios, ${orderCount} orders`);
    }
};

await runCommand(async () => {
    const options = parseOptions();
    const temporaryDatabase = await createTemporaryDatabase();
    const server = await startServer(readSettings(buildServerEnvironment(temporaryDatabase.url)));
    try {
        const { scenarioCount, orderCount, counts } = await runSimulation(server, {
            ...options,
            onProgress: printProgress,
        });
        console.table(Object.fromEntries(Object.entries(counts).sort()));
        console.log(
            `Every invariant held for ${orderCount} orders in ${scenarioCount} scenarios ` +
                `from seed ${options.seed}, in ${Math.round(process.uptime())} s.`,
        );
    } finally {
        await server.stop();
        await temporaryDatabase.drop();
    }
});
