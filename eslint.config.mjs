import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const NO_DEVELOPMENT_CODE = {
  regex: '^(\\.{1,2}/)+(dev|tests)/',
  message: 'Shipped code does not import dev/ or tests/.',
};
const NO_LARGE_INDEX = {
  regex: '^(lucide-react-native|victory-native)$',
  message: 'The index adds megabytes to the bundle. Import the icon or component by its path.',
};
const NO_NATIVE_ADAPTERS = {
  regex: '/platform/native/',
  message: 'Use the port from the platform object. Only entry points import adapters.',
};
const NO_REACT = {
  regex: '^(react|react-native|react-redux)$',
  message: 'This layer also runs without React.',
};
const NO_REDUX = { regex: '^(@reduxjs/|redux)', message: 'src/utils does not use Redux.' };

function forbidLayers(...layers) {
  return {
    regex: `^(\\.\\./)+(${layers.join('|')})/`,
    message: 'Imports point one way: views, then components and hooks, then store, then utils.',
  };
}

function restrictImports(files, ...patterns) {
  return {
    files,
    rules: {
      'no-restricted-imports': ['error', { patterns: [NO_DEVELOPMENT_CODE, NO_LARGE_INDEX, ...patterns] }],
    },
  };
}

export default defineConfig(
  globalIgnores(['android', 'ios', 'server', 'output', 'vendor', 'coverage', 'src/utils/api/schema.d.ts']),
  js.configs.recommended,
  {
    rules: {
      curly: 'error',
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'max-lines': ['error', 300],
      'no-warning-comments': 'error',
    },
  },
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  { files: ['index.js'], languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } } },
  {
    files: ['{src,modules,dev}/**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.recommendedTypeChecked, reactHooks.configs.flat.recommended],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // The code base has no `this`, so a method is as safe to pass as a function.
      '@typescript-eslint/unbound-method': 'off',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['tests/**/*.{ts,tsx,mts}', '*.mts'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // Jest's mock factories cannot use imports, and Playwright's fixtures must destructure their first argument.
      '@typescript-eslint/no-require-imports': 'off',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  restrictImports(['index.js', 'modules/**/*.ts']),
  restrictImports(['src/**'], NO_NATIVE_ADAPTERS),
  restrictImports(['src/{components,hooks}/**'], NO_NATIVE_ADAPTERS, forbidLayers('views')),
  restrictImports(
    ['src/store/**'],
    NO_NATIVE_ADAPTERS,
    NO_REACT,
    forbidLayers('views', 'components', 'hooks'),
  ),
  restrictImports(
    ['src/utils/**'],
    NO_NATIVE_ADAPTERS,
    NO_REACT,
    NO_REDUX,
    forbidLayers('views', 'components', 'hooks', 'store'),
  ),
  restrictImports(['src/utils/platform/**'], NO_REDUX, forbidLayers('views', 'components', 'hooks', 'store')),
);
