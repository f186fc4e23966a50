const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['__tests__/**', 'e2e/**', 'benchmarks/**', 'playwright.config.ts'];

/** Each layer, with the layers that it must not import. */
const FORBIDDEN_LAYERS = {
    '{app,providers}/**': [],
    'components/**': ['app', 'providers'],
    'hooks/**': ['app', 'providers', 'components'],
    '{services,stores}/**': ['app', 'providers', 'components', 'hooks', 'native'],
    'native/**': ['app', 'providers', 'components', 'hooks', 'services', 'stores'],
    'domain/**': ['app', 'providers', 'components', 'hooks', 'services', 'stores', 'native'],
    '{index.tsx,config/**,constants/**,locales/**,modules/**}': [],
};

function createLayerConfig([filePattern, forbiddenLayers]) {
    const patterns = [
        { regex: '(^|/)(dev|server)/', message: 'Product code imports nothing from dev/ or server/.' },
        ...forbiddenLayers.map((layer) => ({
            regex: `^(@|\\.\\.)/(\\.\\./)*${layer}/`,
            message: `${filePattern} must not import from ${layer}/.`,
        })),
    ];
    const paths = ['lucide-react-native', 'heroui-native', 'date-fns'].map((name) => ({
        name,
        allowTypeImports: true,
        message: 'Import from a subpath, because Metro bundles everything that an index file exports.',
    }));
    return {
        files: [[filePattern, '**/*.{ts,tsx}']],
        rules: { 'no-restricted-imports': ['error', { patterns, paths }] },
    };
}

module.exports = defineConfig(
    globalIgnores(['server/', 'generated/', '**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/']),
    expoConfig,
    { settings: { 'import/internal-regex': '^@/' } },
    {
        files: ['**/*.{ts,tsx}'],
        extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
        ignores: TEST_FILES,
        languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
        rules: {
            '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
            '@typescript-eslint/no-explicit-any': 'error',
            '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
            '@typescript-eslint/no-non-null-assertion': 'error',
            'import/no-cycle': ['error', { ignoreExternal: true }],
        },
    },
    {
        files: ['**/*.{ts,tsx}'],
        rules: {
            '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
            '@typescript-eslint/no-unused-vars': [
                'error',
                { argsIgnorePattern: '^_', ignoreRestSiblings: true },
            ],
            // package.json overrides this plugin with a version that knows `useEffectEvent`, and Expo's
            // configuration cannot read that version's preset.
            'react-hooks/exhaustive-deps': 'error',
            'react-hooks/rules-of-hooks': 'error',
            'import/order': [
                'error',
                {
                    groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
                    alphabetize: { order: 'asc', caseInsensitive: true },
                    'newlines-between': 'always',
                },
            ],
        },
    },
    Object.entries(FORBIDDEN_LAYERS).map(createLayerConfig),
    { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
);
