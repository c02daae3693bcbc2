import { useTranslation } from 'react-i18next'

import SelectField from '@/components/form/SelectField'
import TextField from '@/components/form/TextField'
import FormScreen from '@/components/screen/FormScreen'
import ChipRow from '@/components/ui/ChipRow'
import FilterChip from '@/components/ui/FilterChip'
import Notice from '@/components/ui/Notice'
import { type BankDetailsForm, useBankAccount } from '@/hooks/useBankAccount'
import { useSite } from '@/hooks/useSite'
import { getBankFormats } from '@/lib/bankFormats'

const ACCOUNT_TYPES = ['checking', 'savings'] as const
const BRANCH_MASK = [/\d/, /\d/, /\d/, /\d/]
const NUMBER_INPUT_PROPS = { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' } as const

export default function BankDetailsStep({ form }: { form: BankDetailsForm }) {
  const { t } = useTranslation()
  const formats = getBankFormats(useSite().country_code)
  const currentAccount = useBankAccount()
  const { control } = form

  return (
    <FormScreen
      title={t('payouts.bank.title')}
      subtitle={
        currentAccount
          ? t('payouts.bank.replaceSubtitle', { account: `${currentAccount.bank} ${currentAccount.account}` })
          : t('payouts.bank.subtitle')
      }
      form={form}
      submitLabel={t('common.continue')}
    >
      <TextField control={control} name="holder" label={t('payouts.bank.holder')} autoCapitalize="words" />
      <TextField
        control={control}
        name="tax_id"
        label={t(`payouts.bank.taxIds.${formats.taxIdName}`)}
        {...formats.taxId}
        {...NUMBER_INPUT_PROPS}
      />
      <TextField control={control} name="bank" label={t('payouts.bank.bank')} autoCapitalize="words" />
      {formats.suggestedBanks.length > 0 && (
        <ChipRow>
          {formats.suggestedBanks.map((bank) => (
            <FilterChip
              key={bank}
              label={bank}
              onPress={() => form.setValue('bank', bank, { shouldDirty: true, shouldValidate: true })}
            />
          ))}
        </ChipRow>
      )}
      {formats.hasAccountType && (
        <SelectField
          control={control}
          name="account_type"
          label={t('payouts.bank.accountType')}
          options={ACCOUNT_TYPES.map((value) => ({ value, label: t(`payouts.bank.accountTypes.${value}`) }))}
        />
      )}
      {formats.hasBranch && (
        <TextField
          control={control}
          name="branch"
          label={t('payouts.bank.branch')}
          hint={t('payouts.bank.branchHint')}
          mask={BRANCH_MASK}
          placeholder="0000"
          keyboardType="number-pad"
        />
      )}
      <TextField
        control={control}
        name="account"
        label={t(`payouts.bank.accounts.${formats.accountName}`)}
        onSubmitEditing={form.submit}
        {...formats.account}
        {...NUMBER_INPUT_PROPS}
      />
      <Notice icon="shield-checkmark-outline" message={t('payouts.bank.securityNotice')} />
    </FormScreen>
  )
}
