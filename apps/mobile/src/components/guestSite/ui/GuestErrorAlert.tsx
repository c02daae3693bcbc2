import { useTranslation } from 'react-i18next'

import { translateErrorCode } from '@/i18n/errors'

import GuestAlert from './GuestAlert'

/** Shows the text of an error code in the site's language. */
export default function GuestErrorAlert({ code }: { code: string | undefined }) {
  const { t } = useTranslation()
  return code ? <GuestAlert message={translateErrorCode(code, t)} /> : null
}
