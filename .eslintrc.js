const {readdirSync} = require('node:fs');
const path = require('node:path');

// A layer may import only from the layers after it.
const LAYERS = [
  'navigation',
  'screen',
  'widgets',
  'components',
  'hooks',
  'core',
  'services',
];
const BASE_LAYERS = ['domain', 'utils', 'assets'];

const PHONE_ONLY_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@kingstinct/react-native-healthkit',
  '@react-native-documents/picker',
  'expo-file-system',
  'expo-speech-recognition',
  'react-native-create-thumbnail',
  'react-native-date-picker',
  'react-native-fast-tflite',
  'react-native-health-connect',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-linear-gradient',
  'react-native-pdf',
  'react-native-permissions',
  'react-native-share',
  'react-native-vision-camera*',
  'react-native-webview',
  'react-native-zip-archive',
];

const toSourcePath = directory => `./src/${directory}`;

const layerZones = LAYERS.map((layer, index) => ({
  from: toSourcePath(layer),
  target: [
    ...[...LAYERS.slice(index + 1), ...BASE_LAYERS].map(toSourcePath),
    './editor',
  ],
  message: `${layer} is a higher layer.`,
}));

const featureZones = readdirSync(path.join(__dirname, 'src/screen')).map(
  feature => ({
    target: `./src/screen/${feature}`,
    from: './src/screen',
    except: [`./${feature}`],
    message: 'Features share code through src/widgets.',
  }),
);

const toolingZone = {
  target: ['./src', './editor', './modules', './App.tsx', './index.ts'],
  from: ['./dev', './test', './bench', './scripts'],
  message: 'The phone app ships no tooling.',
};

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['android', 'ios', 'build', 'dist', '*.generated.*'],
  settings: {'import/resolver': {node: {extensions: ['.ts', '.tsx', '.js']}}},
  rules: {
    curly: 'error',
    'import/no-restricted-paths': [
      'error',
      {
        basePath: __dirname,
        zones: [...layerZones, ...featureZones, toolingZone],
      },
    ],
  },
  overrides: [
    {files: ['*.js', 'scripts/**', 'bench/**', 'test/**'], env: {node: true}},
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['test/**'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          {allowExpressions: true},
        ],
      },
    },
    {
      files: ['src/**', 'App.tsx'],
      rules: {
        'no-console': 'error',
        'react-native/no-color-literals': 'error',
        'no-restricted-globals': [
          'error',
          'window',
          'document',
          'navigator',
          'localStorage',
          'crypto',
          'structuredClone',
          'fetch',
          'URL',
        ],
      },
    },
    {
      files: ['src/**', 'App.tsx'],
      excludedFiles: ['src/services/phone/**'],
      rules: {
        'no-restricted-imports': ['error', {patterns: PHONE_ONLY_PACKAGES}],
      },
    },
    {
      files: ['src/domain/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            patterns: [
              'react',
              'react-*',
              'expo',
              'expo-*',
              '@react*',
              '@reduxjs/*',
              ...PHONE_ONLY_PACKAGES,
            ],
          },
        ],
      },
    },
  ],
};
