import type { FieldValues } from 'react-hook-form'

import type { Topic } from '@/lib/queryClient'

import { type ApiFormOptions, useApiForm } from './useApiForm'
import { useApiMutation } from './useApiMutation'

interface RecordFormOptions<Input extends FieldValues, Output, Result> extends Omit<
  ApiFormOptions<Input, Output, Result>,
  'save'
> {
  /** Undefined for a record that does not exist yet. */
  recordId: string | undefined
  topics: Topic[]
  createRecord(values: Output, idempotencyKey: string): Promise<Result>
  updateRecord(recordId: string, changes: Partial<Output>, values: Output): Promise<Result>
}

/** A form that creates a record, or updates the edited fields of the record `recordId`. */
export function useRecordForm<Input extends FieldValues, Output extends FieldValues, Result>({
  recordId,
  topics,
  createRecord,
  updateRecord,
  ...formOptions
}: RecordFormOptions<Input, Output, Result>) {
  const mutation = useApiMutation(topics, ({ values, changes }: { values: Output; changes: Partial<Output> }, key) =>
    recordId ? updateRecord(recordId, changes, values) : createRecord(values, key),
  )
  return useApiForm({ ...formOptions, save: (values, changes) => mutation.mutateAsync({ values, changes }) })
}
