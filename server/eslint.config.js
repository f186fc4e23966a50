import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import tseslint from 'typescript-eslint';

const ENTRY_LAYER_IMPORTS = ['**/*.routes.js', '**/*.jobs.js', '**/jobs/**', '**/website/**', '**/app.js'];

/** A later `no-restricted-imports` entry replaces an earlier one, so each repeats the rule for all of `src`. */
function restrictImports(...patterns) {
    const developmentCode = {
        group: ['**/dev/**', '**/test/**', '**/scripts/**'],
        message: 'Product code must not import development code.',
    };
    return { 'no-restricted-imports': ['error', { patterns: [developmentCode, ...patterns] }] };
}

export default defineConfig(
    globalIgnores(['dist', '.media']),
    js.configs.recommended,
    tseslint.configs.strictTypeChecked,
    tseslint.configs.stylisticTypeChecked,
    {
        languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
        plugins: { 'import-x': importX },
        settings: {
            'import-x/extensions': ['.ts', '.tsx'],
            'import-x/resolver-next': [createTypeScriptImportResolver()],
        },
        rules: {
            eqeqeq: 'error',
            'no-undef': 'off',
            'import-x/no-cycle': ['error', { ignoreExternal: true }],
            '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
            '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
            '@typescript-eslint/no-unused-vars': [
                'error',
                { argsIgnorePattern: '^_', ignoreRestSiblings: true },
            ],
        },
    },
    { files: ['src/**'], rules: restrictImports() },
    {
        files: ['src/modules/**'],
        ignores: ['**/*.routes.ts', '**/*.schemas.ts'],
        rules: restrictImports({
            group: [...ENTRY_LAYER_IMPORTS, '**/http/**', 'express'],
            message: 'Services must not import routes, job handlers, the website or HTTP code.',
        }),
    },
    {
        files: ['src/db/**', 'src/integrations/**'],
        rules: restrictImports({
            group: [...ENTRY_LAYER_IMPORTS, '**/http/**', '**/modules/**'],
            allowTypeImports: true,
            message: 'The database and integration layers may import only types from the layers above them.',
        }),
    },
    {
        files: ['test/**', 'benchmarks/**', '**/*.js'],
        extends: [tseslint.configs.disableTypeChecked],
        rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
    },
);
