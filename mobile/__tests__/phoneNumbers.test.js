import { buildCallUrl } from "../src/Formats/phoneNumbers.js";

test.each([
    ["022 555 0142", "tel:0225550142"],
    ["(022) 555-0142", "tel:0225550142"],
    ["+62 22 555 0142", "tel:+62225550142"],
    ["022 555 0142 / 022 555 0143", "tel:0225550142"],
    ["022 555 0142 ext 12", "tel:0225550142"],
    ["ask next door", null],
    [null, null],
])("builds the call URL of %p as %p", (phone, expected) => {
    expect(buildCallUrl(phone)).toBe(expected);
});
