import fc from "fast-check";
import { runScenario } from "./runScenario.js";
import { createScenarioArbitrary } from "./scenarios.js";

const STEPS_PER_SCENARIO = 300;

const createCounts = () => {
    const totals = {};
    return {
        totals,
        increment: name => {
            totals[name] = (totals[name] ?? 0) + 1;
        },
    };
};

/**
 * Runs the scenarios of `seed`, `seed + 1` and so on, until phones have queued `minOrderCount`
 * orders. Throws, with the scenario's seed, when an invariant does not hold.
 */
export const runSimulation = async (server, { seed, minOrderCount, onProgress }) => {
    const arbitrary = createScenarioArbitrary(STEPS_PER_SCENARIO);
    const counts = createCounts();
    let scenarioCount = 0;
    let orderCount = 0;
    while (orderCount < minOrderCount) {
        const scenarioSeed = seed + scenarioCount;
        // Real requests overlap differently in each run, so a failing scenario cannot be shrunk.
        const [scenario] = fc.sample(arbitrary, { seed: scenarioSeed, numRuns: 1, unbiased: true });
        orderCount += await runScenario(server, scenario, counts).catch(cause => {
            throw new Error(`The scenario with seed ${scenarioSeed} failed`, { cause });
        });
        scenarioCount += 1;
        onProgress?.({ scenarioCount, orderCount });
    }
    return { scenarioCount, orderCount, counts: counts.totals };
};
