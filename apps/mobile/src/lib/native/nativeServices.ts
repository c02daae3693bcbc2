import NetInfo from '@react-native-community/netinfo'
import Constants from 'expo-constants'
import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Alert, Platform } from 'react-native'

import type { Confirmation, Services, SharedFile } from '@/lib/services'

import { scheduleBackgroundTask } from './nativeBackgroundTask'
import NativeDateTimePicker from './NativeDateTimePicker'
import { nativeFiles } from './nativeFiles'
import { nativePaymentBrowser } from './nativePaymentBrowser'
import NativePinMap from './NativePinMap'
import { openEncryptedStorage, secureStorage } from './nativeStorage'

function showConfirmation({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
}: Confirmation): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        { text: confirmLabel, style: isDestructive ? 'destructive' : 'default', onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    )
  })
}

async function shareFile({ name, bytes, mimeType }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, name)
  file.create({ overwrite: true })
  file.write(bytes)
  await shareAsync(file.uri, { mimeType })
}

export function createNativeServices(): Services {
  const { apiOrigin, hasGoogleMapsApiKey } = Constants.expoConfig?.extra ?? {}
  if (typeof apiOrigin !== 'string') throw new Error('API_ORIGIN was not set when the app was built.')

  // NetInfo's own reachability check calls a third party; the HTTP client reports whether the API answers.
  NetInfo.configure({ reachabilityShouldRun: () => false })

  return {
    apiOrigin,
    secureStorage,
    deviceStorage: openEncryptedStorage('device'),
    userStorage: openEncryptedStorage('user'),
    openSocket: (url) => new WebSocket(url),
    subscribeToNetwork: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
    confirmAction: showConfirmation,
    shareFile,
    paymentBrowser: nativePaymentBrowser,
    files: nativeFiles,
    scheduleBackgroundTask,
    DateTimePicker: NativeDateTimePicker,
    // Google Maps crashes on Android without an API key.
    PinMap: Platform.OS === 'ios' || hasGoogleMapsApiKey ? NativePinMap : null,
    push: null,
    billing: null,
  }
}
