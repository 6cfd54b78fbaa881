import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';

// A folder may import only from those after it.
const FOLDERS = ['screens', 'components', 'hooks', 'viewport', 'data', 'constants', 'engine'];

const zones = FOLDERS.slice(1).map((folder, position) => ({
    target: `./${folder}`,
    from: [...FOLDERS.slice(0, position + 1), 'App.js', 'scripts', 'tests'].map((up) => `./${up}`),
}));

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
