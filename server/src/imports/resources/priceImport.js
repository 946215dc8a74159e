import { IMPORT_FIELD_LABELS, PriceUnit, RowResult } from "@sambang/domain/imports";
import { unitPriceField } from "@sambang/domain/schemas/fields";
import { CellError, quoteText, validateCellValue } from "../cells/CellError.js";
import { isDashCell, isFilledCell } from "../cells/cells.js";
import { parseAmountCell } from "../cells/numberParsers.js";
import { listAllPriceLists, listAllPrices, listAllProducts } from "../importQueries.js";
import { KeyIndex } from "../KeyIndex.js";
import { PRICE_COLUMN_NAMES } from "../layout/columnNames.js";
import { findColumnQuestions } from "../layout/findColumnQuestions.js";
import { createDuplicateCheck, planRows } from "../planRows.js";
import { savePrices } from "../saveRecords.js";
import { parseUnknownKeyCell } from "./planRecords.js";
import { convertPrice, parseUnitCell, resolvePriceBasis } from "./priceBasis.js";
import { createPriceListNameReader, findChosenPriceList } from "./priceListNames.js";

const findPriceQuestions = (table, options) => {
    const questions = findColumnQuestions(table, IMPORT_FIELD_LABELS["price-items"], [
        "sku",
        "unit_price",
    ]);
    const { price_unit, includes_tax } = resolvePriceBasis(table, options);
    if (!("price_list" in table.mapping) && !options.price_list_id) {
        questions.price_list_id = "Choose the price list that these prices are for";
    }
    if (price_unit === null) {
        questions.price_unit = "Choose whether the prices are per base unit or per large unit";
    }
    if (includes_tax === null) {
        questions.includes_tax = "Choose whether the prices include tax";
    }
    return questions;
};

const readProduct = (reader, productIndex) =>
    productIndex.find(reader.getCell("sku").text) ??
    reader.readField("sku", cell => {
        const sku = parseUnknownKeyCell(cell, productIndex);
        throw new CellError(sku ? `No product has the SKU ${quoteText(sku)}` : "SKU is required");
    });

/** Returns `{ unit_price, conversion }`, where a null `unit_price` means no price. */
const readPrice = (reader, product, basis) => {
    const price_unit =
        basis.price_unit === PriceUnit.COLUMN
            ? reader.readField("unit", cell => parseUnitCell(cell, product))
            : basis.price_unit;
    return reader.readField("unit_price", cell => {
        if (!isFilledCell(cell)) {
            throw new CellError("Price is required. Type - for a product that has no price");
        }
        if (isDashCell(cell)) {
            return { unit_price: null };
        }
        const price = convertPrice(parseAmountCell(cell), product, { ...basis, price_unit });
        validateCellValue(unitPriceField, price.unit_price);
        return price;
    });
};

const describeResult = (storedPrice, unitPrice) => {
    if (storedPrice === unitPrice) {
        return { result: RowResult.UNCHANGED };
    }
    if (storedPrice === null) {
        return { result: RowResult.CREATED };
    }
    return {
        result: RowResult.UPDATED,
        changes: [{ field: "unit_price", from: storedPrice, to: unitPrice }],
    };
};

const buildPriceKey = (productId, priceListName) => `${productId} ${priceListName}`;

const planPriceImport = async (database, distributorId, table, options) => {
    const priceLists = await listAllPriceLists(database, distributorId);
    const productIndex = new KeyIndex(await listAllProducts(database, distributorId), "sku");
    const storedPrices = new Map();
    for (const price of await listAllPrices(database, distributorId)) {
        storedPrices.set(buildPriceKey(price.product_id, price.price_list), price.unit_price);
    }
    const storedListNames = new Set(priceLists.map(list => list.name));
    const chosenList = findChosenPriceList(priceLists, options);
    const basis = resolvePriceBasis(table, options);
    const readPriceListName = createPriceListNameReader(priceLists);
    const checkDuplicate = createDuplicateCheck("sku");

    const planRow = reader => {
        const price_list = reader.hasColumn("price_list")
            ? readPriceListName(reader)
            : chosenList.name;
        const product = readProduct(reader, productIndex);
        if (!product) {
            return { result: RowResult.INVALID };
        }
        const { id: product_id, name, base_unit } = product;
        const priceKey = buildPriceKey(product_id, price_list);
        if (price_list !== undefined) {
            checkDuplicate(reader, priceKey);
        }
        const price = readPrice(reader, product, basis);
        if (reader.errors.length > 0) {
            return { result: RowResult.INVALID, name };
        }
        return {
            name,
            record: {
                price_list,
                is_new_price_list: !storedListNames.has(price_list),
                product_id,
                base_unit,
                unit_price: price.unit_price,
            },
            conversion: price.conversion,
            ...describeResult(storedPrices.get(priceKey) ?? null, price.unit_price),
        };
    };

    return planRows(table, { keyField: "sku", storedIndex: productIndex, planRow });
};

export const priceImport = {
    columnNames: PRICE_COLUMN_NAMES,
    findQuestions: findPriceQuestions,
    describeOptions: resolvePriceBasis,
    planImport: planPriceImport,
    saveRecords: savePrices,
};
