// Runs a module on the real Hermes of hermes-engine-cli. That is older than React Native's, so the
// app's Babel preset is set for the older engine.
import { transformFileSync } from '@babel/core';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const BINARIES = {
    'linux x64': 'linux64-bin/hermes',
    'darwin x64': 'osx-bin/hermes',
    'win32 x64': 'win64-bin/hermes.exe',
};
const MACHINE = `${process.platform} ${process.arch}`;

/** Why Hermes cannot run on this machine, or false if it can. */
export const LACKS_HERMES =
    !(MACHINE in BINARIES) && `NOT RUN: hermes-engine-cli has no Hermes for ${MACHINE}`;

const { resolve } = createRequire(import.meta.url);

const BABEL = {
    configFile: false,
    presets: [
        [
            resolve('babel-preset-expo'),
            { unstable_transformProfile: 'hermes-v0', enableBabelRuntime: false },
        ],
    ],
    caller: { name: 'metro', platform: 'android', engine: 'hermes', isDev: false },
};

const locate = (name, from) =>
    name === 'fflate' ? resolve('fflate/browser') : join(dirname(from), name);

function bundle(entry) {
    const paths = [entry];
    const modules = [];
    for (const path of paths) {
        const numbered = (_, name) => {
            const target = locate(name, path);
            if (!paths.includes(target)) paths.push(target);
            return `load(${paths.indexOf(target)})`;
        };
        const { code } = transformFileSync(path, BABEL);
        const linked = code.replace(/\brequire\(["']([^"']+)["']\)/g, numbered);
        modules.push(`function (exports) {${linked}\n}`);
    }
    // React Native's clearTimeout takes null, and this shell's does not.
    return `var clearOnly = clearTimeout;
        clearTimeout = function (id) { if (typeof id === 'number') clearOnly(id); };
        var global = this, loaded = [], modules = [${modules.join(',\n')}];
        function load(at) {
            if (!loaded[at]) modules[at](loaded[at] = {});
            return loaded[at];
        }`;
}

/** What the default export of the module at `url` gives or promises for `input`, through JSON. */
export function runOnHermes(url, input) {
    const folder = mkdtempSync(join(tmpdir(), 'hermes-'));
    const script = join(folder, 'bundle.js');
    try {
        writeFileSync(
            script,
            `${bundle(fileURLToPath(url))}
            Promise.resolve(${JSON.stringify(input)}).then(load(0).default).then(
                function (value) { print(JSON.stringify({ value: value })); },
                function (error) { print(JSON.stringify({ error: error.stack })); });`,
        );
        const hermes = resolve(`hermes-engine-cli/${BINARIES[MACHINE]}`);
        const { value, error } = JSON.parse(execFileSync(hermes, ['-O', '-w', script]));
        if (error) throw new Error(`On Hermes: ${error}`);
        return value;
    } finally {
        rmSync(folder, { recursive: true });
    }
}
