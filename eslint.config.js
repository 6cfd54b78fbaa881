import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';

// A folder may import only from those after it.
const FOLDERS = ['screens', 'components', 'hooks', 'viewport', 'data', 'constants', 'engine'];

const zones = FOLDERS.slice(1).map((folder, position) => ({
    target: `./${folder}`,
    from: [...FOLDERS.slice(0, position + 1), 'App.js', 'scripts', 'tests'].map((up) => `./${up}`),
}));

// Hermes is not a browser. These are all the globals beyond the language that React Native gives it
// and that the app may use; worklet runtimes are checked by tests/device/.
const ON_DEVICES =
    /^(AbortController|btoa|console|require|(set|clear)(Timeout|Interval)|(request|cancel)AnimationFrame)$/;
const isLanguage = (name) => name in globals.es2020 && !/^(Atomics|SharedArrayBuffer)$/.test(name);
const NOT_ON_DEVICES = Object.keys({
    ...globals.builtin,
    ...globals.browser,
    ...globals.node,
}).filter((name) => !isLanguage(name) && !ON_DEVICES.test(name));
const NEWER_METHODS = `at toSorted toReversed toSpliced with groupBy fromAsync withResolvers union
    intersection difference isSubsetOf isWellFormed transfer throwIfAborted`.split(/\s+/);

const IN_WORKLET_LOOP = `Program[body.0.directive="worklet"]
    :matches(ForStatement, ForOfStatement, ForInStatement, WhileStatement, DoWhileStatement)`;
const USED_AT_ONCE =
    '[callee.property.name=/^(map|flatMap|filter|some|every|find|findIndex|forEach|reduce|sort|from)$/]';

const HERMES_SYNTAX = [
    {
        selector: `CallExpression > MemberExpression.callee[computed=false][property.name=/^(${NEWER_METHODS.join('|')})$/]`,
        message: 'Hermes may lack this method.',
    },
    {
        selector: `MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/]:not([object.callee.object.name="Object"], [property.name="next"])`,
        message: 'Hermes has no iterator helpers.',
    },
    {
        selector: `${IN_WORKLET_LOOP} :function:not(${USED_AT_ONCE} > *)`.replace(/\s+/g, ' '),
        message:
            'A worklet runs as source, and Hermes gives all turns of a loop the same variables.',
    },
];

export default defineConfig([
    { ignores: ['dist/', 'build/', '.expo/', 'android/', 'ios/'] },
    expoConfig,
    {
        rules: {
            'import/no-restricted-paths': ['error', { zones }],
            'import/no-cycle': ['error', { ignoreExternal: true }],
            'no-unused-vars': 'error',
            'prefer-const': 'error',
            eqeqeq: 'error',
        },
    },
    {
        files: ['App.js', 'index.js', ...FOLDERS.map((folder) => `${folder}/**`)],
        ignores: ['**/*.web.js', 'viewport/worker/workerEntry.js'],
        rules: {
            'no-restricted-globals': ['error', ...NOT_ON_DEVICES],
            'no-restricted-syntax': ['error', ...HERMES_SYNTAX],
        },
    },
    {
        files: ['engine/**'],
        rules: {
            'no-restricted-imports': [
                'error',
                {
                    patterns: [
                        {
                            regex: '^(?!\\.|fflate$)',
                            message: 'The engine runs unchanged on Node, Hermes and in browsers.',
                        },
                    ],
                },
            ],
        },
    },
    {
        files: ['scripts/**', 'tests/**'],
        languageOptions: { globals: { Buffer: 'readonly' } },
        // Node runs these, so Metro never has to inline their environment variables.
        rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
    },
]);
