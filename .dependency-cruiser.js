const TEST_FILE = '\\.test\\.tsx?$';

/** The other directories of src/ that each directory may import. */
const ALLOWED_IMPORTS = {
  domain: [],
  services: ['domain'],
  database: ['domain'],
  actions: ['database', 'services', 'domain'],
  hooks: ['actions', 'database', 'services', 'domain'],
  ui: ['domain'],
  features: ['hooks', 'ui', 'actions', 'database', 'services', 'domain'],
  platform: ['services', 'domain'],
  app: ['features', 'hooks', 'ui', 'actions', 'database', 'services', 'domain'],
};

const NATIVE_SERVICE_PACKAGES = [
  '@kingstinct/react-native-healthkit',
  '@react-native-community/netinfo',
  '@sayem314/react-native-keep-awake',
  'react-native-background-fetch',
  'react-native-config',
  'react-native-file-access',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-notifications',
  'react-native-watch-connectivity',
];

const rules = [
  { name: 'no-cycles', from: {}, to: { circular: true } },
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
    name: `${directory}-import-direction`,
    from: { path: `^src/${directory}/`, pathNot: TEST_FILE },
    to: { path: '^src/', pathNot: `^src/(${[directory, ...allowedDirectories].join('|')})/` },
  })),
  {
    name: 'entry-import-direction',
    from: { path: '^index\\.js$' },
    to: { path: '^src/', pathNot: '^src/(app|platform)/' },
  },
  {
    name: 'contracts-import-direction',
    from: { path: '^contracts/', pathNot: TEST_FILE },
    to: { path: '^src/', pathNot: '^src/domain/' },
  },
  {
    name: 'no-contracts-below-services',
    from: { path: '^src/(domain|database|ui)/', pathNot: TEST_FILE },
    to: { path: '^contracts/' },
  },
  {
    name: 'no-imports-between-features',
    from: { path: '^src/features/([^/]+)/' },
    to: { path: '^src/features/', pathNot: '^src/features/$1/' },
  },
  {
    name: 'no-development-code-in-the-app',
    from: { path: '^(src/|contracts/|index\\.js)', pathNot: TEST_FILE },
    to: { path: '^(dev|test|server)/' },
  },
  {
    name: 'no-development-code-in-the-server',
    from: { path: '^server/src/', pathNot: TEST_FILE },
    to: {
      pathNot: '^(server/src|contracts|src/domain|node_modules)/',
      dependencyTypesNot: ['core'],
    },
  },
  {
    name: 'native-services-only-in-platform',
    from: { pathNot: '^src/platform/' },
    to: { path: `node_modules/(${NATIVE_SERVICE_PACKAGES.join('|')})/` },
  },
  {
    name: 'watermelondb-only-in-database',
    from: { path: '^src/', pathNot: ['^src/database/', '[dD]atabaseAdapter'] },
    to: { path: 'node_modules/@nozbe/watermelondb/' },
  },
];

module.exports = {
  forbidden: rules.map(rule => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
