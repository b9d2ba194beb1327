const DEV_AND_TEST = ['**/dev/**', '**/test/**', '**/e2e/**'];
const SCREENS = ['**/screens/**', '**/navigation/**'];
const NATIVE_ADAPTERS = ['**/adapters/native/**', '**/adapters/native'];

const forbidImports = (files, patterns) => ({
  files,
  excludedFiles: ['*.test.*'],
  rules: {'no-restricted-imports': ['error', {patterns}]},
});

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    'build',
    'server/.venv',
    'src/api/generated.ts',
    'test-results',
  ],
  rules: {
    'react/react-in-jsx-scope': 'off',
    // Prettier writes {' '} for a space left between two tags, and only the preview tolerates it.
    'no-restricted-syntax': [
      'error',
      {
        selector:
          ":matches(JSXElement[openingElement.name.name!='Text'], JSXFragment) > JSXExpressionContainer > Literal[value=' ']",
        message: 'A phone refuses text outside <Text>.',
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {files: ['server/**/*.js'], env: {browser: true, es2022: true}},
    // Imports point one way: screens, then components, then the store and API, then the rest.
    forbidImports(['App.tsx', 'src/**'], [...DEV_AND_TEST, ...NATIVE_ADAPTERS]),
    forbidImports(['index.js'], DEV_AND_TEST),
    forbidImports(
      ['src/components/**', 'src/context/**'],
      [...DEV_AND_TEST, ...NATIVE_ADAPTERS, ...SCREENS],
    ),
    forbidImports(
      ['src/store/**', 'src/api/**'],
      [...DEV_AND_TEST, ...NATIVE_ADAPTERS, ...SCREENS, '**/components/**'],
    ),
    forbidImports(
      ['src/adapters/*.ts', 'src/theme/**', 'src/utils/**'],
      [
        ...DEV_AND_TEST,
        ...NATIVE_ADAPTERS,
        ...SCREENS,
        '**/components/**',
        '**/store/**',
      ],
    ),
  ],
};
