// Opens the app in a browser. Flags go to `expo start`, and one that names a target replaces --web.
import { createServer } from 'node:net';
import { parseArgs } from 'node:util';

import { copyCanvasKit, installMissingPackages, runExpo } from './support/commands.js';

const TARGET = /^(--(web|android|ios|go|dev-client)|-[waigd])$/;
const USUAL_PORT = process.env.RCT_METRO_PORT ?? '8081';

const isTaken = (port) =>
    new Promise((resolve) => {
        const probe = createServer().on('error', ({ code }) => resolve(code === 'EADDRINUSE'));
        probe.listen(Number(port), () => probe.close(() => resolve(false)));
    });

const flags = process.argv.slice(2);
const defaultTarget = flags.some((flag) => TARGET.test(flag)) ? [] : ['--web'];
const options = { port: { type: 'string', short: 'p', default: USUAL_PORT } };
const { port } = parseArgs({ options, strict: false }).values;

// Expo would offer the next port, where the browser would show none of the user's projects.
if (await isTaken(port)) {
    console.error(
        `Port ${port} is in use, and the browser keeps your projects under http://localhost:${port}.\n` +
            'If the editor is already running, open that address. Otherwise stop what uses the port,\n' +
            'or run `npm start -- --port NUMBER` for a separate set of projects.',
    );
    process.exit(1);
}

installMissingPackages();
copyCanvasKit();
runExpo(['start', ...defaultTarget, ...flags]);
