import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';

import { inRoot } from './commands.js';

const WORKER = 'serviceWorker.js';
const NOT_FETCHED = [WORKER, 'metadata.json'];

// Many servers redirect index.html to its folder, and a page cannot start from a stored redirect.
const addressOf = (file) => (file === 'index.html' ? './' : file.replaceAll(sep, '/'));

/** Gives the service worker of a web build the list of its files, and a version that they decide. */
export function writeServiceWorker(folder) {
    const files = readdirSync(folder, { recursive: true })
        .filter((file) => !NOT_FETCHED.includes(file) && statSync(join(folder, file)).isFile())
        .sort();
    const hash = createHash('sha1');
    for (const file of files) hash.update(file).update(readFileSync(join(folder, file)));
    const lines = [
        `const VERSION = '${hash.digest('hex')}';`,
        `const FILES = ${JSON.stringify(files.map(addressOf))};`,
        readFileSync(inRoot('public', WORKER), 'utf8'),
    ];
    writeFileSync(join(folder, WORKER), lines.join('\n'));
}
