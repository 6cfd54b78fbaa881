// Imports only Node's own modules: it runs before anything is installed.
import { spawnSync } from 'node:child_process';
import { copyFileSync, existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const inRoot = (...parts) => join(ROOT, ...parts);

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

/** Runs a program in the project's folder, and gives its `stdout` if piped. It throws on failure. */
export function run(program, args, options) {
    const { status, error, stdout, stderr } = spawnSync(program, args, {
        cwd: ROOT,
        stdio: 'inherit',
        ...options,
    });
    if (status === 0) return { stdout };
    const output = [error?.message, stdout, stderr].filter(Boolean).join('\n');
    throw new Error(`${[program, ...args].join(' ')} failed\n${output}`);
}

export const runNode = (args, options) => run(process.execPath, args, options);

/** Expo's command line, kept off the network. */
export const runExpo = (args, { env, ...options } = {}) =>
    runNode([inRoot('node_modules/expo/bin/cli'), ...args], {
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, ...env },
        ...options,
    });

/** Installs the packages unless each is there at the exact version that package.json names. */
export function installMissingPackages() {
    const { dependencies, devDependencies } = readJson(inRoot('package.json'));
    const isInstalled = ([name, version]) => {
        const manifest = inRoot('node_modules', name, 'package.json');
        return existsSync(manifest) && readJson(manifest).version === version;
    };
    if (Object.entries({ ...dependencies, ...devDependencies }).every(isInstalled)) return;
    // An archive made by `npm pack` has no lockfile.
    const verb = existsSync(inRoot('package-lock.json')) ? 'ci' : 'install';
    run('npm', [verb, '--include=dev', '--no-audit', '--no-fund'], {
        shell: process.platform === 'win32',
    });
}

/** Skia draws through this file in a browser. Expo serves and exports all that is in public/. */
export function copyCanvasKit() {
    const source = inRoot('node_modules/canvaskit-wasm/bin/full/canvaskit.wasm');
    copyFileSync(source, inRoot('public/canvaskit.wasm'));
}
