import { runCommand } from "@sambang/server/commands/runCommand";
import { findChromium } from "./chromium.js";
import { createTemporaryDatabase } from "./databases.js";

// Runs before `npm test`, so that a missing prerequisite is reported once instead of by every test.
await runCommand(async () => {
    const database = await createTemporaryDatabase();
    await database.drop();
    findChromium();
});
