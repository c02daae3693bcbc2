import { router } from 'expo-router'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { showToast } from '@/lib/feedback'
import { getServices, type PushMessage } from '@/lib/services'

import { useIsSignedIn } from './useUser'

function openScreen(message: PushMessage): void {
  router.navigate(message.type === 'message' ? '/messages' : `/support/${message.ticketId}`)
}

/** A tapped notification opens its screen. One that arrives with the app in the foreground becomes a toast that does. */
export function usePush(): void {
  const { t } = useTranslation()
  const isSignedIn = useIsSignedIn()

  useEffect(() => {
    const { push } = getServices()
    if (!push || !isSignedIn) return
    void push.register()
    return push.onMessage((message) => {
      if (message.wasOpened) openScreen(message)
      else showToast(t(`common.push.${message.type}`), () => openScreen(message))
    })
  }, [isSignedIn, t])
}
