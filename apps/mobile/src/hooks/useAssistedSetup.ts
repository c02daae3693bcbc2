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
  const request = useApiMutation(['assistance', 'site'], (values: z.output<typeof setupRequestSchema>, key) => requestSetup(site.id, values, key))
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
