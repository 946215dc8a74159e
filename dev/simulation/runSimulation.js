import fc from "fast-check";
import { runScenario } from "./runScenario.js";
import { createScenarioArbitrary } from "./scenarios.js";

const STEPS_PER_SCENARIO = 300;

// Each scenario registers its own distributor, so several can share the server.
const PARALLEL_SCENARIO_COUNT = 4;

const scenarioArbitrary = createScenarioArbitrary(STEPS_PER_SCENARIO);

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
    const counts = createCounts();
    const progress = { scenarioCount: 0, orderCount: 0 };
    let nextSeed = seed;
    let failure = null;

    const runScenarios = async () => {
        while (!failure && progress.orderCount < minOrderCount) {
            const scenarioSeed = nextSeed++;
            // Real requests overlap differently in each run, so a failing scenario is not shrunk.
            const [scenario] = fc.sample(scenarioArbitrary, {
                seed: scenarioSeed,
                numRuns: 1,
                unbiased: true,
            });
            try {
                const orderCount = await runScenario(server, scenario, counts);
                progress.orderCount += orderCount;
                progress.scenarioCount += 1;
                onProgress?.(progress);
            } catch (cause) {
                failure ??= new Error(`The scenario with seed ${scenarioSeed} failed`, { cause });
            }
        }
    };

    await Promise.all(Array.from({ length: PARALLEL_SCENARIO_COUNT }, runScenarios));
    if (failure) {
        throw failure;
    }
    return { ...progress, counts: counts.totals };
};
