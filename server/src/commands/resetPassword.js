import { nanoid } from "nanoid";
import { lockAdminByEmail } from "../accounts/adminQueries.js";
import { resetPassword } from "../auth/adminPasswords.js";
import { connectDatabase } from "../database/connectDatabase.js";
import { runTransaction } from "../database/transactions.js";
import { readSettings } from "../settings.js";
import { OperatorError, runCommand } from "./runCommand.js";

await runCommand(async () => {
    const email = process.argv[2]?.trim().toLowerCase();
    if (!email) {
        throw new OperatorError("Usage: npm run reset-password -- <email>");
    }
    const database = await connectDatabase(readSettings(process.env).databaseUrl);
    // The password is generated, so that it never appears in shell history or the process list.
    const password = nanoid();
    await runTransaction(database, async transaction => {
        const admin = await lockAdminByEmail(transaction, email);
        if (!admin) {
            throw new OperatorError(`No console account has the email ${email}.`);
        }
        await resetPassword(transaction, admin, password);
    });
    await database.end();
    console.log(`New password for ${email}: ${password}`);
});
