/** Returns the `unit_price` in `priceList` of each product that matches `query`, by product name. */
export const listUnitPrices = async (adminClient, priceList, query) => {
    const { rows } = await adminClient.get(`/admin/price-lists/${priceList.id}/items`, query);
    return rows.map(item => item.unit_price);
};
