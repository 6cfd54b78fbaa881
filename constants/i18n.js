import { createInstance } from 'i18next';

import strings from './strings/index.js';

// i18next reads "{{" and "$t(" as syntax, also inside a name that it has just filled in. So they
// pass through as Unicode noncharacters, and are put back in the finished sentence.
const BRACE = '\uFDD0';
const DOLLAR = '\uFDD1';

const mask = (text) => text.replace(/\{/g, BRACE).replace(/\$/g, DOLLAR);

const unmask = {
    type: 'postProcessor',
    name: 'unmask',
    process: (text) => text.split(BRACE).join('{').split(DOLLAR).join('$'),
};

export const i18n = createInstance();

i18n.use(unmask).init({
    lng: 'en',
    resources: { en: { translation: strings } },
    initAsync: false,
    interpolation: { escape: mask },
    postProcess: unmask.name,
});
