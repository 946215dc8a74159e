import { UNREADABLE } from "./jsonStorage.js";

/**
 * Stores a Map whose keys are UUIDs, split by id prefix into `bucketCount` (at most 256) values, so
 * that none nears Android's 2 MB limit and a change rewrites only its own bucket.
 */
export const createBucketTable = (storage, name, bucketCount) => {
    const cursorKey = `${name}/cursor`;
    const bucketKeys = Array.from({ length: bucketCount }, (_, index) => `${name}/${index}`);
    const getBucketKey = id => bucketKeys[parseInt(id.slice(0, 2), 16) % bucketCount];

    /** Returns `{ records, cursor }`. The cursor is null if a value is missing or unreadable. */
    const readTable = async () => {
        const [cursor, ...buckets] = await storage.readValues([cursorKey, ...bucketKeys]);
        const readableBuckets = buckets.filter(Array.isArray);
        const isComplete = cursor !== UNREADABLE && readableBuckets.length === bucketCount;
        // concat is faster than flat, and Home waits for this read.
        const records = new Map([].concat(...readableBuckets));
        return { records, cursor: isComplete ? cursor : null };
    };

    const writeBuckets = (keys, { records, cursor }) => {
        const buckets = Object.fromEntries(keys.map(key => [key, []]));
        records.forEach((record, id) => buckets[getBucketKey(id)]?.push([id, record]));
        return storage.writeValues({ ...buckets, [cursorKey]: cursor });
    };

    // Both writes take the whole table, and store its rows and cursor in one transaction.
    return {
        readTable,
        writeTable: table => writeBuckets(bucketKeys, table),
        writeChanges: (table, changedIds) => writeBuckets(changedIds.map(getBucketKey), table),
    };
};
