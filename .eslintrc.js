/** What each folder of `src/` may import, besides `types` and `utils`. */
const layers = {
  types: [],
  utils: [],
  theme: [],
  locales: [],
  device: [],
  analysis: [],
  commands: [],
  networking: [],
  database: [],
  recorder: ['database', 'analysis'],
  files: ['database', 'analysis', 'theme', 'locales'],
  store: ['recorder', 'database', 'files', 'analysis', 'commands'],
  hooks: ['store', 'analysis', 'commands', 'theme'],
  components: ['hooks', 'theme', 'analysis', 'commands'],
  screens: ['components', 'hooks', 'theme', 'analysis', 'commands'],
  routes: ['screens', 'components', 'hooks', 'theme'],
};

/** The folders that may use React. All others also run in plain Node. */
const visual = ['device', 'hooks', 'components', 'screens', 'routes'];

/** A folder is reached by climbing exactly as far as the importing file is deep. */
const importDirections = (layer, depth) => {
  const allowed = [layer, 'types', 'utils', ...layers[layer]];
  const others = [...Object.keys(layers), 'services']
    .filter(other => !allowed.includes(other))
    .map(other => '../'.repeat(depth) + other);
  return {
    files: [`src/${layer}/${'*/'.repeat(depth - 1)}*.{ts,tsx}`],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: visual.includes(layer)
            ? []
            : ['react', 'react-native'].map(name => ({
                name,
                allowTypeImports: true,
              })),
          patterns: [
            { group: ['**/dev/**'], message: 'The app does not know dev/.' },
            {
              group: others,
              allowTypeImports: true,
              message: `${layer}/ imports only ${allowed.join(', ')}.`,
            },
          ],
        },
      ],
    },
  };
};

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['out/', 'android/', 'ios/'],
  env: { es2021: true },
  rules: { 'no-void': ['error', { allowAsStatement: true }] },
  overrides: [
    {
      files: ['{src,dev,bench}/**/*.{ts,tsx}'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/ban-ts-comment': 'error',
        '@typescript-eslint/consistent-type-imports': 'error',
      },
    },
    { files: ['src/**'], rules: { 'no-console': 'error' } },
    {
      files: ['{dev,bench,__tests__}/**'],
      env: { node: true, browser: true },
    },
    ...Object.keys(layers).flatMap(layer =>
      [1, 2, 3, 4].map(depth => importDirections(layer, depth)),
    ),
  ],
};
