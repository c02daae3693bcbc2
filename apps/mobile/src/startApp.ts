import { startTranslations } from '@/i18n/translations'
import { sendQueuedUploads } from '@/lib/api/uploadWorker'
import { watchConnectivity } from '@/lib/connectivity'
import { restorePersistentStates } from '@/lib/persistentState'
import { installServices, type Services } from '@/lib/services'
import { restoreSession } from '@/lib/session'

/** Prepares everything that lives outside React. A background task runs after this too, with no screen mounted. */
export function startApp(services: Services): void {
  installServices(services)
  restorePersistentStates()
  restoreSession()
  startTranslations()
  watchConnectivity()
  services.scheduleBackgroundTask(sendQueuedUploads)
}
