/** How each country's tax id and account number are typed. The server tests their check digits. */
import type { KeyboardTypeOptions } from 'react-native'
import { formatWithMask, type Mask } from 'react-native-mask-input'

import { getCountry } from './countries'

export interface NumberFormat {
  mask?: Mask
  placeholder: string
  keyboardType: KeyboardTypeOptions
}

const DIGIT = /\d/
const ALPHANUMERIC = /[\dA-Z]/i
const CPF_LENGTH = 11

/** In `pattern`, 0 stands for a digit and A for a digit or a letter. */
function parseMask(pattern: string): (string | RegExp)[] {
  return [...pattern].map((character) => ({ '0': DIGIT, A: ALPHANUMERIC })[character] ?? character)
}

function removeSeparators(text = ''): string {
  return text.replace(/[^\dA-Z]/gi, '')
}

function buildFixedFormat(pattern: string): NumberFormat {
  return { mask: parseMask(pattern), placeholder: pattern, keyboardType: 'number-pad' }
}

function getCpfOrCnpjMask(text?: string) {
  const number = removeSeparators(text)
  return parseMask(number.length > CPF_LENGTH || /\D/.test(number) ? 'AA.AAA.AAA/AAAA-00' : '000.000.000-00')
}

/** For numbers of any length that end in a hyphen and a check digit. */
function getCheckDigitMask(text?: string) {
  return parseMask(`${'0'.repeat(Math.max(removeSeparators(text).length - 1, 1))}-A`)
}

const FREE_FORMAT: NumberFormat = { placeholder: '', keyboardType: 'default' }

const TAX_ID_FORMATS = {
  cpf_cnpj: { mask: getCpfOrCnpjMask, placeholder: '000.000.000-00', keyboardType: 'default' },
  rfc: { mask: parseMask('A'.repeat(13)), placeholder: '', keyboardType: 'default' },
  cuit: buildFixedFormat('00-00000000-0'),
  rut: { mask: getCheckDigitMask, placeholder: '00000000-0', keyboardType: 'default' },
  nit: { mask: getCheckDigitMask, placeholder: '000000000-0', keyboardType: 'number-pad' },
  generic: FREE_FORMAT,
} satisfies Record<string, NumberFormat>

const ACCOUNT_FORMATS = {
  branch_account: { mask: getCheckDigitMask, placeholder: '0000000-0', keyboardType: 'default' },
  clabe: buildFixedFormat('000 000 00000000000 0'),
  cbu: buildFixedFormat('00000000 00000000000000'),
  iban: { mask: parseMask('AA00 0000 0000 0000 0000 00'), placeholder: 'CR00', keyboardType: 'default' },
  account: FREE_FORMAT,
} satisfies Record<string, NumberFormat>

const SUGGESTED_BANKS: Record<string, string[]> = {
  BR: ['Nubank', 'Itaú', 'Banco do Brasil', 'Caixa', 'Bradesco', 'Santander', 'Inter'],
  MX: ['BBVA', 'Banorte', 'Santander', 'Banamex', 'HSBC', 'Banco Azteca'],
  AR: ['Banco Nación', 'Galicia', 'Santander', 'BBVA', 'Macro'],
  CL: ['BancoEstado', 'Banco de Chile', 'Santander', 'Bci', 'Scotiabank'],
  CO: ['Bancolombia', 'Davivienda', 'Banco de Bogotá', 'BBVA'],
  PE: ['BCP', 'BBVA', 'Interbank', 'Scotiabank'],
}

export function getBankFormats(countryCode: string) {
  const country = getCountry(countryCode)
  const taxIdName = country.tax_id_format as keyof typeof TAX_ID_FORMATS
  const accountName = country.bank_account_format as keyof typeof ACCOUNT_FORMATS
  return {
    taxIdName,
    accountName,
    taxId: TAX_ID_FORMATS[taxIdName] as NumberFormat,
    account: ACCOUNT_FORMATS[accountName] as NumberFormat,
    hasBranch: accountName === 'branch_account',
    // A CLABE, CBU or IBAN identifies the account by itself.
    hasAccountType: accountName === 'branch_account' || accountName === 'account',
    suggestedBanks: SUGGESTED_BANKS[countryCode] ?? [],
  }
}

export function formatBankNumber(number: string, { mask }: NumberFormat): string {
  return formatWithMask({ text: number, mask }).masked
}
