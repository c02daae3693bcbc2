import { useMutation, useQuery } from '@tanstack/react-query'
import { z } from 'zod'

import limits from '@/generated/limits.json'
import { type BankDetails, buildBankAccountQuery, requestBankAccountCode, saveBankAccount } from '@/lib/api/payouts'
import { getBankFormats } from '@/lib/bankFormats'
import { buildTextSchema, emailCodeFormSchema, requiredValueSchema } from '@/lib/validation'

import { useApiForm } from './useApiForm'
import { useApiMutation } from './useApiMutation'
import { useBalance } from './usePayouts'
import { useSite } from './useSite'
import { useUser } from './useUser'

const bankLimits = limits.BankDetailsRequest

/** The masked account. It is undefined without an account, and after a start without a connection. */
export function useBankAccount() {
  const hasBankAccount = useBalance().data?.has_bank_account === true
  return useQuery({ ...buildBankAccountQuery(useSite().id), enabled: hasBankAccount }).data
}

/** The server checks the details, then e-mails the code that confirms them. */
export function useBankCodeRequest() {
  const site = useSite()
  return useMutation({ mutationFn: (details: BankDetails) => requestBankAccountCode(site.id, details) })
}

export function useBankDetailsForm(onCodeSent: (details: BankDetails) => void) {
  const { hasBranch } = getBankFormats(useSite().country_code)
  const codeRequest = useBankCodeRequest()
  return useApiForm({
    schema: z.object({
      holder: buildTextSchema(bankLimits.holder),
      tax_id: buildTextSchema(bankLimits.tax_id),
      bank: buildTextSchema(bankLimits.bank),
      branch: hasBranch ? requiredValueSchema : z.string(),
      account: buildTextSchema(bankLimits.account),
      account_type: z.enum(['checking', 'savings']),
    }),
    defaultValues: { holder: useUser().name, tax_id: '', bank: '', branch: '', account: '', account_type: 'checking' },
    save: (details) => codeRequest.mutateAsync(details).then(() => details),
    onSaved: onCodeSent,
  })
}

export type BankDetailsForm = ReturnType<typeof useBankDetailsForm>

export function useBankCodeForm(details: BankDetails, onSaved: () => void) {
  const site = useSite()
  const update = useApiMutation(['payouts'], (code: string) => saveBankAccount(site.id, { ...details, code }))
  const form = useApiForm({
    schema: emailCodeFormSchema,
    defaultValues: { code: '' },
    save: ({ code }) => update.mutateAsync(code),
    onSaved,
  })
  // Leaving before the save also discards `details`.
  return { ...form, hasUnsavedChanges: !update.isSuccess }
}
