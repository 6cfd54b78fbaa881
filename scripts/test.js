// Runs the named suites, each a folder of tests/, and reports all that fail.
import { existsSync, readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';

import { inRoot, installMissingPackages, runNode } from './support/commands.js';
import { ensureWebBuild } from './support/webBuild.js';

// A browser that draws in software keeps two cores busy.
const BROWSERS_AT_ONCE = Math.ceil(availableParallelism() / 2);

const filesOf = (suite, ending) =>
    readdirSync(inRoot('tests', suite), { recursive: true })
        .filter((path) => path.endsWith(ending))
        .sort()
        .map((path) => join('tests', suite, path));

const runTestFiles = (suite, atOnce, ending = '.test.js') =>
    runNode([
        '--test',
        '--test-reporter=spec',
        `--test-concurrency=${atOnce}`,
        ...filesOf(suite, ending),
    ]);

async function runBrowserFiles(suite, atOnce = BROWSERS_AT_ONCE, ending) {
    const { ensureChromium } = await import('./support/chromium.js');
    ensureChromium();
    await ensureWebBuild();
    runTestFiles(suite, atOnce, ending);
}

async function runSharedFiles() {
    if (existsSync(inRoot('../shared'))) await runBrowserFiles('shared');
    else
        console.log(
            'Skipped: these tests read public sample files from ../shared, which is absent.',
        );
}

const SUITES = {
    engine: () => runTestFiles('engine', availableParallelism()),
    device: () => runNode([inRoot('node_modules/jest/bin/jest.js')]),
    browser: () => runBrowserFiles('browser'),
    shared: runSharedFiles,
    soak: () => runBrowserFiles('soak', BROWSERS_AT_ONCE + 1, '.js'),
};

installMissingPackages();
const failed = [];
for (const suite of process.argv.slice(2)) {
    console.log(`\n=== tests/${suite} ===`);
    try {
        await SUITES[suite]();
    } catch (error) {
        console.error(error.message);
        failed.push(suite);
    }
}
console.log(failed.length > 0 ? `\nFailed: ${failed.join(', ')}` : '\nAll suites passed.');
process.exitCode = failed.length > 0 ? 1 : 0;
