import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const WORKSPACES = ['core', 'server', 'app', 'console'];
const TOOLING_DIRECTORIES = ['dev', 'test', 'bench'];
const INTL_CLASSES_MISSING_IN_HERMES = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

/** Forbids `files` in `workspace` to import tooling, any workspace but core, or `extraPatterns`. */
function restrictImports(workspace, files, extraPatterns = []) {
  const otherWorkspaces = WORKSPACES.filter(name => name !== workspace && name !== 'core').join(
    '|',
  );
  const patterns = [
    {
      regex: `^(\\.\\./)+(${TOOLING_DIRECTORIES.join('|')})/`,
      message: 'Product source must not import dev/, test/ or bench/.',
    },
    {
      regex: `^(@gareichi/|(\\.\\./)+)(${otherWorkspaces})/`,
      message: 'A workspace may import only @gareichi/core.',
    },
    ...extraPatterns,
  ];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.cache/',
    '**/.expo/',
    '.data/',
    'app/android/',
    'app/ios/',
    'test-results/',
  ]),
  js.configs.recommended,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', { max: 350, skipBlankLines: true, skipComments: true }],
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['{core,server,app,console}/src/**/*.{ts,tsx}'],
    rules: { 'no-console': 'error', '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['{app,console}/src/**/*.{ts,tsx}', 'dev/**/*.tsx'],
    extends: [reactHooks.configs.flat.recommended],
  },
  ...WORKSPACES.map(workspace => restrictImports(workspace, [`${workspace}/**/*.{js,ts,tsx}`])),
  restrictImports(
    'core',
    ['core/src/**/*.ts'],
    [{ regex: '^node:', message: 'core performs no I/O and also runs on Hermes.' }],
  ),
  restrictImports(
    'app',
    ['app/src/domain/**/*.{ts,tsx}'],
    [
      {
        regex: '^(\\.\\./)+(data|presentation)/|^react-native',
        message: 'domain must not import data, presentation or React Native.',
      },
    ],
  ),
  restrictImports(
    'app',
    ['app/src/data/**/*.{ts,tsx}'],
    [{ regex: '^(\\.\\./)+presentation/', message: 'data must not import presentation.' }],
  ),
  restrictImports(
    'app',
    ['app/src/presentation/**/*.{ts,tsx}'],
    [
      {
        regex: '^(\\.\\./)+data/',
        message: 'presentation receives data services from App.tsx through context.',
      },
    ],
  ),
  {
    files: ['{app,core}/src/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...INTL_CLASSES_MISSING_IN_HERMES.map(property => ({
          object: 'Intl',
          property,
          message: 'Hermes does not implement it.',
        })),
      ],
    },
  },
  {
    files: ['app/src/**/*.tsx'],
    rules: {
      // `count && <View />` renders 0 outside <Text>.
      '@typescript-eslint/strict-boolean-expressions': [
        'error',
        { allowNumber: false, allowNullableBoolean: true, allowNullableString: true },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXElement:not([openingElement.name.name=/Text$/]) > JSXText[value=/\\S/]',
          message: 'Raw text outside <Text> crashes on a phone.',
        },
      ],
    },
  },
);
