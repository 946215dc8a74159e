import assert from "node:assert/strict";
import { test } from "node:test";
import { DEMO_PASSWORD, OTHER_PASSWORD } from "@sambang/dev/logins";
import {
    createStaffClient,
    registerDistributor,
    signInAdmin,
} from "@sambang/dev/testing/adminClient";
import { startTestServer } from "@sambang/dev/testing/testServer";

const server = await startTestServer();

const createOffice = async () => {
    const ownerClient = await registerDistributor(server.url);
    const staffClient = await createStaffClient(ownerClient);
    return { ownerClient, staffClient, staff: staffClient.admin };
};

const resetPassword = (client, { id }) =>
    client.put(`/admin/staff/${id}/password`, { password: OTHER_PASSWORD });

const removeAccount = (client, { id }) => client.delete(`/admin/staff/${id}`);

test("lists the company's own accounts, owner first, without password hashes", async () => {
    await createOffice();
    const { ownerClient, staff } = await createOffice();

    const { rows } = await ownerClient.get("/admin/staff");

    assert.deepEqual(
        rows.map(({ created_at, ...account }) => account),
        [ownerClient.admin, { ...staff, role: "staff" }],
    );
});

test("signs staff in to the owner's company", async () => {
    const { ownerClient, staffClient } = await createOffice();

    assert.deepEqual(staffClient.distributor, ownerClient.distributor);
});

test("refuses an email that has an account, in any letter case", async () => {
    const { ownerClient, staff } = await createOffice();
    const credentials = { email: staff.email.toUpperCase(), password: DEMO_PASSWORD };

    await assert.rejects(ownerClient.post("/admin/staff", credentials), {
        status: 409,
        fields: { email: "An account with this email already exists" },
    });
});

test("accepts only the new password after a reset", async () => {
    const { ownerClient, staff } = await createOffice();

    await resetPassword(ownerClient, staff);

    await assert.doesNotReject(signInAdmin(server.url, { ...staff, password: OTHER_PASSWORD }));
    await assert.rejects(signInAdmin(server.url, staff), { code: "INVALID_CREDENTIALS" });
});

test("refuses the sign-in of a removed account", async () => {
    const { ownerClient, staff } = await createOffice();

    await removeAccount(ownerClient, staff);

    await assert.rejects(signInAdmin(server.url, staff), { code: "INVALID_CREDENTIALS" });
});

test("frees the email of a removed account", async () => {
    const { ownerClient, staff } = await createOffice();

    await removeAccount(ownerClient, staff);

    await assert.doesNotReject(
        ownerClient.post("/admin/staff", { email: staff.email, password: DEMO_PASSWORD }),
    );
});

test("refuses to list accounts for staff", async () => {
    const { staffClient } = await createOffice();

    await assert.rejects(staffClient.get("/admin/staff"), { code: "OWNER_REQUIRED" });
});

test("refuses to create an account for staff", async () => {
    const { staffClient } = await createOffice();

    await assert.rejects(createStaffClient(staffClient), { code: "OWNER_REQUIRED" });
});

for (const [action, changeAccount] of [
    ["a password reset", resetPassword],
    ["a removal", removeAccount],
]) {
    test(`${action} ends the sessions of that account only`, async () => {
        const { ownerClient, staffClient, staff } = await createOffice();

        await changeAccount(ownerClient, staff);

        await assert.rejects(staffClient.get("/admin/session"), { code: "SESSION_EXPIRED" });
        await assert.doesNotReject(ownerClient.get("/admin/session"));
    });

    test(`${action} by staff is refused`, async () => {
        const { staffClient, staff } = await createOffice();

        await assert.rejects(changeAccount(staffClient, staff), { code: "OWNER_REQUIRED" });
    });

    test(`${action} of the owner's account is refused`, async () => {
        const { ownerClient } = await createOffice();

        await assert.rejects(changeAccount(ownerClient, ownerClient.admin), { status: 404 });
    });

    test(`${action} treats another company's account as unknown`, async () => {
        const { staff } = await createOffice();
        const otherOwnerClient = await registerDistributor(server.url);

        await assert.rejects(changeAccount(otherOwnerClient, staff), { status: 404 });
    });
}
