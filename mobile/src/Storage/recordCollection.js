/**
 * Stores each record under its own key. A manifest lists the ids of the current records, which are
 * the only ones that start-up reads. The others are archived, and are read by id.
 */
export const createRecordCollection = (storage, name) => {
    const manifestKey = `${name}-manifest`;
    const recordPrefix = `${name}/`;
    const getRecordKey = id => recordPrefix + id;
    const mapByRecordKey = records =>
        Object.fromEntries(records.map(record => [getRecordKey(record.id), record]));

    let currentIds = new Set();

    /** Returns those of `ids` that exist and are readable. */
    const readRecords = async ids => {
        const values = await storage.readValues(ids.map(getRecordKey));
        return values.filter((value, index) => value?.id === ids[index]);
    };

    const readManifest = async () => {
        const manifest = (await storage.readValue(manifestKey)) ?? [];
        if (Array.isArray(manifest)) {
            return manifest;
        }
        // Without a readable manifest, any stored record may be a current one.
        const keys = await storage.listKeys();
        return keys
            .filter(key => key.startsWith(recordPrefix))
            .map(key => key.slice(recordPrefix.length));
    };

    const writeWithManifest = async (ids, values) => {
        const manifest = ids.size === currentIds.size ? {} : { [manifestKey]: [...ids] };
        await storage.writeValues({ ...values, ...manifest });
        currentIds = ids;
    };

    return {
        readRecords,

        /** Must run before any write. An unreadable record stays in storage and in the manifest. */
        readCurrentRecords: async () => {
            currentIds = new Set(await readManifest());
            const records = await readRecords([...currentIds]);
            return { records, unreadableCount: currentIds.size - records.length };
        },

        /** `otherValues` maps other storage keys to values to write in the same transaction. */
        writeCurrentRecords: (records, otherValues) =>
            writeWithManifest(new Set([...currentIds, ...records.map(record => record.id)]), {
                ...mapByRecordKey(records),
                ...otherValues,
            }),

        /** Never overwrites a current record. */
        writeArchivedRecords: records =>
            storage.writeValues(mapByRecordKey(records.filter(({ id }) => !currentIds.has(id)))),

        archiveRecords: ids => {
            const remainingIds = new Set(currentIds);
            ids.forEach(id => remainingIds.delete(id));
            return writeWithManifest(remainingIds, {});
        },

        /** Never deletes a current record. */
        deleteArchivedRecords: ids =>
            storage.removeValues(ids.filter(id => !currentIds.has(id)).map(getRecordKey)),
    };
};
