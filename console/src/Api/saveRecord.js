import { api } from "./client.js";

/**
 * Creates a record at `path` when `record` has no id. Otherwise sends only the fields of `input`
 * that differ from `record`, so that a colleague's change to another field is kept.
 */
export const saveRecord = async (path, record, input) => {
    if (!record?.id) {
        return api.post(path, input);
    }
    const changes = Object.entries(input).filter(([field, value]) => value !== record[field]);
    if (changes.length === 0) {
        return record;
    }
    return api.patch(`${path}/${record.id}`, Object.fromEntries(changes));
};
