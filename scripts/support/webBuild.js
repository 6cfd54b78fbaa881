import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { copyCanvasKit, inRoot, ROOT, runExpo } from './commands.js';
import { writeServiceWorker } from './offlineBuild.js';

export const DIST = inRoot('dist');

const STAMP = inRoot('build/web-sources');
const LOCK = inRoot('build/web-lock');
const NOT_SOURCES =
    /^(\.|(node_modules|dist|build|docs|tests|scripts|android|ios)$)|\.(md|wasm|log|tgz)$/;

function hashSources(folder = ROOT, hash = createHash('sha1')) {
    for (const entry of readdirSync(folder, { withFileTypes: true })) {
        if (NOT_SOURCES.test(entry.name)) continue;
        const path = join(folder, entry.name);
        if (entry.isDirectory()) hashSources(path, hash);
        else if (entry.isFile()) hash.update(path).update(readFileSync(path));
    }
    return hash;
}

const sourceStamp = () => hashSources().digest('hex');

export function buildWeb(options) {
    const stamp = sourceStamp();
    rmSync(STAMP, { force: true });
    copyCanvasKit();
    runExpo(['export', '--platform', 'web', '--max-workers', '2'], {
        env: { WEB_BASE_URL: '.' },
        ...options,
    });
    writeServiceWorker(DIST);
    mkdirSync(inRoot('build'), { recursive: true });
    writeFileSync(STAMP, stamp);
}

function lockHolderIsGone() {
    try {
        process.kill(Number(readFileSync(LOCK, 'utf8')), 0);
        return false;
    } catch (error) {
        return error.code === 'ESRCH';
    }
}

async function takeLock() {
    mkdirSync(inRoot('build'), { recursive: true });
    for (;;) {
        try {
            return writeFileSync(LOCK, String(process.pid), { flag: 'wx' });
        } catch (error) {
            if (error.code !== 'EEXIST') throw error;
        }
        if (lockHolderIsGone()) rmSync(LOCK, { force: true });
        await sleep(200);
    }
}

/** Builds dist/ unless it matches the sources. Of processes that ask at once, one builds. */
export async function ensureWebBuild() {
    await takeLock();
    try {
        const isBuilt = existsSync(STAMP) && existsSync(join(DIST, 'index.html'));
        if (!isBuilt || readFileSync(STAMP, 'utf8') !== sourceStamp()) buildWeb({ stdio: 'pipe' });
    } finally {
        rmSync(LOCK, { force: true });
    }
}
