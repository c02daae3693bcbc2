const config = require('./jest.config')

module.exports = {
  ...config,
  projects: config.projects.map((project) => ({
    ...project,
    testPathIgnorePatterns: ['/node_modules/', '/src/', '/dev/', '/journeys.test'],
  })),
}
