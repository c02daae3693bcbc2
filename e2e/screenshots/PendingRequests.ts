import { expect, type Page, type Request } from '@playwright/test'

const IDLE_TIMEOUT_MS = 120_000

/** Tracks a page's unfinished requests. Unlike the `networkidle` load state, it also covers client-side navigation. */
export class PendingRequests {
  private readonly requests = new Set<Request>()

  constructor(page: Page) {
    page.on('request', (request) => this.requests.add(request))
    page.on('requestfinished', (request) => this.requests.delete(request))
    page.on('requestfailed', (request) => this.requests.delete(request))
    page.on('domcontentloaded', () => this.requests.clear())
  }

  add(request: Request): void {
    this.requests.add(request)
  }

  delete(request: Request): void {
    this.requests.delete(request)
  }

  async waitUntilIdle(): Promise<void> {
    const getUrls = (): string[] => [...this.requests].map((request) => request.url())
    await expect.poll(getUrls, { timeout: IDLE_TIMEOUT_MS }).toEqual([])
  }
}
