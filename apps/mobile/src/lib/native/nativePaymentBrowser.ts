import { dismissBrowser, openBrowserAsync } from 'expo-web-browser'
import { Platform } from 'react-native'

import type { PaymentBrowser } from '@/lib/services'

let isOpen = false

export const nativePaymentBrowser: PaymentBrowser = {
  async open(url) {
    isOpen = true
    // showInRecents keeps Android's tab alive while the guest approves the payment in a bank's app.
    await openBrowserAsync(url, { showInRecents: true }).finally(() => (isOpen = false))
  },
  close() {
    // On Android only the user can close the tab.
    if (isOpen && Platform.OS === 'ios') void dismissBrowser()
  },
}
