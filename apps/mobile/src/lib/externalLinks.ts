import { Linking } from 'react-native'

import { showErrorToast } from './feedback'

/** Opens `url` in another app. A tablet without a dialler, for example, rejects a tel: URL. */
export function openExternalUrl(url: string): void {
  Linking.openURL(url).catch(showErrorToast)
}
