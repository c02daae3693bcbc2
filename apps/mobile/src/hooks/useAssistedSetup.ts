import { useQuery } from '@tanstack/react-query'
import { z } from 'zod'

import limits from '@/generated/limits.json'
import {
  buildAssistedSetupQuery,
  buildStaffActionsQuery,
  requestSetup,
  revokeSetup,
  SETUP_SECTIONS,
} from '@/lib/api/assistance'
import { buildTextSchema } from '@/lib/validation'

import { useApiForm } from './useApiForm'
import { useApiMutation } from './useApiMutation'
import { useSite } from './useSite'

const setupRequestSchema = z.object({
  brief: buildTextSchema(limits.SetupJobInputRequest.brief),
  sections: z.array(z.enum(SETUP_SECTIONS)),
})

export function useAssistedSetup() {
  return useQuery(buildAssistedSetupQuery(useSite().id))
}

export function useStaffActions() {
  return useQuery(buildStaffActionsQuery(useSite().id))
}

export function useSetupRequestForm(onSaved: () => void) {
  const site = useSite()
  const request = useApiMutation(['assistance', 'site'], (values: z.output<typeof setupRequestSchema>, key) =>
    requestSetup(site.id, values, key),
  )
  return useApiForm({
    schema: setupRequestSchema,
    defaultValues: { brief: '', sections: [] },
    save: (values) => request.mutateAsync(values),
    onSaved,
  })
}

export function useRevokeSetup() {
  const site = useSite()
  return useApiMutation(['assistance', 'site'], () => revokeSetup(site.id))
}
