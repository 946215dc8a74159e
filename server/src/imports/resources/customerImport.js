import { IMPORT_FIELD_LABELS } from "@sambang/domain/imports";
import { CUSTOMER_DEFAULTS, customerFields } from "@sambang/domain/schemas/customer";
import { CellError, quoteText } from "../cells/CellError.js";
import { normalizeKey } from "../cells/cells.js";
import { parseAmountCell } from "../cells/numberParsers.js";
import {
    hasValue,
    parseActiveCell,
    parseCodeCell,
    parseTextCell,
    parseVisitDayCell,
} from "../cells/textParsers.js";
import { listAllCustomers, listAllPriceLists, listAllSalespeople } from "../importQueries.js";
import { KeyIndex } from "../KeyIndex.js";
import { CUSTOMER_COLUMN_NAMES } from "../layout/columnNames.js";
import { findColumnQuestions } from "../layout/findColumnQuestions.js";
import { saveCustomers } from "../saveRecords.js";
import { planRecords } from "./planRecords.js";
import { findChosenPriceList } from "./priceListNames.js";

const MOBILE_NUMBER_WITHOUT_ZERO_PATTERN = /^8\d{8,11}$/;

// A spreadsheet that treats a phone number as a number drops its leading 0 or +.
const parsePhoneCell = (cell, { reader, storedRecord }) => {
    if (!hasValue(cell)) {
        return null;
    }
    const phone = parseCodeCell(cell, "number");
    if ([`0${phone}`, `+${phone}`].includes(storedRecord?.phone)) {
        return storedRecord.phone;
    }
    if (cell.number !== undefined && MOBILE_NUMBER_WITHOUT_ZERO_PATTERN.test(phone)) {
        reader.addWarning("phone", `Read as 0${phone}, because the spreadsheet dropped the 0`);
        return `0${phone}`;
    }
    return phone;
};

const createPriceListParser = priceLists => {
    const priceListIndex = new KeyIndex(priceLists, "name");
    return cell => {
        const priceList = priceListIndex.find(cell.text);
        if (priceList) {
            return priceList.name;
        }
        throw new CellError(
            hasValue(cell)
                ? `No price list is named ${quoteText(cell.text)}. Add it or import its prices first`
                : "Price list is required",
        );
    };
};

const createSalespersonParser = salespeople => {
    const salespersonIndex = new KeyIndex(salespeople, "code");
    const names = salespeople.map(salesperson => normalizeKey(salesperson.name));
    const findByName = ({ text }) => {
        const name = text.toLowerCase();
        if (!names.includes(name)) {
            throw new CellError(`No salesperson has the code or name ${quoteText(text)}`);
        }
        if (names.indexOf(name) !== names.lastIndexOf(name)) {
            throw new CellError(`Several salespeople are named ${quoteText(text)}. Use the code`);
        }
        return salespeople[names.indexOf(name)];
    };
    return cell =>
        hasValue(cell) ? (salespersonIndex.find(cell.text) ?? findByName(cell)).code : null;
};

const createActivePriceListCheck = priceLists => {
    const inactiveNames = new Set(priceLists.filter(list => !list.active).map(list => list.name));
    return (reader, { active, price_list }) => {
        if (active && inactiveNames.has(price_list)) {
            reader.addError(
                "price_list",
                `Price list ${price_list} is deactivated. Choose another`,
            );
        }
    };
};

const planCustomerImport = async (database, distributorId, table, options) => {
    const priceLists = await listAllPriceLists(database, distributorId);
    const salespeople = await listAllSalespeople(database, distributorId);
    return planRecords(table, await listAllCustomers(database, distributorId), {
        noun: "customer",
        keyField: "code",
        requiredFields: ["name", "price_list"],
        fieldLabels: IMPORT_FIELD_LABELS.customers,
        defaults: {
            ...CUSTOMER_DEFAULTS,
            price_list: findChosenPriceList(priceLists, options)?.name,
        },
        schemas: customerFields,
        parsers: {
            name: parseTextCell,
            address: parseTextCell,
            phone: parsePhoneCell,
            price_list: createPriceListParser(priceLists),
            credit_limit: cell => (hasValue(cell) ? parseAmountCell(cell) : null),
            visit_day: cell => (hasValue(cell) ? parseVisitDayCell(cell) : null),
            salesperson_code: createSalespersonParser(salespeople),
            active: parseActiveCell,
        },
        checkRecord: createActivePriceListCheck(priceLists),
    });
};

export const customerImport = {
    columnNames: CUSTOMER_COLUMN_NAMES,
    findQuestions: table => findColumnQuestions(table, IMPORT_FIELD_LABELS.customers, ["code"]),
    planImport: planCustomerImport,
    saveRecords: saveCustomers,
};
