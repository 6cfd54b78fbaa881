// Runs the named suites, each a folder of tests/, and reports all that fail.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, openSync, readdirSync, readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { dirname, join } from 'node:path';

import { inRoot, installMissingPackages, runNode } from './support/commands.js';
import { ensureWebBuild } from './support/webBuild.js';

// A browser that draws in software keeps more than one core busy.
const BROWSERS_AT_ONCE = Math.ceil(availableParallelism() * 0.75);
const LOG = inRoot('build/tests.log');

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

async function runBrowserFiles(suite, ending) {
    const { ensureChromium } = await import('./support/chromium.js');
    ensureChromium();
    await ensureWebBuild();
    runTestFiles(suite, BROWSERS_AT_ONCE, ending);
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
    soak: () => runBrowserFiles('soak', '.js'),
};

/** Gives whether all of them passed. */
async function runInTurn(suites) {
    let passed = true;
    for (const suite of suites) {
        console.log(`\n=== tests/${suite} ===`);
        try {
            await SUITES[suite]();
        } catch (error) {
            console.error(`${error.message}\nFailed: tests/${suite}`);
            passed = false;
        }
    }
    return passed;
}

/** The browser's tests spend much of their time waiting, so the others fill the idle cores. */
async function runBesideBrowser(suites) {
    mkdirSync(dirname(LOG), { recursive: true });
    const log = openSync(LOG, 'w');
    const others = spawn(process.execPath, [process.argv[1], ...suites], {
        stdio: ['ignore', log, log],
    });
    const [[status], passed] = await Promise.all([once(others, 'close'), runInTurn(['browser'])]);
    console.log(readFileSync(LOG, 'utf8'));
    return passed && status === 0;
}

installMissingPackages();
const suites = process.argv.slice(2);
const others = suites.filter((suite) => suite !== 'browser');
const isShared = others.length > 0 && others.length < suites.length;
const passed = await (isShared ? runBesideBrowser(others) : runInTurn(suites));
console.log(`\n${suites.join(', ')}: ${passed ? 'no failures' : 'FAILED'}`);
process.exitCode = passed ? 0 : 1;
