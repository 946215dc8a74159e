import { screen } from "@testing-library/react-native";
import { Keyboard, TextInput } from "react-native";
import { tapButton } from "./support/gestures.js";
import { addProduct, startAtOrderEntry, startAtVisit } from "./support/orderSteps.js";

test("closes the keyboard when another screen opens", async () => {
    await startAtVisit();
    const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");

    await tapButton("Take order");
    await screen.findByLabelText("Search products");

    expect(dismissKeyboard).toHaveBeenCalled();
});

test("blurs a quantity field when its row collapses", async () => {
    await startAtOrderEntry();
    await addProduct();

    await tapButton("In order 1");

    const blurredInputs = TextInput.prototype.blur.mock.contexts;
    expect(blurredInputs.map(input => input.props["aria-label"])).toContain("Quantity in pcs");
});
