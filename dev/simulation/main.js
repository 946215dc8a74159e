import { parseArgs } from "node:util";
import { OperatorError, runCommand } from "@sambang/server/commands/runCommand";
import { runWithTemporaryServer } from "../testing/temporaryServer.js";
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
    const { scenarioCount, orderCount, counts } = await runWithTemporaryServer(server =>
        runSimulation(server, { ...options, onProgress: printProgress }),
    );
    console.table(Object.fromEntries(Object.entries(counts).sort()));
    console.log(
        `Every invariant held for ${orderCount} orders in ${scenarioCount} scenarios ` +
            `from seed ${options.seed}, in ${Math.round(process.uptime())} s.`,
    );
});
