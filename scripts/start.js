// Opens the app in a browser. Flags go to `expo start`, and one that names a target replaces --web.
import { copyCanvasKit, installMissingPackages, runExpo } from './support/commands.js';

const TARGETS = [
    '--web',
    '-w',
    '--android',
    '-a',
    '--ios',
    '-i',
    '--go',
    '-g',
    '--dev-client',
    '-d',
];

const flags = process.argv.slice(2);
const defaultTarget = flags.some((flag) => TARGETS.includes(flag)) ? [] : ['--web'];

installMissingPackages();
copyCanvasKit();
runExpo(['start', ...defaultTarget, ...flags]);
