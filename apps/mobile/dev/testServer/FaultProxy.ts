import { once } from 'node:events'
import { createServer, type IncomingMessage, request as createRequest, type ServerResponse } from 'node:http'
import type { AddressInfo } from 'node:net'

import { SERVER_URL } from './api'

export const FAULTS = ['refused connection', 'dropped connection', 'status 503', 'lost response'] as const

type Fault = (typeof FAULTS)[number]

/** An HTTP proxy on loopback, in front of the test server, that fails every request during a fault. */
export class FaultProxy {
  private readonly server = createServer((request, response) => this.handleRequest(request, response))
  private port = 0
  private fault: Fault | null = null

  get origin(): string {
    return `http://127.0.0.1:${this.port}`
  }

  /** Listens on a free port the first time, and on the same port afterwards. */
  async listen(): Promise<void> {
    await once(this.server.listen(this.port, '127.0.0.1'), 'listening')
    this.port = (this.server.address() as AddressInfo).port
  }

  close(): void {
    this.server.close()
    this.server.closeAllConnections()
  }

  startFault(fault: Fault): void {
    this.fault = fault
    if (fault === 'refused connection') this.close()
  }

  async endFault(): Promise<void> {
    this.fault = null
    if (!this.server.listening) await this.listen()
  }

  private handleRequest(request: IncomingMessage, response: ServerResponse): void {
    if (this.fault === 'dropped connection') response.destroy()
    else if (this.fault === 'status 503') response.writeHead(503, { connection: 'close' }).end('Service Unavailable')
    else this.forwardRequest(request, response, this.fault === 'lost response')
  }

  private forwardRequest(request: IncomingMessage, response: ServerResponse, discardsResponse: boolean): void {
    // Without keep-alive, each request opens a new connection, which a closed port refuses.
    const headers = { ...request.headers, host: new URL(SERVER_URL).host, connection: 'close' }
    const upstreamRequest = createRequest(`${SERVER_URL}${request.url}`, { method: request.method, headers })
    upstreamRequest.on('error', () => response.destroy())
    upstreamRequest.on('response', (upstreamResponse) => {
      if (discardsResponse) {
        upstreamResponse.resume()
        response.destroy()
      } else {
        response.writeHead(upstreamResponse.statusCode ?? 502, { ...upstreamResponse.headers, connection: 'close' })
        upstreamResponse.pipe(response)
      }
    })
    request.pipe(upstreamRequest)
  }
}
