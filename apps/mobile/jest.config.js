const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@gorhom',
  '@shopify',
]

function describeProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.tsx'],
    testPathIgnorePatterns: ['/node_modules/', '/acceptance/'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
    // The React Native builds of axios and ws need a phone's network stack.
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^axios$': require.resolve('axios'),
      '^ws$': require.resolve('ws'),
    },
  }
}

// With a cold cache, the first test of a worker also compiles every module that it renders.
module.exports = { projects: ['ios', 'android'].map(describeProject), testTimeout: 600_000, maxWorkers: '75%' }
