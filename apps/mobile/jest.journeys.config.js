const config = require('./jest.config')

module.exports = {
  ...config,
  projects: config.projects.map((project) => ({
    ...project,
    testMatch: ['<rootDir>/acceptance/journeys.test.tsx'],
    testPathIgnorePatterns: ['/node_modules/'],
  })),
}
