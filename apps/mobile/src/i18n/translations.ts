import 'intl-pluralrules'

import { getLocales } from 'expo-localization'
import i18next from 'i18next'
import { initReactI18next } from 'react-i18next'

import { createPersistentState } from '@/lib/persistentState'

import { texts as englishTexts } from './locales/en'
import { texts as spanishTexts } from './locales/es'
import { texts as portugueseTexts } from './locales/pt-BR'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishTexts }
  }
}

export const LANGUAGE_NAMES = { 'pt-BR': 'Português', es: 'Español', en: 'English' } as const
export type Language = keyof typeof LANGUAGE_NAMES
export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[]

export const resources = {
  'pt-BR': { translation: portugueseTexts },
  es: { translation: spanishTexts },
  en: { translation: englishTexts },
}

const preferences$ = createPersistentState<{ language: Language | null }>('deviceStorage', 'preferences', {
  language: null,
})

function getDeviceLanguage(): Language {
  const matches = getLocales().map(({ languageCode }) =>
    LANGUAGES.find((language) => language.split('-')[0] === languageCode),
  )
  return matches.find(Boolean) ?? 'en'
}

export function startTranslations(): void {
  void i18next.use(initReactI18next).init({
    resources,
    lng: preferences$.language.peek() ?? getDeviceLanguage(),
    fallbackLng: 'en',
    initAsync: false,
    // Values are rendered as text, and a user's "$t(…)" or "{{…}}" is never evaluated.
    interpolation: { escapeValue: false, skipOnVariables: true },
  })
}

export function getLanguage(): Language {
  return i18next.language as Language
}

export function setLanguage(language: Language): void {
  preferences$.language.set(language)
  void i18next.changeLanguage(language)
}
