import { resources } from './translations'

function listPlaceholders(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, [...new Set(value.match(/\{\{\w+/g))].sort()]]
      : listPlaceholders(value, `${prefix}${key}.`),
  )
}

test.each(['pt-BR', 'es'])('%s has the same keys and placeholders as English, at every depth', (language) => {
  const expected = Object.fromEntries(listPlaceholders(resources.en))

  expect(Object.fromEntries(listPlaceholders(resources[language]))).toEqual(expected)
})
