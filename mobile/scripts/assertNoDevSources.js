import path from "node:path";

const DEV_DIRECTORY = path.join(import.meta.dirname, "../../dev/");

/** Throws when `sourceMap`, whose `sources` are absolute paths, names a file under dev/. */
export const assertNoDevSources = sourceMap => {
    const devSources = sourceMap.sources.filter(source => source.startsWith(DEV_DIRECTORY));
    if (devSources.length > 0) {
        throw new Error(`The release bundle contains files from dev/: ${devSources.join(", ")}`);
    }
};
