import { useApiQuery } from "../../Api/queries.js";
import { SETUP_STEPS } from "./setupSteps.js";

const buildSetup = progress => {
    const steps = SETUP_STEPS.map(step => ({ ...step, isDone: progress[step.key] }));
    return {
        steps,
        nextStep: steps.find(step => !step.isDone),
        doneCount: steps.filter(step => step.isDone).length,
    };
};

/** `data` is `{ steps, nextStep, doneCount }`, without `nextStep` when the setup is complete. */
export const useSetupQuery = options =>
    useApiQuery("/setup-progress", undefined, { select: buildSetup, ...options });
