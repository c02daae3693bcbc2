import { existsSync, readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

import { expect } from '@playwright/test'
import PostalMime from 'postal-mime'

// Django's file backend appends e-mails to files whose names start with the time, and ends each with a separator.
const MAIL_DIRECTORY = path.join(process.env.DATA_DIRECTORY ?? '', 'mail')
const MESSAGE_SEPARATOR = `${'-'.repeat(79)}\n`
const DELIVERY_TIMEOUT_MS = 60_000

function listRawMessages(): string[] {
  const fileNames = existsSync(MAIL_DIRECTORY) ? readdirSync(MAIL_DIRECTORY).sort() : []
  return fileNames.flatMap((name) =>
    readFileSync(path.join(MAIL_DIRECTORY, name), 'utf8').split(MESSAGE_SEPARATOR).slice(0, -1),
  )
}

/** Reads the e-mails that the test server sends to `address`, each once. */
export class Mailbox {
  private readonly seenMessages = new Set<string>()

  constructor(readonly address: string) {}

  /** Resolves to the HTML part. */
  async waitForNextEmail(): Promise<string> {
    let html: string | undefined
    await expect.poll(async () => (html = await this.readNextEmail()), { timeout: DELIVERY_TIMEOUT_MS }).toBeDefined()
    return html!
  }

  private async readNextEmail(): Promise<string | undefined> {
    for (const rawMessage of listRawMessages().filter((message) => !this.seenMessages.has(message))) {
      this.seenMessages.add(rawMessage)
      const email = await PostalMime.parse(rawMessage)
      if (email.to?.[0].address === this.address) return email.html
    }
  }
}
