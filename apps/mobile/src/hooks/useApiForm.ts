import { zodResolver } from '@hookform/resolvers/zod'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { type DefaultValues, type FieldValues, get, type Path, useForm } from 'react-hook-form'
import type { ZodType } from 'zod'

import { RequestError, getErrorCode } from '@/lib/requestError'
import { playSuccessHaptic } from '@/lib/haptics'

/** After this long without a response, the user may submit again. */
export const SLOW_REQUEST_MS = 15_000

export interface ApiFormOptions<Input extends FieldValues, Output, Result> {
  schema: ZodType<Output, Input>
  defaultValues: Input
  /** `changes` holds only the edited fields. Send it in a PATCH, so that a stale form undoes nobody's edit. */
  save(values: Output, changes: Partial<Output>): Promise<Result>
  /** Runs after the form stops guarding against leaving, so it may navigate. */
  onSaved?(result: Result): void
}

/** What FormScreen needs of a form. */
export interface FormController {
  submit(): Promise<void>
  isSaving: boolean
  hasUnsavedChanges: boolean
  /** The code of a failure that belongs to no field. */
  errorCode: string | undefined
}

export function useApiForm<Input extends FieldValues, Output extends FieldValues, Result>({
  schema,
  defaultValues,
  save,
  onSaved,
}: ApiFormOptions<Input, Output, Result>) {
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: defaultValues as DefaultValues<Input>,
  })
  const { dirtyFields, errors, isDirty, isSubmitting } = form.formState
  const [saved, setSaved] = useState<{ result: Result }>()

  const pendingSinceMs = useRef<number | null>(null)
  const handleSaved = useEffectEvent((result: Result) => onSaved?.(result))
  useEffect(() => {
    if (saved) handleSaved(saved.result)
  }, [saved])

  function showError(error: unknown): void {
    const fieldCodes = error instanceof RequestError ? Object.entries(error.fieldCodes) : []
    const knownFieldCodes = fieldCodes.filter(([name]) => get(form.getValues(), name) !== undefined)
    knownFieldCodes.forEach(([name, code]) =>
      form.setError(name as Path<Input>, { message: code }, { shouldFocus: true }),
    )
    if (knownFieldCodes.length === 0) form.setError('root.server', { message: getErrorCode(error) })
  }

  const validateAndSave = form.handleSubmit(async (values) => {
    const changes = Object.fromEntries(Object.entries(values).filter(([name]) => get(dirtyFields, name)))
    try {
      const result = await save(values, changes as Partial<Output>)
      form.reset(form.getValues())
      playSuccessHaptic()
      setSaved({ result })
    } catch (error) {
      showError(error)
    }
  })

  // The return key and a filled-in code also submit, and neither is disabled during a save as the button is.
  async function submit(): Promise<void> {
    if (pendingSinceMs.current !== null && Date.now() - pendingSinceMs.current < SLOW_REQUEST_MS) return
    pendingSinceMs.current = Date.now()
    await validateAndSave().finally(() => (pendingSinceMs.current = null))
  }

  const controller: FormController = {
    submit,
    isSaving: isSubmitting,
    hasUnsavedChanges: isDirty,
    errorCode: errors.root?.server?.message,
  }
  return { ...form, ...controller }
}
