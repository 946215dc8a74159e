import { MAX_NAME_LENGTH } from "@sambang/domain/limits";
import { expectAccessible, expectNoHorizontalScroll } from "./support/accessibility.js";
import { chooseRowAction, clickButton, failRequests, getRow } from "./support/actions.js";
import { downloadFromMenu } from "./support/downloads.js";
import { expect, PHONE_VIEWPORT, test } from "./support/fixtures.js";

// `recordKey` names the page's record in the `companyWithPhone` fixture.
const PAGES = [
    { path: "customers", recordKey: "customer", actionLabels: ["Edit", "Deactivate"] },
    { path: "products", recordKey: "product", actionLabels: ["Edit"] },
    { path: "price-lists", recordKey: "priceList", actionLabels: ["Rename", "Copy", "Deactivate"] },
    {
        path: "salespeople",
        recordKey: "salesperson",
        actionLabels: ["Edit", "Set PIN", "Reset device", "Disable"],
    },
];

const downloadSemicolonCsv = async page => {
    const { bytes } = await downloadFromMenu(page, "Download", "CSV with semicolons");
    return bytes.toString();
};

for (const { path, recordKey, actionLabels } of PAGES) {
    test.describe(path, () => {
        test("is accessible when empty", async ({ page, adminClient }) => {
            await page.goto(`${adminClient.serverUrl}/console/${path}`);
            await page.getByText(/^No .* yet$/).waitFor();

            await expectAccessible(page);
        });

        test("is accessible when filled", async ({ page, companyWithPhone }) => {
            await page.goto(path);
            await getRow(page, companyWithPhone[recordKey].name).waitFor();

            await expectAccessible(page);
        });

        test("fits the longest name on a phone", async ({ page, companyWithPhone }) => {
            const name = "W".repeat(MAX_NAME_LENGTH);
            await companyWithPhone.adminClient.patch(
                `/admin/${path}/${companyWithPhone[recordKey].id}`,
                { name },
            );
            await page.setViewportSize(PHONE_VIEWPORT);

            await page.goto(path);
            await getRow(page, name).waitFor();

            await expectNoHorizontalScroll(page);
        });

        for (const actionLabel of actionLabels) {
            test(`has an accessible ${actionLabel} dialog`, async ({ page, companyWithPhone }) => {
                await page.goto(path);
                await chooseRowAction(page, companyWithPhone[recordKey].name, actionLabel);
                await page.getByRole("dialog").waitFor();

                await expectAccessible(page);
            });
        }
    });
}

test.describe("download", () => {
    for (const [path, recordKey] of [
        ["customers", "customer"],
        ["products", "product"],
    ]) {
        test(`saves the ${path} in the chosen format`, async ({ page, company }) => {
            await page.goto(path);

            expect(await downloadSemicolonCsv(page)).toContain(`;${company[recordKey].name};`);
        });
    }

    test("saves only the prices of the open list", async ({ page, company }) => {
        const retailList = await company.adminClient.createPriceList({ name: "Retail" });
        await company.adminClient.setPrice(retailList, company.product, 14_000);
        await page.goto(`price-lists/${retailList.id}`);

        const csvText = await downloadSemicolonCsv(page);

        expect(csvText).toContain("14000");
        expect(csvText).not.toContain("Wholesale");
    });

    test("shows the server's message when it fails", async ({ page, company }) => {
        await failRequests(page, "/admin/downloads/price-items");
        await page.goto(`price-lists/${company.priceList.id}`);

        await clickButton(page, "Download");
        await page.getByRole("menuitem", { name: "Excel workbook" }).click();

        await expect(page.getByRole("alert")).toContainText("Something went wrong on the server");
    });
});
