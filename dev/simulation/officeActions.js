import { changePriceInTransaction } from "../testing/directChanges.js";
import { expireSessionTokens } from "../testing/expireSessionTokens.js";
import { selectItem } from "./scenarios.js";

const selectPriceItem = ({ priceLists, products }, index) => ({
    priceList: selectItem(priceLists, Math.floor(index / products.length)),
    product: selectItem(products, index),
});

/** What the office and the passing of time do. Each action takes `(company, step)`. */
export const OFFICE_ACTIONS = {
    setPrice: (company, { index, unit_price }) => {
        const { priceList, product } = selectPriceItem(company, index);
        return company.adminClient.setPrice(priceList, product, unit_price);
    },

    editProduct: ({ adminClient, products }, { index, active, tax_rate }) =>
        adminClient.updateProduct(selectItem(products, index), { active, tax_rate }),

    moveCustomer: (company, { index, salespersonIndex, priceListIndex, active }) =>
        company.adminClient.updateCustomer(selectItem(company.customers, index), {
            active,
            price_list_id: selectItem(company.priceLists, priceListIndex).id,
            salesperson_id:
                salespersonIndex === null
                    ? null
                    : selectItem(company.salespeople, salespersonIndex).id,
        }),

    resetDevice: ({ adminClient, salespeople }, { index }) =>
        adminClient.resetDevice(selectItem(salespeople, index)),

    expireTokens: ({ database, salespeople }, { index }) =>
        expireSessionTokens(database, selectItem(salespeople, index)),
};

/** Like a long import: a later change starts, and `syncPhones` runs, before this one commits. */
export const commitPriceLate = async (company, { index, unit_price }, syncPhones) => {
    let laterChange;
    await changePriceInTransaction(
        company.database,
        { ...company, ...selectPriceItem(company, index) },
        {
            unit_price,
            beforeCommit: () => {
                laterChange = OFFICE_ACTIONS.setPrice(company, { index: index + 1, unit_price });
                return syncPhones();
            },
        },
    );
    await laterChange;
};
