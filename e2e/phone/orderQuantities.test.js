import { screen, userEvent } from "@testing-library/react-native";
import { fillField, pressBackInSheet, tapButton } from "./support/gestures.js";
import { OIL_NAME } from "./support/orderData.js";
import {
    addLine,
    addProduct,
    enterDiscount,
    getSheet,
    openLineSheet,
    startAtOrderEntry,
    tapSheetButton,
} from "./support/orderSteps.js";

const getQuantityField = unit => screen.getByLabelText(`Quantity in ${unit}`);

test("combines the steppers of both units", async () => {
    await startAtOrderEntry();
    await tapButton(`Add 1 ctn of ${OIL_NAME}`);

    await tapButton("One pcs more");

    expect(screen.getByText(/^13 pcs ×/)).toBeOnTheScreen();
});

test("opens a carton when a base unit is taken from it", async () => {
    await startAtOrderEntry();
    await tapButton(`Add 1 ctn of ${OIL_NAME}`);

    await tapButton("One pcs less");

    expect(getQuantityField("ctn")).toHaveDisplayValue("0");
    expect(getQuantityField("pcs")).toHaveDisplayValue("11");
});

test("replaces the quantity with what is typed, and splits it into both units afterwards", async () => {
    await startAtOrderEntry();
    await addProduct();

    await userEvent.type(getQuantityField("pcs"), "150");

    expect(getQuantityField("ctn")).toHaveDisplayValue("12");
    expect(getQuantityField("pcs")).toHaveDisplayValue("6");
});

test("accepts the largest quantity", async () => {
    await startAtOrderEntry();

    await addLine(OIL_NAME, 99_999);

    expect(screen.getByText(/^99,999 pcs ×/)).toBeOnTheScreen();
});

test.each([
    ["pcs", "100000", "Quantity can be at most 99,999 pcs"],
    ["ctn", "8334", "Quantity can be at most 99,999 pcs"],
    ["pcs", "2.5", "Quantity must be a whole number"],
    ["pcs", "-1", "Quantity must be a whole number"],
])("refuses %s typed as %s, and keeps the quantity", async (unit, text, expectedMessage) => {
    await startAtOrderEntry();
    await addLine(OIL_NAME, 3);

    await fillField(`Quantity in ${unit}`, text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByText(/^3 pcs ×/)).toBeOnTheScreen();
});

test("cannot submit once the only quantity is cleared", async () => {
    await startAtOrderEntry();
    await addLine(OIL_NAME, 3);

    await fillField("Quantity in pcs", "");

    expect(screen.getByRole("button", { name: "Submit" })).toBeDisabled();
});

test("keeps the discount when the quantity is cleared and typed again", async () => {
    await startAtOrderEntry();
    await addProduct();
    await enterDiscount("10");

    await fillField("Quantity in pcs", "");
    await fillField("Quantity in pcs", "3");

    expect(screen.getByText("33,750")).toBeOnTheScreen();
});

test("offers Undo when a stepper removes the line", async () => {
    await startAtOrderEntry();
    await tapButton(`Add 1 ctn of ${OIL_NAME}`);
    await tapButton("One ctn less");

    await tapButton("Undo");

    expect(screen.getByText(/^12 pcs ×/)).toBeOnTheScreen();
});

describe("the line sheet", () => {
    beforeEach(async () => {
        await startAtOrderEntry();
        await addProduct();
        await openLineSheet();
    });

    test("previews the line total", async () => {
        await tapSheetButton("One ctn more");
        await tapSheetButton("10%");

        expect(screen.getByLabelText("Line total: Rp 146,250")).toBeOnTheScreen();
    });

    test.each([
        ["101", "Discount can be at most 100"],
        ["2,555", "Discount can have at most 2 decimals"],
        ["-5", "Discount must be at least 0"],
        ["1,2,3", "Discount must be a number from 0 to 100"],
    ])("stays open with an error for a discount of %s", async (text, expectedMessage) => {
        await fillField("Discount in percent", text);

        await tapButton("Done");

        expect(await getSheet().findByText(expectedMessage)).toBeOnTheScreen();
    });

    test("stays open with an error for a quantity of 0", async () => {
        await tapSheetButton("One pcs less");

        await tapButton("Done");

        expect(
            await getSheet().findByText("Enter a quantity, or remove this product"),
        ).toBeOnTheScreen();
    });

    test("keeps what was typed when Android's Back button closes it", async () => {
        await fillField("Discount in percent", "5");

        pressBackInSheet();

        expect(await screen.findByText("5% off")).toBeOnTheScreen();
    });
});
