const path = require('node:path')

const BACKGROUND_COLOR = '#FCFAF6'
const LANGUAGES = ['pt-BR', 'es', 'en']
const APPLICATION_ID = 'com.convidalia.app'

/** Returns the Expo config for the project in `projectRoot`: this directory, or an entry point under dev/. */
module.exports = ({ projectRoot }) => {
  const resolvePath = (filePath) => `./${path.relative(projectRoot, path.join(__dirname, filePath))}`
  const apiOrigin = process.env.API_ORIGIN && new URL(process.env.API_ORIGIN).origin
  const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY

  return {
    name: 'Convidalia',
    slug: 'convidalia',
    scheme: 'convidalia',
    version: require('./package.json').version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    backgroundColor: BACKGROUND_COLOR,
    icon: resolvePath('assets/icon.png'),
    locales: Object.fromEntries(
      LANGUAGES.map((language) => [language, resolvePath(`assets/locales/${language}.json`)]),
    ),
    ios: { bundleIdentifier: APPLICATION_ID },
    android: {
      package: APPLICATION_ID,
      // The cache's key stays in this device's keystore, so a restored backup could not be read.
      allowBackup: false,
      // Expo's template declares it, and the app draws over no other app.
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
      adaptiveIcon: { foregroundImage: resolvePath('assets/adaptive-icon.png'), backgroundColor: '#141B2D' },
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      [
        'expo-splash-screen',
        { image: resolvePath('assets/splash.png'), imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
      ],
      ['expo-localization', { supportedLocales: LANGUAGES }],
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
      [
        'expo-image-picker',
        {
          photosPermission: require('./assets/locales/en.json').ios.NSPhotoLibraryUsageDescription,
          cameraPermission: false,
          microphonePermission: false,
        },
      ],
      'expo-background-task',
      ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
    ],
    extra: { apiOrigin, hasGoogleMapsApiKey: Boolean(googleMapsApiKey) },
  }
}
