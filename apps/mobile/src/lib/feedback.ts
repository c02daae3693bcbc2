import { observable } from '@legendapp/state'
import { setStringAsync } from 'expo-clipboard'
import { t } from 'i18next'
import { AccessibilityInfo, Share } from 'react-native'

import { translateError } from '@/i18n/errors'

import { playSuccessHaptic } from './haptics'
import { type Confirmation, getServices } from './services'

export interface Toast {
  text: string
  isError: boolean
  onPress?(): void
}

export const toast$ = observable<{ current: Toast | null }>({ current: null })

function publishToast(toast: Toast): void {
  toast$.set({ current: toast })
  AccessibilityInfo.announceForAccessibility(toast.text)
}

export function showToast(text: string, onPress?: () => void): void {
  playSuccessHaptic()
  publishToast({ text, isError: false, onPress })
}

/** Reports a failed action that has no form to show its error in. */
export function showErrorToast(error: unknown): void {
  publishToast({ text: translateError(error), isError: true })
}

export function confirmAction(
  options: Pick<Confirmation, 'title' | 'message' | 'confirmLabel'> & Partial<Confirmation>,
): Promise<boolean> {
  return getServices().confirmAction({ cancelLabel: t('common.cancel'), isDestructive: true, ...options })
}

export function shareText(message: string): void {
  Share.share({ message }).catch(showErrorToast)
}

export async function copyText(text: string): Promise<void> {
  await setStringAsync(text)
  showToast(t('common.copied'))
}
