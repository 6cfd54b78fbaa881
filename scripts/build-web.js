import { installMissingPackages } from './support/commands.js';
import { buildWeb } from './support/webBuild.js';

installMissingPackages();
buildWeb();
