import { createFieldError } from "@sambang/domain/errors";
import { priceListNameField } from "@sambang/domain/schemas/priceList";
import { CellError, quoteText } from "../cells/CellError.js";
import { parseTextCell } from "../cells/textParsers.js";
import { KeyIndex } from "../KeyIndex.js";

const nameField = priceListNameField.label("Price list");

/** Returns the price list of the `price_list_id` option, or undefined without that option. */
export const findChosenPriceList = (priceLists, { price_list_id }) => {
    const priceList = priceLists.find(({ id }) => id === price_list_id);
    if (price_list_id && !priceList) {
        throw createFieldError("price_list_id", "Price list does not exist");
    }
    return priceList;
};

const removePunctuation = name =>
    name
        .normalize("NFKC")
        .toLowerCase()
        .replace(/[\s.,_-]/g, "");

/**
 * Returns a function that reads a row's price list name, in the spelling of the stored list or of
 * the first row that names it. A slip such as "Grosir." is an error, not a second list.
 */
export const createPriceListNameReader = priceLists => {
    const storedIndex = new KeyIndex(priceLists, "name");
    const knownNames = new Map(priceLists.map(({ name }) => [removePunctuation(name), name]));

    const parseNewName = cell => {
        const name = parseTextCell(cell);
        const knownName = knownNames.get(removePunctuation(name)) ?? name;
        if (knownName.toLowerCase() !== name.toLowerCase()) {
            throw new CellError(
                `${quoteText(name)} is also spelled ${quoteText(knownName)}. Use one spelling`,
            );
        }
        knownNames.set(removePunctuation(name), knownName);
        return knownName;
    };

    return reader =>
        storedIndex.find(reader.getCell("price_list").text)?.name ??
        reader.readField("price_list", parseNewName, nameField);
};
