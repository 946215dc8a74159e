import { execFileSync } from "node:child_process";
import { mkdirSync, readFileSync, rmSync, statSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import { assertNoDevSources } from "./assertNoDevSources.js";

const MOBILE_DIRECTORY = path.join(import.meta.dirname, "..");
const PLATFORMS = ["android", "ios"];

// The executables in the hermes-compiler package, by host. There is none for Linux on Arm.
const HERMESC_PATHS = {
    "darwin-arm64": "osx-bin/hermesc",
    "darwin-x64": "osx-bin/hermesc",
    "linux-x64": "linux64-bin/hermesc",
    "win32-x64": "win64-bin/hermesc.exe",
};

const require = createRequire(import.meta.url);
const cliPath = path.join(path.dirname(require.resolve("react-native/package.json")), "cli.js");

const runProgram = (executablePath, programArguments) =>
    execFileSync(executablePath, programArguments, { cwd: MOBILE_DIRECTORY, stdio: "inherit" });

const createBundle = platform => {
    const outputDirectory = path.join(MOBILE_DIRECTORY, "dist", platform);
    const bundlePath = path.join(outputDirectory, "index.bundle");
    const sourceMapPath = `${bundlePath}.map`;
    rmSync(outputDirectory, { recursive: true, force: true });
    mkdirSync(outputDirectory, { recursive: true });
    runProgram(process.execPath, [
        cliPath,
        "bundle",
        `--platform=${platform}`,
        "--entry-file=index.js",
        "--dev=false",
        "--minify=false",
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${sourceMapPath}`,
        `--assets-dest=${outputDirectory}`,
    ]);
    return { bundlePath, sourceMap: JSON.parse(readFileSync(sourceMapPath, "utf8")) };
};

const compileBundle = bundlePath => {
    const host = `${process.platform}-${process.arch}`;
    if (!HERMESC_PATHS[host]) {
        console.warn(`Did not compile ${bundlePath}: React Native has no hermesc for ${host}.`);
        return;
    }
    const hermescPath = require.resolve(`hermes-compiler/hermesc/${HERMESC_PATHS[host]}`);
    const bytecodePath = `${bundlePath}.hbc`;
    runProgram(hermescPath, ["-O", "-w", "-emit-binary", "-out", bytecodePath, bundlePath]);
    console.log(`Compiled ${bytecodePath} (${statSync(bytecodePath).size} bytes)`);
};

for (const platform of PLATFORMS) {
    const { bundlePath, sourceMap } = createBundle(platform);
    assertNoDevSources(sourceMap);
    compileBundle(bundlePath);
}
