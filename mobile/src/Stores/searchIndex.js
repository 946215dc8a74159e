const NON_ASCII_PATTERN = /[^ -~]/;
const COMBINING_MARKS_PATTERN = /[\u0300-\u036f]/g;

// Hermes implements normalize() with a slow platform call, so ASCII text skips it.
const normalizeText = text =>
    (NON_ASCII_PATTERN.test(text)
        ? text.normalize("NFD").replace(COMBINING_MARKS_PATTERN, "")
        : text
    ).toLowerCase();

const indexCache = new WeakMap();

const getSearchIndex = (records, codeField) => {
    if (!indexCache.has(records)) {
        const entries = Array.from(records.values(), record => ({
            record,
            searchText: normalizeText(`${record.name}\n${record[codeField]}`),
        }));
        entries.sort((first, second) => (first.searchText < second.searchText ? -1 : 1));
        indexCache.set(records, {
            sortedRecords: entries.map(entry => entry.record),
            searchTexts: entries.map(entry => entry.searchText),
        });
    }
    return indexCache.get(records);
};

const searchRecords = (records, codeField, query) => {
    const { sortedRecords, searchTexts } = getSearchIndex(records, codeField);
    // The longest word excludes the most records, so the other words are rarely compared.
    const [longestWord, ...otherWords] = normalizeText(query)
        .trim()
        .split(/\s+/)
        .sort((first, second) => second.length - first.length);
    const hasOtherWords = text => otherWords.every(word => text.includes(word));
    return sortedRecords.filter(
        (_, index) =>
            searchTexts[index].includes(longestWord) &&
            (otherWords.length === 0 || hasOtherWords(searchTexts[index])),
    );
};

// Both searches take a store's `records`, ignore case, accents and word order, and sort by name.
// An empty query returns every record. The index is built once for each Map.

export const searchProducts = (products, query) => searchRecords(products, "sku", query);

export const searchCustomers = (customers, query) => searchRecords(customers, "code", query);
