openapi: 3.0.3
info:
  title: Convidalia API
  version: 1.0.0
paths:
  /auth/code/request:
    post:
      operationId: post_sign_in_code
      description: Base for routes that need no account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInCodeRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/code/verify:
    post:
      operationId: post_code_sign_in
      description: Base for routes that need no account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeSignInRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/password:
    post:
      operationId: post_password_sign_in
      description: Base for routes that need no account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordSignInRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/refresh:
    post:
      operationId: post_token_refresh
      description: Base for routes that need no account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/sign-out:
    post:
      operationId: post_sign_out
      description: Base for routes that need no account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /catalog:
    get:
      operationId: get_catalog
      description: Base for routes that need no account.
      parameters:
      - in: query
        name: currency_code
        schema:
          enum:
          - BRL
          - MXN
          - ARS
          - BOB
          - CLP
          - COP
          - CRC
          - CUP
          - DOP
          - USD
          - GTQ
          - HNL
          - NIO
          - PEN
          - PYG
          - UYU
          - VES
          type: string
          x-spec-enum-id: 36e7e73c5104d0cf
          default: BRL
          minLength: 1
      - in: query
        name: locale
        schema:
          enum:
          - pt-BR
          - es
          - en
          type: string
          x-spec-enum-id: 5a325e67497a15b9
          default: pt-BR
          minLength: 1
      tags:
      - catalog
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Catalog'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /catalog-ideas:
    get:
      operationId: get_catalog_idea_list
      description: Base for routes that need no account.
      parameters:
      - in: query
        name: category
        schema:
          enum:
          - honeymoon
          - experiences
          - kitchen
          - table
          - bed_bath
          - furniture
          - decor
          - appliances
          - outdoors
          - pets
          - causes
          - playful
          - other
          type: string
          x-spec-enum-id: 4a5cc44183dcdd7c
          minLength: 1
      - in: query
        name: currency_code
        schema:
          enum:
          - BRL
          - MXN
          - ARS
          - BOB
          - CLP
          - COP
          - CRC
          - CUP
          - DOP
          - USD
          - GTQ
          - HNL
          - NIO
          - PEN
          - PYG
          - UYU
          - VES
          type: string
          x-spec-enum-id: 36e7e73c5104d0cf
          default: BRL
          minLength: 1
      - in: query
        name: locale
        schema:
          enum:
          - pt-BR
          - es
          - en
          type: string
          x-spec-enum-id: 5a325e67497a15b9
          default: pt-BR
          minLength: 1
      - in: query
        name: max_price_cents
        schema:
          type: integer
          minimum: 0
      - in: query
        name: min_price_cents
        schema:
          type: integer
          minimum: 0
      - in: query
        name: page
        schema:
          type: integer
      - in: query
        name: page_size
        schema:
          type: integer
        description: At most 5000.
      - in: query
        name: search
        schema:
          type: string
          maxLength: 120
      tags:
      - catalog-ideas
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CatalogIdeaPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /catalog-ideas/{idea_id}:
    get:
      operationId: get_catalog_idea
      description: Base for routes that need no account.
      parameters:
      - in: query
        name: currency_code
        schema:
          enum:
          - BRL
          - MXN
          - ARS
          - BOB
          - CLP
          - COP
          - CRC
          - CUP
          - DOP
          - USD
          - GTQ
          - HNL
          - NIO
          - PEN
          - PYG
          - UYU
          - VES
          type: string
          x-spec-enum-id: 36e7e73c5104d0cf
          default: BRL
          minLength: 1
      - in: path
        name: idea_id
        schema:
          type: string
        required: true
      - in: query
        name: locale
        schema:
          enum:
          - pt-BR
          - es
          - en
          type: string
          x-spec-enum-id: 5a325e67497a15b9
          default: pt-BR
          minLength: 1
      tags:
      - catalog-ideas
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CatalogIdeaDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /catalog-items:
    get:
      operationId: get_catalog_item_list
      description: Base for routes that need no account.
      parameters:
      - in: query
        name: category
        schema:
          enum:
          - honeymoon
          - experiences
          - kitchen
          - table
          - bed_bath
          - furniture
          - decor
          - appliances
          - outdoors
          - pets
          - causes
          - playful
          - other
          type: string
          x-spec-enum-id: 4a5cc44183dcdd7c
          minLength: 1
      - in: query
        name: currency_code
        schema:
          enum:
          - BRL
          - MXN
          - ARS
          - BOB
          - CLP
          - COP
          - CRC
          - CUP
          - DOP
          - USD
          - GTQ
          - HNL
          - NIO
          - PEN
          - PYG
          - UYU
          - VES
          type: string
          x-spec-enum-id: 36e7e73c5104d0cf
          default: BRL
          minLength: 1
      - in: query
        name: locale
        schema:
          enum:
          - pt-BR
          - es
          - en
          type: string
          x-spec-enum-id: 5a325e67497a15b9
          default: pt-BR
          minLength: 1
      - in: query
        name: max_price_cents
        schema:
          type: integer
          minimum: 0
      - in: query
        name: min_price_cents
        schema:
          type: integer
          minimum: 0
      - in: query
        name: page
        schema:
          type: integer
      - in: query
        name: page_size
        schema:
          type: integer
        description: At most 5000.
      - in: query
        name: search
        schema:
          type: string
          maxLength: 120
      tags:
      - catalog-items
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CatalogItemPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /catalog-pictures:
    get:
      operationId: get_catalog_picture_list
      description: Base for routes that need no account.
      parameters:
      - in: query
        name: category
        schema:
          enum:
          - honeymoon
          - experiences
          - kitchen
          - table
          - bed_bath
          - furniture
          - decor
          - appliances
          - outdoors
          - pets
          - causes
          - playful
          - other
          type: string
          x-spec-enum-id: 4a5cc44183dcdd7c
          default: other
          minLength: 1
      - in: query
        name: page
        schema:
          type: integer
      - in: query
        name: page_size
        schema:
          type: integer
        description: At most 5000.
      tags:
      - catalog-pictures
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PicturePage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /data-exports/{token}:
    get:
      operationId: get_data_export_download
      description: The token is the credential, so that the link in the e-mail opens
        in any browser.
      parameters:
      - in: path
        name: token
        schema:
          type: string
        required: true
      tags:
      - data-exports
      security:
      - {}
      responses:
        '200':
          content:
            application/zip:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /designs:
    get:
      operationId: get_design_list
      description: Base for routes that need no account.
      parameters:
      - in: query
        name: locale
        schema:
          enum:
          - pt-BR
          - es
          - en
          type: string
          x-spec-enum-id: 53440aa6edbfb737
          default: pt-BR
          minLength: 1
      - in: query
        name: page
        schema:
          type: integer
      - in: query
        name: page_size
        schema:
          type: integer
        description: At most 5000.
      tags:
      - designs
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DesignPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /finance/counts:
    get:
      operationId: get_finance_counts
      tags:
      - finance
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FinanceCounts'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /finance/payouts:
    get:
      operationId: get_finance_payout_list
      parameters:
      - in: query
        name: page
        schema:
          type: integer
      - in: query
        name: page_size
        schema:
          type: integer
        description: At most 5000.
      - in: query
        name: status
        schema:
          enum:
          - requested
          - sent
          type: string
          x-spec-enum-id: 832531061c4f9d82
          default: requested
          minLength: 1
      tags:
      - finance
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FinancePayoutPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /finance/payouts/{payout_id}/failed:
    post:
      operationId: post_finance_payout_failed
      parameters:
      - in: path
        name: payout_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - finance
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PayoutFailureRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payout'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /finance/payouts/{payout_id}/sent:
    post:
      operationId: post_finance_payout_sent
      parameters:
      - in: path
        name: payout_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - finance
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payout'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /finance/receipts:
    get:
      operationId: get_finance_receipt_list
      parameters:
      - in: query
        name: page
        schema:
          type: integer
      - in: query
        name: page_size
        schema:
          type: integer
        description: At most 5000.
      tags:
      - finance
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentReceiptPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /finance/receipts/{receipt_id}/return:
    post:
      operationId: post_finance_receipt_return
      parameters:
      - in: path
        name: receipt_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - finance
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentReceipt'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /finance/refunds:
    get:
      operationId: get_finance_refund_list
      parameters:
      - in: query
        name: page
        schema:
          type: integer
      - in: query
        name: page_size
        schema:
          type: integer
        description: At most 5000.
      tags:
      - finance
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RefundPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /finance/refunds/{refund_id}/complete:
    post:
      operationId: post_finance_refund_complete
      parameters:
      - in: path
        name: refund_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - finance
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refund'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /finance/transfers:
    get:
      operationId: get_finance_transfer_list
      parameters:
      - in: query
        name: page
        schema:
          type: integer
      - in: query
        name: page_size
        schema:
          type: integer
        description: At most 5000.
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 80
      tags:
      - finance
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FinancePaymentPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /finance/transfers/{payment_id}/confirm:
    post:
      operationId: post_finance_transfer_confirm
      parameters:
      - in: path
        name: payment_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - finance
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TransferConfirmationRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentReceipt'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /guest/invitations/{token}:
    get:
      operationId: get_personal_invitation
      description: Base for routes that need no account.
      parameters:
      - in: path
        name: token
        schema:
          type: string
        required: true
      tags:
      - guest
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PersonalInvitation'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /guest/lookup:
    post:
      operationId: post_guest_lookup
      description: Base for routes that need no account.
      tags:
      - guest
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LookupInputRequest'
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LookupResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /guest/messages:
    post:
      operationId: post_guest_message
      description: Base for routes that need no account.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      tags:
      - guest
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MessageInputRequest'
        required: true
      security:
      - {}
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PublicMessage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /guest/payments:
    post:
      operationId: post_guest_payment_list
      description: Base for routes that need no account.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      tags:
      - guest
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PaymentInputRequest'
        required: true
      security:
      - {}
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GiverPayment'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /guest/rsvp:
    post:
      operationId: post_guest_rsvp
      description: Base for routes that need no account.
      tags:
      - guest
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GuestRsvpInputRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RsvpConfirmation'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /guest/sites/{slug}:
    get:
      operationId: get_public_site
      description: Read a published site by its current or former slug, its subdomain's
        host or its active custom domain.
      parameters:
      - in: path
        name: slug
        schema:
          type: string
          pattern: ^[A-Za-z0-9.-]+$
        required: true
      tags:
      - guest
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PublicSite'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /guest/sites/{slug}/albums/{album_id}/photos:
    get:
      operationId: get_public_photo_list
      description: Base for routes that need no account.
      parameters:
      - in: path
        name: album_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: page
        schema:
          type: integer
      - in: query
        name: page_size
        schema:
          type: integer
        description: At most 5000.
      - in: path
        name: slug
        schema:
          type: string
        required: true
      tags:
      - guest
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PublicPhotoPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /guest/sites/{slug}/messages:
    get:
      operationId: get_message_wall
      description: Base for routes that need no account.
      parameters:
      - in: query
        name: page
        schema:
          type: integer
      - in: query
        name: page_size
        schema:
          type: integer
        description: At most 5000.
      - in: path
        name: slug
        schema:
          type: string
        required: true
      tags:
      - guest
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PublicMessagePage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /layouts:
    get:
      operationId: get_layout_list
      description: Base for routes that need no account.
      parameters:
      - in: query
        name: locale
        schema:
          enum:
          - pt-BR
          - es
          - en
          type: string
          x-spec-enum-id: 53440aa6edbfb737
          default: pt-BR
          minLength: 1
      - in: query
        name: page
        schema:
          type: integer
      - in: query
        name: page_size
        schema:
          type: integer
        description: At most 5000.
      tags:
      - layouts
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LayoutPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /legal-text:
    get:
      operationId: get_legal_text
      description: Base for routes that need no account.
      parameters:
      - in: query
        name: document
        schema:
          enum:
          - privacy
          - terms
          type: string
          x-spec-enum-id: b32bf7c8316c9a2e
          minLength: 1
        required: true
      - in: query
        name: locale
        schema:
          enum:
          - pt-BR
          - es
          - en
          type: string
          x-spec-enum-id: 53440aa6edbfb737
          default: pt-BR
          minLength: 1
      tags:
      - legal-text
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LegalText'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /live-token:
    post:
      operationId: post_live_token
      description: Issue a 60-second token for the WebSocket at /ws/live?token=.
      tags:
      - live-token
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LiveToken'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me:
    get:
      operationId: get_profile
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: patch_profile
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/co-owner-invitations:
    get:
      operationId: get_received_invitation_list
      parameters:
      - in: query
        name: page
        schema:
          type: integer
      - in: query
        name: page_size
        schema:
          type: integer
        description: At most 5000.
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReceivedInvitationPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/co-owner-invitations/{invitation_id}:
    delete:
      operationId: delete_received_invitation
      description: Decline the invitation.
      parameters:
      - in: path
        name: invitation_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/co-owner-invitations/{invitation_id}/accept:
    post:
      operationId: post_invitation_accept
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: invitation_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Site'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/data-export:
    get:
      operationId: get_data_export
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LatestExport'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: post_data_export
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LatestExport'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/deletion:
    put:
      operationId: put_account_deletion
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: delete_account_deletion
      description: Cancel the pending deletion.
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/password:
    put:
      operationId: put_password
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChangeRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /media:
    post:
      operationId: post_media
      tags:
      - media
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/UploadInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UploadedMedia'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /payments/{payment_id}:
    get:
      operationId: get_payment
      description: Base for routes that need no account.
      parameters:
      - in: path
        name: payment_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: token
        schema:
          type: string
          default: ''
          maxLength: 64
      tags:
      - payments
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GiverPayment'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites:
    get:
      operationId: get_site_list
      parameters:
      - in: query
        name: page
        schema:
          type: integer
      - in: query
        name: page_size
        schema:
          type: integer
        description: At most 5000.
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SitePage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: post_site_list
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SiteInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Site'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}:
    get:
      operationId: get_site
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Site'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: patch_site
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedSiteInputRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Site'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/albums:
    get:
      operationId: get_album_list
      description: Also open to staff while the site grants assisted setup. Its services
        write through `edit_site`.
      parameters:
      - in: query
        name: page
        schema:
          type: integer
      - in: query
        name: page_size
        schema:
          type: integer
        description: At most 5000.
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AlbumPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: post_album_list
      description: Also open to staff while the site grants assisted setup. Its services
        write through `edit_site`.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AlbumInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Album'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/albums/{album_id}:
    patch:
      operationId: patch_album
      description: Also open to staff while the site grants assisted setup. Its services
        write through `edit_site`.
      parameters:
      - in: path
        name: album_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAlbumChangeRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Album'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: delete_album
      description: Also open to staff while the site grants assisted setup. Its services
        write through `edit_site`.
      parameters:
      - in: path
        name: album_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/albums/{album_id}/photos:
    get:
      operationId: get_photo_list
      description: Also open to staff while the site grants assisted setup. Its services
        write through `edit_site`.
      parameters:
      - in: path
        name: album_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: page
        schema:
          type: integer
      - in: query
        name: page_size
        schema:
          type: integer
        description: At most 5000.
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PhotoPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: post_photo_list
      description: Also open to staff while the site grants assisted setup. Its services
        write through `edit_site`.
      parameters:
      - in: path
        name: album_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PhotoInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Photo'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/albums/{album_id}/photos/delete:
    post:
      operationId: post_photo_deletion
      description: Also open to staff while the site grants assisted setup. Its services
        write through `edit_site`.
      parameters:
      - in: path
        name: album_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PhotoSelectionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/albums/{album_id}/photos/order:
    put:
      operationId: put_photo_order
      description: Also open to staff while the site grants assisted setup. Its services
        write through `edit_site`.
      parameters:
      - in: path
        name: album_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/albums/order:
    put:
      operationId: put_album_order
      description: Also open to staff while the site grants assisted setup. Its services
        write through `edit_site`.
      parameters:
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/assisted-setup:
    get:
      operationId: get_assisted_setup
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssistedSetup'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: post_assisted_setup
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SetupJobInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssistedSetup'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: delete_assisted_setup
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/balance:
    get:
      operationId: get_balance
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Balance'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/bank-account:
    get:
      operationId: get_bank_account
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BankAccount'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: put_bank_account
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BankAccountInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BankAccount'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/bank-account/code:
    post:
      operationId: post_bank_account_code
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BankDetailsRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/banner:
    get:
      operationId: get_banner
      description: Also open to staff while the site grants assisted setup. Its services
        write through `edit_site`.
      parameters:
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Banner'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/cards:
    get:
      operationId: get_card_list
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SiteCards'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/cards/{kind}:
    patch:
      operationId: patch_card
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: path
        name: kind
        schema:
          type: string
          enum:
          - invitation
          - save_the_date
        required: true
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedCardWordingInputRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Card'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/co-owner:
    delete:
      operationId: delete_co_owner
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/co-owner-invitation:
    post:
      operationId: post_sent_invitation
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CoOwnerInvitationInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ownership'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: delete_sent_invitation
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/cover:
    get:
      operationId: get_cover
      description: Also open to staff while the site grants assisted setup. Its services
        write through `edit_site`.
      parameters:
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Cover'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: put_cover
      description: Also open to staff while the site grants assisted setup. Its services
        write through `edit_site`.
      parameters:
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CoverInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Cover'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/domain:
    get:
      operationId: get_domain
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Domain'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: put_domain
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DomainInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Domain'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: delete_domain
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/domain/check:
    post:
      operationId: post_domain_check
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DomainCheck'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/events:
    get:
      operationId: get_event_list
      description: Also open to staff while the site grants assisted setup. Its services
        write through `edit_site`.
      parameters:
      - in: query
        name: page
        schema:
          type: integer
      - in: query
        name: page_size
        schema:
          type: integer
        description: At most 5000.
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EventPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: post_event_list
      description: Also open to staff while the site grants assisted setup. Its services
        write through `edit_site`.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EventInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Event'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/events/{event_id}:
    patch:
      operationId: patch_event
      description: Also open to staff while the site grants assisted setup. Its services
        write through `edit_site`.
      parameters:
      - in: path
        name: event_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedEventInputRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Event'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: delete_event
      description: Also open to staff while the site grants assisted setup. Its services
        write through `edit_site`.
      parameters:
      - in: path
        name: event_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/gift-items:
    get:
      operationId: get_gift_item_list
      description: Also open to staff while the site grants assisted setup. Its services
        write through `edit_site`.
      parameters:
      - in: query
        name: page
        schema:
          type: integer
      - in: query
        name: page_size
        schema:
          type: integer
        description: At most 5000.
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GiftItemPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: post_gift_item_list
      description: Also open to staff while the site grants assisted setup. Its services
        write through `edit_site`.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GiftItemInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GiftItem'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/gift-items/{item_id}:
    patch:
      operationId: patch_gift_item
      description: Also open to staff while the site grants assisted setup. Its services
        write through `edit_site`.
      parameters:
      - in: path
        name: item_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedGiftItemInputRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GiftItem'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: delete_gift_item
      description: Also open to staff while the site grants assisted setup. Its services
        write through `edit_site`.
      parameters:
      - in: path
        name: item_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GiftItem'
          description: The item has payments, so it was archived.
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/gift-items/order:
    put:
      operationId: put_gift_item_order
      description: Also open to staff while the site grants assisted setup. Its services
        write through `edit_site`.
      parameters:
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/gift-items/starter-list:
    post:
      operationId: post_gift_starter_list
      description: Also open to staff while the site grants assisted setup. Its services
        write through `edit_site`.
      parameters:
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StarterListChoiceRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/guests:
    get:
      operationId: get_guest_list
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: query
        name: page
        schema:
          type: integer
      - in: query
        name: page_size
        schema:
          type: integer
        description: At most 5000.
      - in: query
        name: search
        schema:
          type: string
          maxLength: 120
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GuestPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: post_guest_list
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GuestInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Guest'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/guests/{guest_id}:
    get:
      operationId: get_guest
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: path
        name: guest_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Guest'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: patch_guest
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: path
        name: guest_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedGuestChangesRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Guest'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: delete_guest
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: path
        name: guest_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/guests/{guest_id}/answers:
    get:
      operationId: get_guest_answer_list
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: path
        name: guest_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: page
        schema:
          type: integer
      - in: query
        name: page_size
        schema:
          type: integer
        description: At most 5000.
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RsvpRecordPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: post_guest_answer_list
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: path
        name: guest_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RsvpInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Guest'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/guests/{guest_id}/card:
    get:
      operationId: get_guest_card
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: path
        name: guest_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CardFiles'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/guests/{guest_id}/deliveries:
    get:
      operationId: get_guest_delivery_list
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: path
        name: guest_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: page
        schema:
          type: integer
      - in: query
        name: page_size
        schema:
          type: integer
        description: At most 5000.
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeliveryPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/guests/{guest_id}/whatsapp-message:
    get:
      operationId: get_whatsapp_message
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: path
        name: guest_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: kind
        schema:
          enum:
          - save_the_date
          - invitation
          - reminder
          type: string
          x-spec-enum-id: 15c06a19183229e4
          minLength: 1
        required: true
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WhatsappMessage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: post_whatsapp_message
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: guest_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MessageKindRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Delivery'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/guests/delete:
    post:
      operationId: post_guest_deletion
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GuestSelectionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/guests/export:
    get:
      operationId: get_guest_export
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: query
        name: file_format
        schema:
          enum:
          - csv
          - xlsx
          type: string
          x-spec-enum-id: b48a7dc2cc239c88
          default: csv
          minLength: 1
      - in: query
        name: kind
        schema:
          enum:
          - guests
          - caterer
          type: string
          x-spec-enum-id: fc2bec420134fdce
          default: guests
          minLength: 1
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            text/csv; charset=utf-8:
              schema:
                type: string
                format: binary
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/guests/import:
    post:
      operationId: post_guest_import
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ImportInputRequest'
          application/json:
            schema:
              $ref: '#/components/schemas/ImportInputRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/guests/regroup:
    post:
      operationId: post_guest_regroup
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RegroupInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/layout:
    put:
      operationId: put_site_layout
      description: Also open to staff while the site grants assisted setup. Its services
        write through `edit_site`.
      parameters:
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LayoutChoiceRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Site'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/layouts/{layout_id}/preview:
    get:
      operationId: get_layout_preview
      description: Also open to staff while the site grants assisted setup. Its services
        write through `edit_site`.
      parameters:
      - in: path
        name: layout_id
        schema:
          type: string
        required: true
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LayoutPreview'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/mailings:
    get:
      operationId: get_mailing_list
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: query
        name: page
        schema:
          type: integer
      - in: query
        name: page_size
        schema:
          type: integer
        description: At most 5000.
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MailingSummaryPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: post_mailing_list
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MailingInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Mailing'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/mailings/{mailing_id}:
    get:
      operationId: get_mailing
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: path
        name: mailing_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Mailing'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/mailings/preview:
    get:
      operationId: get_mailing_preview
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: query
        name: kind
        schema:
          enum:
          - save_the_date
          - invitation
          - reminder
          type: string
          x-spec-enum-id: 15c06a19183229e4
          minLength: 1
        required: true
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MailingPreview'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/mailings/test:
    post:
      operationId: post_test_email
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TestEmailInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/messages:
    get:
      operationId: get_message_list
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: query
        name: page
        schema:
          type: integer
      - in: query
        name: page_size
        schema:
          type: integer
        description: At most 5000.
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessagePage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/messages/{message_id}:
    patch:
      operationId: patch_message
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: path
        name: message_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMessageApprovalRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: delete_message
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: path
        name: message_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/messages/read:
    post:
      operationId: post_read_messages
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReadMessagesRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/music-autoplay:
    put:
      operationId: put_autoplay
      description: Also open to staff while the site grants assisted setup. Its services
        write through `edit_site`.
      parameters:
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AutoplayRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/owners:
    get:
      operationId: get_ownership
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ownership'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/payment-methods:
    get:
      operationId: get_payment_method_list
      description: Also open to staff while the site grants assisted setup. Its services
        write through `edit_site`.
      parameters:
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/FeeRate'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/payouts:
    get:
      operationId: get_payout_list
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: query
        name: page
        schema:
          type: integer
      - in: query
        name: page_size
        schema:
          type: integer
        description: At most 5000.
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayoutPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: post_payout_list
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payout'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/photos/{photo_id}:
    patch:
      operationId: patch_photo
      description: Also open to staff while the site grants assisted setup. Its services
        write through `edit_site`.
      parameters:
      - in: path
        name: photo_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedCaptionRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Photo'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/photos/{photo_id}/edit:
    put:
      operationId: put_photo_edit
      description: Also open to staff while the site grants assisted setup. Its services
        write through `edit_site`.
      parameters:
      - in: path
        name: photo_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PhotoEditRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Photo'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: delete_photo_edit
      description: Restore the original.
      parameters:
      - in: path
        name: photo_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Photo'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/photos/{photo_id}/filter-preview:
    get:
      operationId: get_filter_preview
      description: Also open to staff while the site grants assisted setup. Its services
        write through `edit_site`.
      parameters:
      - in: query
        name: filter_id
        schema:
          enum:
          - none
          - vivid
          - golden
          - blush
          - airy
          - breeze
          - film
          - dramatic
          - sepia
          - mono
          - noir
          type: string
          x-spec-enum-id: d9029be2678e696a
          minLength: 1
        required: true
      - in: path
        name: photo_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FilterPreview'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/photos/{photo_id}/filter-thumbnails:
    get:
      operationId: get_filter_thumbnail_list
      description: Also open to staff while the site grants assisted setup. Its services
        write through `edit_site`.
      parameters:
      - in: path
        name: photo_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/FilterPreview'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/publish:
    post:
      operationId: post_site_publish
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Site'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/purchases:
    post:
      operationId: post_purchase_list
      description: Submit a new or restored store purchase. `store_tx_id` makes it
        safe to repeat.
      parameters:
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PurchaseInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/received-gifts:
    get:
      operationId: get_received_gift_list
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: query
        name: page
        schema:
          type: integer
      - in: query
        name: page_size
        schema:
          type: integer
        description: At most 5000.
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReceivedGiftPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/received-gifts/{payment_id}:
    patch:
      operationId: patch_received_gift
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: path
        name: payment_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedThankedMarkRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReceivedGift'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/received-gifts/{payment_id}/refund:
    post:
      operationId: post_received_gift_refund
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: path
        name: payment_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReceivedGift'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/received-gifts/export:
    get:
      operationId: get_received_gift_export
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: query
        name: file_format
        schema:
          enum:
          - csv
          - xlsx
          type: string
          x-spec-enum-id: b48a7dc2cc239c88
          default: xlsx
          minLength: 1
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
                format: binary
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/staff-actions:
    get:
      operationId: get_staff_action_list
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: query
        name: page
        schema:
          type: integer
      - in: query
        name: page_size
        schema:
          type: integer
        description: At most 5000.
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffActionPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/story:
    get:
      operationId: get_story
      description: Also open to staff while the site grants assisted setup. Its services
        write through `edit_site`.
      parameters:
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Story'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: put_story
      description: Also open to staff while the site grants assisted setup. Its services
        write through `edit_site`.
      parameters:
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StoryRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Story'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/summary:
    get:
      operationId: get_site_summary
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Dashboard'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/takeover:
    post:
      operationId: post_site_takeover
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Site'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/tips:
    get:
      operationId: get_tip_list
      description: Also open to staff while the site grants assisted setup. Its services
        write through `edit_site`.
      parameters:
      - in: query
        name: page
        schema:
          type: integer
      - in: query
        name: page_size
        schema:
          type: integer
        description: At most 5000.
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TipPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: post_tip_list
      description: Also open to staff while the site grants assisted setup. Its services
        write through `edit_site`.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TipInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tip'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/tips/{tip_id}:
    patch:
      operationId: patch_tip
      description: Also open to staff while the site grants assisted setup. Its services
        write through `edit_site`.
      parameters:
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: tip_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedTipInputRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tip'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: delete_tip
      description: Also open to staff while the site grants assisted setup. Its services
        write through `edit_site`.
      parameters:
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: tip_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/tips/order:
    put:
      operationId: put_tip_order
      description: Also open to staff while the site grants assisted setup. Its services
        write through `edit_site`.
      parameters:
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/tracks:
    get:
      operationId: get_track_list
      description: Also open to staff while the site grants assisted setup. Its services
        write through `edit_site`.
      parameters:
      - in: query
        name: page
        schema:
          type: integer
      - in: query
        name: page_size
        schema:
          type: integer
        description: At most 5000.
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TrackPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: post_track_list
      description: Also open to staff while the site grants assisted setup. Its services
        write through `edit_site`.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TrackInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Track'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/tracks/{track_id}:
    patch:
      operationId: patch_track
      description: Also open to staff while the site grants assisted setup. Its services
        write through `edit_site`.
      parameters:
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: track_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedTrackDetailsRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Track'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: delete_track
      description: Also open to staff while the site grants assisted setup. Its services
        write through `edit_site`.
      parameters:
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: track_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/tracks/order:
    put:
      operationId: put_track_order
      description: Also open to staff while the site grants assisted setup. Its services
        write through `edit_site`.
      parameters:
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/unpublish:
    post:
      operationId: post_site_unpublish
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Site'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/{site_id}/whatsapp-deliveries/{delivery_id}:
    delete:
      operationId: delete_whatsapp_delivery
      description: Open to the site's owners. Handlers reach every row through `self.site`.
      parameters:
      - in: path
        name: delivery_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sites/slug-available:
    get:
      operationId: get_slug_availability
      parameters:
      - in: query
        name: slug
        schema:
          type: string
          minLength: 1
          maxLength: 100
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SlugAvailability'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /staff/members:
    get:
      operationId: get_staff_member_list
      parameters:
      - in: query
        name: page
        schema:
          type: integer
      - in: query
        name: page_size
        schema:
          type: integer
        description: At most 5000.
      tags:
      - staff
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffMemberPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /staff/setup-jobs:
    get:
      operationId: get_setup_job_list
      parameters:
      - in: query
        name: page
        schema:
          type: integer
      - in: query
        name: page_size
        schema:
          type: integer
        description: At most 5000.
      - in: query
        name: state
        schema:
          enum:
          - active
          - ended
          type: string
          x-spec-enum-id: ff560a5a93b73ee2
          default: active
          minLength: 1
      tags:
      - staff
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffSetupJobPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /staff/setup-jobs/{job_id}:
    get:
      operationId: get_setup_job
      parameters:
      - in: path
        name: job_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - staff
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffSetupJob'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /staff/setup-jobs/{job_id}/complete:
    post:
      operationId: post_setup_job_complete
      parameters:
      - in: path
        name: job_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - staff
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffSetupJob'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /staff/setup-jobs/{job_id}/start:
    post:
      operationId: post_setup_job_start
      parameters:
      - in: path
        name: job_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - staff
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffSetupJob'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /staff/sites:
    get:
      operationId: get_staff_site_list
      parameters:
      - in: query
        name: search
        schema:
          type: string
          minLength: 2
          maxLength: 120
        required: true
      tags:
      - staff
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SiteSummaryPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /staff/sites/{site_id}/guests:
    get:
      operationId: get_staff_guest_list
      parameters:
      - in: query
        name: search
        schema:
          type: string
          minLength: 2
          maxLength: 120
        required: true
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - staff
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffGuestPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /staff/sites/{site_id}/guests/{guest_id}/rsvp:
    get:
      operationId: get_staff_rsvp
      parameters:
      - in: path
        name: guest_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - staff
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffGuest'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: put_staff_rsvp
      parameters:
      - in: path
        name: guest_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - staff
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RsvpInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffGuest'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /staff/tickets:
    get:
      operationId: get_staff_ticket_list
      parameters:
      - in: query
        name: assignment
        schema:
          enum:
          - mine
          - unassigned
          type: string
          x-spec-enum-id: a61ce5f6ceee15f4
          minLength: 1
      - in: query
        name: channel
        schema:
          enum:
          - chat
          - phone
          - email
          - whatsapp
          - social
          type: string
          x-spec-enum-id: 2b41c04de2605f94
          minLength: 1
      - in: query
        name: page
        schema:
          type: integer
      - in: query
        name: page_size
        schema:
          type: integer
        description: At most 5000.
      - in: query
        name: status
        schema:
          enum:
          - open
          - answered
          - closed
          type: string
          x-spec-enum-id: 8e4ba1fb1e9671f4
          minLength: 1
      tags:
      - staff
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffTicketPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: post_staff_ticket_list
      description: Log a contact from another channel.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      tags:
      - staff
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoggedContactRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffTicketThread'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /staff/tickets/{ticket_id}:
    get:
      operationId: get_staff_ticket
      parameters:
      - in: path
        name: ticket_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - staff
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffTicketThread'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: patch_staff_ticket
      parameters:
      - in: path
        name: ticket_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - staff
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedStaffTicketUpdateRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffTicketThread'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /staff/tickets/{ticket_id}/messages:
    post:
      operationId: post_staff_ticket_message_list
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: ticket_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - staff
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TicketMessageInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffTicketThread'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /staff/tickets/{ticket_id}/read:
    post:
      operationId: post_staff_ticket_read
      parameters:
      - in: path
        name: ticket_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - staff
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /support/status:
    get:
      operationId: get_support_status
      description: Base for routes that need no account.
      tags:
      - support
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SupportStatus'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tickets:
    get:
      operationId: get_ticket_list
      parameters:
      - in: query
        name: page
        schema:
          type: integer
      - in: query
        name: page_size
        schema:
          type: integer
        description: At most 5000.
      tags:
      - tickets
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TicketPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: post_ticket_list
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      tags:
      - tickets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TicketInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TicketThread'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tickets/{ticket_id}:
    get:
      operationId: get_ticket
      parameters:
      - in: path
        name: ticket_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tickets
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TicketThread'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tickets/{ticket_id}/messages:
    post:
      operationId: post_ticket_message_list
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: ticket_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tickets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TicketMessageInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TicketThread'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tickets/{ticket_id}/read:
    post:
      operationId: post_ticket_read
      parameters:
      - in: path
        name: ticket_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tickets
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    Album:
      type: object
      description: Serializes an AlbumSummary.
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        style:
          enum:
          - grid
          - mosaic
          - story
          type: string
          x-spec-enum-id: 1409bbf07f128242
        photo_count:
          type: integer
        cover:
          allOf:
          - $ref: '#/components/schemas/Image'
          nullable: true
        site_id:
          type: string
          format: uuid
        is_default:
          type: boolean
        cover_photo_id:
          type: string
          format: uuid
          nullable: true
      required:
      - cover
      - cover_photo_id
      - id
      - is_default
      - photo_count
      - site_id
      - style
      - title
    AlbumInputRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 80
        style:
          enum:
          - grid
          - mosaic
          - story
          type: string
          x-spec-enum-id: 1409bbf07f128242
      required:
      - title
    AlbumPage:
      type: object
      properties:
        count:
          type: integer
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Album'
      required:
      - count
      - next
      - results
    AlbumSection:
      type: object
      properties:
        albums:
          type: array
          items:
            $ref: '#/components/schemas/PublicAlbum'
          description: The albums that hold photos.
        photos:
          type: array
          items:
            $ref: '#/components/schemas/PublicPhoto'
          description: The first photos of the first album.
      required:
      - albums
      - photos
    Animation:
      type: object
      properties:
        delay:
          type: integer
        duration:
          type: integer
        keyframes:
          type: array
          items:
            $ref: '#/components/schemas/Keyframe'
        origin:
          type: array
          items:
            type: number
            format: double
        is_linear:
          type: boolean
      required:
      - delay
      - duration
      - is_linear
      - keyframes
      - origin
    AnswerCounts:
      type: object
      properties:
        total:
          type: integer
        'yes':
          type: integer
        'no':
          type: integer
        pending:
          type: integer
      required:
      - 'no'
      - pending
      - total
      - 'yes'
    AssistedSetup:
      type: object
      properties:
        job:
          allOf:
          - $ref: '#/components/schemas/SetupJob'
          nullable: true
          description: The latest job, ended or not.
      required:
      - job
    AutoplayRequest:
      type: object
      properties:
        music_autoplay:
          type: boolean
      required:
      - music_autoplay
    Balance:
      type: object
      description: The app caches it, so it holds no bank details.
      properties:
        balance_cents:
          type: integer
        gross_cents:
          type: integer
        fee_cents:
          type: integer
        payout_cents:
          type: integer
        refund_cents:
          type: integer
        gift_total_cents:
          type: integer
        min_payout_cents:
          type: integer
        currency_code:
          type: string
        has_bank_account:
          type: boolean
        hold_until:
          type: string
          format: date-time
          nullable: true
        payout_blocker:
          enum:
          - balance_negative
          - bank_account_required
          - payouts_on_hold
          - balance_too_low
          - null
          type: string
          x-spec-enum-id: dff6b617a113d802
          nullable: true
      required:
      - balance_cents
      - currency_code
      - fee_cents
      - gift_total_cents
      - gross_cents
      - has_bank_account
      - hold_until
      - min_payout_cents
      - payout_blocker
      - payout_cents
      - refund_cents
    BankAccount:
      type: object
      description: Base for responses built from a model. Read-only fields are all
        `required` in the OpenAPI schema.
      properties:
        holder:
          type: string
          readOnly: true
        tax_id:
          type: string
        bank:
          type: string
          readOnly: true
        branch:
          type: string
        account:
          type: string
        account_type:
          enum:
          - checking
          - savings
          type: string
          x-spec-enum-id: b285c1667e052721
          readOnly: true
        hold_until:
          type: string
          format: date-time
          readOnly: true
          description: Payouts are refused until then.
      required:
      - account
      - account_type
      - bank
      - branch
      - hold_until
      - holder
      - tax_id
    BankAccountInputRequest:
      type: object
      description: Validates in the formats of the `country_code` in its context.
      properties:
        holder:
          type: string
          minLength: 1
          maxLength: 120
        tax_id:
          type: string
          minLength: 1
          maxLength: 30
        bank:
          type: string
          minLength: 1
          maxLength: 80
        branch:
          type: string
          default: ''
          description: Required in Brazil.
          maxLength: 10
        account:
          type: string
          minLength: 1
          maxLength: 40
        account_type:
          enum:
          - checking
          - savings
          type: string
          x-spec-enum-id: b285c1667e052721
          default: checking
        code:
          type: string
          minLength: 6
          maxLength: 6
      required:
      - account
      - bank
      - code
      - holder
      - tax_id
    BankDetailsRequest:
      type: object
      description: Validates in the formats of the `country_code` in its context.
      properties:
        holder:
          type: string
          minLength: 1
          maxLength: 120
        tax_id:
          type: string
          minLength: 1
          maxLength: 30
        bank:
          type: string
          minLength: 1
          maxLength: 80
        branch:
          type: string
          default: ''
          description: Required in Brazil.
          maxLength: 10
        account:
          type: string
          minLength: 1
          maxLength: 40
        account_type:
          enum:
          - checking
          - savings
          type: string
          x-spec-enum-id: b285c1667e052721
          default: checking
      required:
      - account
      - bank
      - holder
      - tax_id
    Banner:
      type: object
      properties:
        presentation:
          $ref: '#/components/schemas/Presentation'
        cover:
          allOf:
          - $ref: '#/components/schemas/Image'
          nullable: true
      required:
      - cover
      - presentation
    Box:
      type: object
      properties:
        x:
          $ref: '#/components/schemas/Length'
        y:
          $ref: '#/components/schemas/Length'
        width:
          $ref: '#/components/schemas/Length'
        height:
          $ref: '#/components/schemas/Length'
        top_radius:
          type: number
          format: double
        bottom_radius:
          type: number
          format: double
        rotation:
          type: number
          format: double
      required:
      - bottom_radius
      - height
      - rotation
      - top_radius
      - width
      - x
      - y
    Card:
      type: object
      properties:
        image_url:
          type: string
        pdf_url:
          type: string
        wording:
          $ref: '#/components/schemas/CardWording'
        default_wording:
          $ref: '#/components/schemas/CardWording'
      required:
      - default_wording
      - image_url
      - pdf_url
      - wording
    CardFiles:
      type: object
      properties:
        image_url:
          type: string
        pdf_url:
          type: string
      required:
      - image_url
      - pdf_url
    CardWording:
      type: object
      properties:
        headline:
          type: string
        message:
          type: string
      required:
      - headline
      - message
    Catalog:
      type: object
      properties:
        idea_count:
          type: integer
        item_count:
          type: integer
        price_steps_cents:
          type: array
          items:
            type: integer
        categories:
          type: array
          items:
            $ref: '#/components/schemas/CatalogCategory'
        starter_lists:
          type: array
          items:
            $ref: '#/components/schemas/StarterList'
      required:
      - categories
      - idea_count
      - item_count
      - price_steps_cents
      - starter_lists
    CatalogCategory:
      type: object
      properties:
        id:
          enum:
          - honeymoon
          - experiences
          - kitchen
          - table
          - bed_bath
          - furniture
          - decor
          - appliances
          - outdoors
          - pets
          - causes
          - playful
          - other
          type: string
          x-spec-enum-id: 4a5cc44183dcdd7c
        name:
          type: string
        picture:
          $ref: '#/components/schemas/Picture'
      required:
      - id
      - name
      - picture
    CatalogChoice:
      type: object
      properties:
        id:
          type: string
        title:
          type: string
        variant_ids:
          type: array
          items:
            type: string
        price_cents:
          type: integer
          description: unit_price_cents times shares.
        unit_price_cents:
          type: integer
        shares:
          type: integer
      required:
      - id
      - price_cents
      - shares
      - title
      - unit_price_cents
      - variant_ids
    CatalogIdea:
      type: object
      properties:
        id:
          type: string
        title:
          type: string
        item_count:
          type: integer
          description: The number of the idea's items that match the query.
        cheapest_item:
          $ref: '#/components/schemas/CatalogItem'
      required:
      - cheapest_item
      - id
      - item_count
      - title
    CatalogIdeaDetail:
      type: object
      properties:
        id:
          type: string
        title:
          type: string
        category:
          enum:
          - honeymoon
          - experiences
          - kitchen
          - table
          - bed_bath
          - furniture
          - decor
          - appliances
          - outdoors
          - pets
          - causes
          - playful
          - other
          type: string
          x-spec-enum-id: 4a5cc44183dcdd7c
        picture:
          $ref: '#/components/schemas/Picture'
        variant_groups:
          type: array
          items:
            $ref: '#/components/schemas/VariantGroup'
        items:
          type: array
          items:
            $ref: '#/components/schemas/CatalogChoice'
          description: Cheapest first. variant_ids follows variant_groups.
      required:
      - category
      - id
      - items
      - picture
      - title
      - variant_groups
    CatalogIdeaPage:
      type: object
      properties:
        count:
          type: integer
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/CatalogIdea'
      required:
      - count
      - next
      - results
    CatalogItem:
      type: object
      properties:
        id:
          type: string
        title:
          type: string
        variant_ids:
          type: array
          items:
            type: string
        price_cents:
          type: integer
          description: unit_price_cents times shares.
        unit_price_cents:
          type: integer
        shares:
          type: integer
        idea_id:
          type: string
        category:
          enum:
          - honeymoon
          - experiences
          - kitchen
          - table
          - bed_bath
          - furniture
          - decor
          - appliances
          - outdoors
          - pets
          - causes
          - playful
          - other
          type: string
          x-spec-enum-id: 4a5cc44183dcdd7c
        currency_code:
          type: string
        picture:
          $ref: '#/components/schemas/Picture'
      required:
      - category
      - currency_code
      - id
      - idea_id
      - picture
      - price_cents
      - shares
      - title
      - unit_price_cents
      - variant_ids
    CatalogItemPage:
      type: object
      properties:
        count:
          type: integer
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/CatalogItem'
      required:
      - count
      - next
      - results
    CoOwnerInvitationInputRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    CodeSignInRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        locale:
          enum:
          - pt-BR
          - es
          - en
          type: string
          x-spec-enum-id: 53440aa6edbfb737
          default: pt-BR
        nonce:
          type: string
          minLength: 1
          default: ''
          description: Random; the same in request and verify.
          maxLength: 128
        code:
          type: string
          minLength: 6
          maxLength: 6
          pattern: ^[0-9]{6}$
      required:
      - code
      - email
    Cover:
      type: object
      properties:
        cover_photo:
          allOf:
          - $ref: '#/components/schemas/Image'
          nullable: true
      required:
      - cover_photo
    CoverInputRequest:
      type: object
      properties:
        media_id:
          type: string
          format: uuid
          nullable: true
      required:
      - media_id
    Crop:
      type: object
      description: Fractions of the rotated image.
      properties:
        x:
          type: number
          format: double
          maximum: 1
          minimum: 0
        y:
          type: number
          format: double
          maximum: 1
          minimum: 0
        width:
          type: number
          format: double
          maximum: 1
          minimum: 0.01
        height:
          type: number
          format: double
          maximum: 1
          minimum: 0.01
      required:
      - height
      - width
      - x
      - y
    CropRequest:
      type: object
      description: Fractions of the rotated image.
      properties:
        x:
          type: number
          format: double
          maximum: 1
          minimum: 0
        y:
          type: number
          format: double
          maximum: 1
          minimum: 0
        width:
          type: number
          format: double
          maximum: 1
          minimum: 0.01
        height:
          type: number
          format: double
          maximum: 1
          minimum: 0.01
      required:
      - height
      - width
      - x
      - y
    Dashboard:
      type: object
      properties:
        rsvp_counts:
          $ref: '#/components/schemas/RsvpCounts'
        gift_total_cents:
          type: integer
        unread_message_count:
          type: integer
        event_count:
          type: integer
        tip_count:
          type: integer
        track_count:
          type: integer
        photo_count:
          type: integer
        gift_item_count:
          type: integer
        invited_count:
          type: integer
        has_story:
          type: boolean
        has_cover_photo:
          type: boolean
      required:
      - event_count
      - gift_item_count
      - gift_total_cents
      - has_cover_photo
      - has_story
      - invited_count
      - photo_count
      - rsvp_counts
      - tip_count
      - track_count
      - unread_message_count
    DataExport:
      type: object
      description: Base for responses built from a model. Read-only fields are all
        `required` in the OpenAPI schema.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        download_url:
          type: string
          nullable: true
          description: Null until the archive is built.
          readOnly: true
        size_bytes:
          type: integer
          readOnly: true
          nullable: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        expires_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - created_at
      - download_url
      - expires_at
      - id
      - size_bytes
    Delivery:
      type: object
      description: Base for responses built from a model. Read-only fields are all
        `required` in the OpenAPI schema.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        kind:
          enum:
          - save_the_date
          - invitation
          - reminder
          type: string
          x-spec-enum-id: 15c06a19183229e4
          readOnly: true
        channel:
          enum:
          - email
          - whatsapp
          type: string
          x-spec-enum-id: 3a7267aeccf056a2
          readOnly: true
        status:
          enum:
          - queued
          - sending
          - sent
          - failed
          - skipped
          type: string
          x-spec-enum-id: d313a5d59fd8cf4c
          readOnly: true
        skip_reason:
          enum:
          - no_email
          - unsubscribed
          - already_answered
          - already_queued
          - guest_deleted
          - rsvp_closed
          - null
          type: string
          x-spec-enum-id: b249cc82875e2759
          readOnly: true
          nullable: true
        sent_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - channel
      - created_at
      - id
      - kind
      - sent_at
      - skip_reason
      - status
    DeliveryCounts:
      type: object
      properties:
        sent:
          type: integer
        sending:
          type: integer
        queued:
          type: integer
          description: Over the daily limit; they are sent on the following days.
        skipped:
          type: integer
        failed:
          type: integer
      required:
      - failed
      - queued
      - sending
      - sent
      - skipped
    DeliveryPage:
      type: object
      properties:
        count:
          type: integer
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Delivery'
      required:
      - count
      - next
      - results
    Design:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        premium:
          type: boolean
        styles:
          type: array
          items:
            enum:
            - botanical
            - floral
            - regional
            - tropical
            - classic
            - modern
            - rustic
            type: string
            x-spec-enum-id: 8bff3d2b85188547
        intro_animation:
          enum:
          - branches
          - envelope
          - petals
          - gates
          - curtain
          - tiles
          - banners
          - handwriting
          - sunrise
          - constellation
          - bloom
          - tide
          type: string
          x-spec-enum-id: 5e46508402fc5309
        shows_cover:
          type: boolean
        layouts:
          type: array
          items:
            $ref: '#/components/schemas/DesignLayout'
      required:
      - id
      - intro_animation
      - layouts
      - name
      - premium
      - shows_cover
      - styles
    DesignLayout:
      type: object
      properties:
        id:
          type: string
        palette_name:
          type: string
        color_family:
          enum:
          - green
          - blue
          - pink
          - red
          - orange
          - yellow
          - purple
          - neutral
          - dark
          type: string
          x-spec-enum-id: dbbb0c707c7abda1
        background:
          type: string
        swatch:
          type: string
        thumbnail_url:
          type: string
      required:
      - background
      - color_family
      - id
      - palette_name
      - swatch
      - thumbnail_url
    DesignPage:
      type: object
      properties:
        count:
          type: integer
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Design'
      required:
      - count
      - next
      - results
    DnsRecord:
      type: object
      properties:
        type:
          enum:
          - CNAME
          - TXT
          type: string
          x-spec-enum-id: 7062231f9e7d04e9
        name:
          type: string
        value:
          type: string
      required:
      - name
      - type
      - value
    Domain:
      type: object
      properties:
        domain:
          type: string
        status:
          enum:
          - none
          - pending
          - active
          - failed
          type: string
          x-spec-enum-id: 4682a3cc8e23fec2
          readOnly: true
        records:
          type: array
          items:
            $ref: '#/components/schemas/DnsRecord'
          readOnly: true
        server_address:
          type: string
          readOnly: true
          description: For a root domain's A record; empty when unset.
        subdomain_url:
          type: string
          readOnly: true
      required:
      - domain
      - records
      - server_address
      - status
      - subdomain_url
    DomainCheck:
      type: object
      properties:
        missing_record_types:
          type: array
          items:
            enum:
            - CNAME
            - TXT
            type: string
            x-spec-enum-id: 7062231f9e7d04e9
      required:
      - missing_record_types
    DomainInputRequest:
      type: object
      properties:
        domain:
          type: string
          minLength: 1
          description: A host name, or a URL that holds one.
          maxLength: 240
      required:
      - domain
    Entitlement:
      type: object
      description: Base for responses built from a model. Read-only fields are all
        `required` in the OpenAPI schema.
      properties:
        user_id:
          type: string
          format: uuid
          nullable: true
        product:
          type: string
          readOnly: true
        store_tx_id:
          type: string
          readOnly: true
        expires_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - expires_at
      - product
      - store_tx_id
      - user_id
    Error:
      type: object
      properties:
        code:
          type: string
        detail:
          type: string
        field_errors:
          type: object
          additionalProperties:
            type: array
            items:
              $ref: '#/components/schemas/FieldError'
      required:
      - code
      - detail
      - field_errors
    Event:
      type: object
      description: Base for responses built from a model. Read-only fields are all
        `required` in the OpenAPI schema.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        starts_at:
          type: string
          format: date-time
          readOnly: true
        venue:
          type: string
          readOnly: true
        address:
          type: string
          readOnly: true
        lat:
          type: number
          format: double
          readOnly: true
          nullable: true
        lng:
          type: number
          format: double
          readOnly: true
          nullable: true
      required:
      - address
      - id
      - lat
      - lng
      - name
      - starts_at
      - venue
    EventInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        starts_at:
          type: string
          format: date-time
          description: Without an offset, it is read in the site's time zone.
        venue:
          type: string
          minLength: 1
          maxLength: 120
        address:
          type: string
          minLength: 1
          maxLength: 240
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
      required:
      - address
      - name
      - starts_at
      - venue
    EventPage:
      type: object
      properties:
        count:
          type: integer
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Event'
      required:
      - count
      - next
      - results
    EventsSection:
      type: object
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/PublicEvent'
      required:
      - items
    FeeRate:
      type: object
      properties:
        payment_method:
          enum:
          - bank_transfer
          - card
          type: string
          x-spec-enum-id: 46cb191213b294cf
        fee_rate_basis_points:
          type: integer
      required:
      - fee_rate_basis_points
      - payment_method
    FieldError:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
      required:
      - code
      - message
    FilterPreview:
      type: object
      properties:
        filter_id:
          enum:
          - none
          - vivid
          - golden
          - blush
          - airy
          - breeze
          - film
          - dramatic
          - sepia
          - mono
          - noir
          type: string
          x-spec-enum-id: d9029be2678e696a
        data_uri:
          type: string
      required:
      - data_uri
      - filter_id
    FinanceCounts:
      type: object
      properties:
        transfer_count:
          type: integer
        payout_count:
          type: integer
        refund_count:
          type: integer
          description: Pending refunds, plus receipts to return.
      required:
      - payout_count
      - refund_count
      - transfer_count
    FinancePayment:
      type: object
      description: It omits the note, which is private to the couple.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        reference:
          type: string
          readOnly: true
          description: Also the Pix txid.
        status:
          enum:
          - created
          - paid
          - failed
          - refunded
          type: string
          x-spec-enum-id: 1f438e775eb4c09b
          readOnly: true
        checkout_state:
          enum:
          - waiting
          - expired
          - paid
          - failed
          - refunded
          type: string
          x-spec-enum-id: a541c479e4f174e4
        created_at:
          type: string
          format: date-time
          readOnly: true
        paid_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        couple_names:
          type: string
          readOnly: true
        country_code:
          type: string
          readOnly: true
        gift_title:
          type: string
          readOnly: true
        amount_cents:
          type: integer
          readOnly: true
        currency_code:
          type: string
          readOnly: true
        payment_method:
          enum:
          - bank_transfer
          - card
          type: string
          x-spec-enum-id: 46cb191213b294cf
          readOnly: true
        giver_name:
          type: string
          readOnly: true
        giver_email:
          type: string
          readOnly: true
      required:
      - amount_cents
      - checkout_state
      - country_code
      - couple_names
      - created_at
      - currency_code
      - gift_title
      - giver_email
      - giver_name
      - id
      - paid_at
      - payment_method
      - reference
      - status
    FinancePaymentPage:
      type: object
      properties:
        count:
          type: integer
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/FinancePayment'
      required:
      - count
      - next
      - results
    FinancePayout:
      type: object
      description: 'The one response with unmasked bank details: finance staff need
        them to make the transfer.'
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        amount_cents:
          type: integer
          readOnly: true
        currency_code:
          type: string
          readOnly: true
        status:
          enum:
          - requested
          - sent
          - failed
          type: string
          x-spec-enum-id: a790f4524313fbd0
          readOnly: true
        failure_reason:
          enum:
          - account_invalid
          - holder_mismatch
          - other
          - ''
          type: string
          x-spec-enum-id: fac1e5a44ece930f
        created_at:
          type: string
          format: date-time
          readOnly: true
        finished_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        couple_names:
          type: string
          readOnly: true
        balance_cents:
          type: integer
          description: The site's balance after this payout; negative after a refund.
        country_code:
          type: string
          readOnly: true
        holder:
          type: string
          readOnly: true
        tax_id:
          type: string
          readOnly: true
        bank:
          type: string
          readOnly: true
        branch:
          type: string
          readOnly: true
        account:
          type: string
          readOnly: true
        account_type:
          enum:
          - checking
          - savings
          type: string
          x-spec-enum-id: b285c1667e052721
          readOnly: true
      required:
      - account
      - account_type
      - amount_cents
      - balance_cents
      - bank
      - branch
      - country_code
      - couple_names
      - created_at
      - currency_code
      - failure_reason
      - finished_at
      - holder
      - id
      - status
      - tax_id
    FinancePayoutPage:
      type: object
      properties:
        count:
          type: integer
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/FinancePayout'
      required:
      - count
      - next
      - results
    FontFile:
      type: object
      properties:
        id:
          type: string
        family:
          type: string
        url:
          type: string
      required:
      - family
      - id
      - url
    GiftItem:
      type: object
      description: What guests may see. Clients draw `picture` when `photo` is null.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          readOnly: true
        category:
          enum:
          - honeymoon
          - experiences
          - kitchen
          - table
          - bed_bath
          - furniture
          - decor
          - appliances
          - outdoors
          - pets
          - causes
          - playful
          - other
          type: string
          x-spec-enum-id: 44417706baecdb32
          readOnly: true
        photo:
          allOf:
          - $ref: '#/components/schemas/Image'
          readOnly: true
          nullable: true
        picture:
          allOf:
          - $ref: '#/components/schemas/Picture'
          readOnly: true
        unit_price_cents:
          type: integer
          readOnly: true
        shares:
          type: integer
          readOnly: true
        shares_taken:
          type: integer
          readOnly: true
          description: Maintained by the payments app.
        site_id:
          type: string
          format: uuid
          readOnly: true
        catalog_id:
          type: string
          nullable: true
          readOnly: true
        photo_url:
          type: string
          readOnly: true
          nullable: true
        received_cents:
          type: integer
          readOnly: true
          nullable: true
          description: Gross. Null for staff.
        archived:
          type: boolean
          readOnly: true
      required:
      - archived
      - catalog_id
      - category
      - id
      - photo
      - photo_url
      - picture
      - received_cents
      - shares
      - shares_taken
      - site_id
      - title
      - unit_price_cents
    GiftItemInputRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 120
        unit_price_cents:
          type: integer
          maximum: 100000000000
          minimum: 1
          format: int64
        shares:
          type: integer
          maximum: 100
          minimum: 1
        catalog_id:
          type: string
          nullable: true
          minLength: 1
          description: Gives a new item its default category and picture.
          maxLength: 120
        category:
          enum:
          - honeymoon
          - experiences
          - kitchen
          - table
          - bed_bath
          - furniture
          - decor
          - appliances
          - outdoors
          - pets
          - causes
          - playful
          - other
          type: string
          x-spec-enum-id: 4a5cc44183dcdd7c
        picture_id:
          type: string
          maxLength: 80
        photo_id:
          type: string
          format: uuid
          nullable: true
          description: The id that POST /media returned.
        archived:
          type: boolean
      required:
      - title
      - unit_price_cents
    GiftItemPage:
      type: object
      properties:
        count:
          type: integer
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/GiftItem'
      required:
      - count
      - next
      - results
    GiftOffer:
      type: object
      description: What guests may see. Clients draw `picture` when `photo` is null.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          readOnly: true
        category:
          enum:
          - honeymoon
          - experiences
          - kitchen
          - table
          - bed_bath
          - furniture
          - decor
          - appliances
          - outdoors
          - pets
          - causes
          - playful
          - other
          type: string
          x-spec-enum-id: 44417706baecdb32
          readOnly: true
        photo:
          allOf:
          - $ref: '#/components/schemas/Image'
          readOnly: true
          nullable: true
        picture:
          allOf:
          - $ref: '#/components/schemas/Picture'
          readOnly: true
        unit_price_cents:
          type: integer
          readOnly: true
        shares:
          type: integer
          readOnly: true
        shares_taken:
          type: integer
          readOnly: true
          description: Maintained by the payments app.
        price_text:
          type: string
          readOnly: true
        available_share_count:
          type: integer
          readOnly: true
      required:
      - available_share_count
      - category
      - id
      - photo
      - picture
      - price_text
      - shares
      - shares_taken
      - title
      - unit_price_cents
    GiftsSection:
      type: object
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/GiftOffer'
          description: In the couple's order, with the given ones last.
        is_checkout_open:
          type: boolean
        payment_methods:
          type: array
          items:
            enum:
            - bank_transfer
            - card
            type: string
            x-spec-enum-id: 46cb191213b294cf
        has_pix:
          type: boolean
          description: Whether bank_transfer is paid by Pix.
      required:
      - has_pix
      - is_checkout_open
      - items
      - payment_methods
    GiverPayment:
      type: object
      description: A payment as the holder of its token sees it.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        token:
          type: string
          readOnly: true
          description: Lets the giver read this payment.
        reference:
          type: string
          readOnly: true
          description: Also the Pix txid.
        status:
          enum:
          - created
          - paid
          - failed
          - refunded
          type: string
          x-spec-enum-id: 1f438e775eb4c09b
          readOnly: true
        checkout_state:
          enum:
          - waiting
          - expired
          - paid
          - failed
          - refunded
          type: string
          x-spec-enum-id: a541c479e4f174e4
        expires_at:
          type: string
          format: date-time
          readOnly: true
        paid_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        gift_item_id:
          type: string
          format: uuid
          nullable: true
        gift_title:
          type: string
          readOnly: true
        unit_price_cents:
          type: integer
          readOnly: true
        shares_bought:
          type: integer
          readOnly: true
        amount_cents:
          type: integer
          readOnly: true
        fee_cents:
          type: integer
          readOnly: true
        currency_code:
          type: string
          readOnly: true
        payment_method:
          enum:
          - bank_transfer
          - card
          type: string
          x-spec-enum-id: 46cb191213b294cf
          readOnly: true
        giver_name:
          type: string
          readOnly: true
        giver_email:
          type: string
          readOnly: true
        note:
          type: string
          readOnly: true
        payment_url:
          type: string
          nullable: true
          readOnly: true
          description: The page on which to pay; null when it takes no attempt.
        has_checkout_page:
          type: boolean
          readOnly: true
        transfer_instructions:
          allOf:
          - $ref: '#/components/schemas/TransferInstructions'
          nullable: true
          readOnly: true
      required:
      - amount_cents
      - checkout_state
      - currency_code
      - expires_at
      - fee_cents
      - gift_item_id
      - gift_title
      - giver_email
      - giver_name
      - has_checkout_page
      - id
      - note
      - paid_at
      - payment_method
      - payment_url
      - reference
      - shares_bought
      - status
      - token
      - transfer_instructions
      - unit_price_cents
    Guest:
      type: object
      description: Base for responses built from a model. Read-only fields are all
        `required` in the OpenAPI schema.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        group:
          type: string
          readOnly: true
        email:
          type: string
          readOnly: true
        phone:
          type: string
          readOnly: true
        seats:
          type: integer
          readOnly: true
        invite_code:
          type: string
          readOnly: true
        personal_url:
          type: string
          readOnly: true
        rsvp:
          enum:
          - pending
          - 'yes'
          - 'no'
          type: string
          x-spec-enum-id: 734f80480dbe23d6
          readOnly: true
        seats_confirmed:
          type: integer
          readOnly: true
        seat_answers:
          type: array
          items:
            $ref: '#/components/schemas/SeatAnswer'
          readOnly: true
        dietary:
          type: string
          readOnly: true
          description: The notes of the seats that have not declined.
        rsvp_source:
          enum:
          - site
          - app
          - phone
          - null
          type: string
          x-spec-enum-id: e1d582483e219b19
          readOnly: true
          nullable: true
        answered_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        save_the_date_sent_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        invited_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        reminded_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        is_unsubscribed:
          type: boolean
          readOnly: true
      required:
      - answered_at
      - dietary
      - email
      - group
      - id
      - invite_code
      - invited_at
      - is_unsubscribed
      - name
      - personal_url
      - phone
      - reminded_at
      - rsvp
      - rsvp_source
      - save_the_date_sent_at
      - seat_answers
      - seats
      - seats_confirmed
    GuestInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        group:
          type: string
          nullable: true
          maxLength: 60
        email:
          nullable: true
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        phone:
          type: string
          nullable: true
          maxLength: 40
        seats:
          type: integer
          maximum: 10
          minimum: 1
        seat_names:
          type: array
          items:
            type: string
            maxLength: 120
          maxItems: 10
        invite_code:
          type: string
          minLength: 1
          description: Generated when omitted.
          maxLength: 20
      required:
      - name
    GuestPage:
      type: object
      properties:
        count:
          type: integer
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Guest'
      required:
      - count
      - next
      - results
    GuestRsvpInputRequest:
      type: object
      properties:
        seat_answers:
          type: array
          items:
            $ref: '#/components/schemas/SeatAnswerInputRequest'
          description: In seat order. An omitted seat is not attending; an omitted
            name or dietary note is kept.
          maxItems: 10
          minItems: 1
        slug:
          type: string
          minLength: 1
          maxLength: 40
        invite_code:
          type: string
          minLength: 1
          maxLength: 20
        token:
          type: string
          minLength: 1
          description: From a look-up or a personal link.
          maxLength: 200
        source:
          enum:
          - site
          - app
          type: string
          x-spec-enum-id: ac7d6f673958fa63
      required:
      - seat_answers
      - slug
    GuestSelectionRequest:
      type: object
      properties:
        guest_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5000
          minItems: 1
      required:
      - guest_ids
    Image:
      type: object
      description: Base for responses built from a model. Read-only fields are all
        `required` in the OpenAPI schema.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        url:
          type: string
          readOnly: true
        width:
          type: integer
          readOnly: true
        height:
          type: integer
          readOnly: true
        placeholder:
          type: string
          readOnly: true
          description: A data URI of a tiny copy of the image.
        renditions:
          type: array
          items:
            $ref: '#/components/schemas/Rendition'
          readOnly: true
      required:
      - height
      - id
      - placeholder
      - renditions
      - url
      - width
    ImportColumn:
      type: object
      properties:
        header:
          type: string
        sample:
          type: string
        field:
          enum:
          - ignored
          - name
          - middle_name
          - last_name
          - invitation_name
          - party
          - group
          - email
          - phone
          - calling_code
          - area_code
          - seats
          - adults
          - companions
          - companion_last_name
          - seat_names
          - invite_code
          type: string
          x-spec-enum-id: a7c4ca53afb147cb
      required:
      - field
      - header
      - sample
    ImportInputRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
          description: CSV or XLSX.
        text:
          type: string
          minLength: 1
          description: Names, one a line.
          maxLength: 1000000
        dry_run:
          type: boolean
          default: false
        column_fields:
          type: array
          items:
            enum:
            - ignored
            - name
            - middle_name
            - last_name
            - invitation_name
            - party
            - group
            - email
            - phone
            - calling_code
            - area_code
            - seats
            - adults
            - companions
            - companion_last_name
            - seat_names
            - invite_code
            type: string
            x-spec-enum-id: a7c4ca53afb147cb
          description: 'Replaces the detected mapping: one value for each column.'
          maxItems: 150
        has_header:
          type: boolean
          nullable: true
        sheet_index:
          type: integer
          maximum: 19
          minimum: 0
    ImportResult:
      type: object
      properties:
        guests:
          type: array
          items:
            $ref: '#/components/schemas/ImportedGuest'
          description: The guests that are, or would be, added.
        duplicates:
          type: array
          items:
            $ref: '#/components/schemas/ImportedGuest'
        warnings:
          type: array
          items:
            $ref: '#/components/schemas/ImportWarning'
        columns:
          type: array
          items:
            $ref: '#/components/schemas/ImportColumn'
        has_header:
          type: boolean
        sheet_names:
          type: array
          items:
            type: string
        sheet_index:
          type: integer
      required:
      - columns
      - duplicates
      - guests
      - has_header
      - sheet_index
      - sheet_names
      - warnings
    ImportWarning:
      type: object
      properties:
        row_number:
          type: integer
        code:
          enum:
          - columns_guessed
          - name_missing
          - name_repeated
          - email_invalid
          - phone_invalid
          - seats_invalid
          - seats_over_limit
          - text_truncated
          type: string
          x-spec-enum-id: 161fea9903a1479d
        value:
          type: string
      required:
      - code
      - row_number
      - value
    ImportedGuest:
      type: object
      properties:
        row_number:
          type: integer
        name:
          type: string
        group:
          type: string
        email:
          type: string
        phone:
          type: string
        seats:
          type: integer
      required:
      - email
      - group
      - name
      - phone
      - row_number
      - seats
    Keyframe:
      type: object
      properties:
        offset:
          type: number
          format: double
        opacity:
          type: number
          format: double
        x:
          type: number
          format: double
        y:
          type: number
          format: double
        scale_x:
          type: number
          format: double
        scale_y:
          type: number
          format: double
        rotation:
          type: number
          format: double
        reveal:
          type: number
          format: double
          nullable: true
      required:
      - offset
      - opacity
      - reveal
      - rotation
      - scale_x
      - scale_y
      - x
      - y
    LatestExport:
      type: object
      properties:
        export:
          allOf:
          - $ref: '#/components/schemas/DataExport'
          nullable: true
      required:
      - export
    Layout:
      type: object
      properties:
        id:
          type: string
        design_id:
          type: string
        name:
          type: string
        premium:
          type: boolean
        intro_animation:
          enum:
          - branches
          - envelope
          - petals
          - gates
          - curtain
          - tiles
          - banners
          - handwriting
          - sunrise
          - constellation
          - bloom
          - tide
          type: string
          x-spec-enum-id: 5e46508402fc5309
        palette:
          type: object
          additionalProperties:
            type: string
          description: Colours by role.
        thumbnail_url:
          type: string
      required:
      - design_id
      - id
      - intro_animation
      - name
      - palette
      - premium
      - thumbnail_url
    LayoutChoiceRequest:
      type: object
      properties:
        layout_id:
          type: string
          minLength: 1
          maxLength: 60
      required:
      - layout_id
    LayoutFonts:
      type: object
      properties:
        display:
          $ref: '#/components/schemas/FontFile'
        accent:
          $ref: '#/components/schemas/FontFile'
        body:
          $ref: '#/components/schemas/FontFile'
        bold:
          $ref: '#/components/schemas/FontFile'
      required:
      - accent
      - body
      - bold
      - display
    LayoutPage:
      type: object
      properties:
        count:
          type: integer
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Layout'
      required:
      - count
      - next
      - results
    LayoutPreview:
      type: object
      properties:
        presentation:
          $ref: '#/components/schemas/Presentation'
        cover:
          allOf:
          - $ref: '#/components/schemas/Image'
          nullable: true
        save_the_date_url:
          type: string
        invitation_url:
          type: string
      required:
      - cover
      - invitation_url
      - presentation
      - save_the_date_url
    LayoutTheme:
      type: object
      properties:
        colors:
          $ref: '#/components/schemas/ThemeColors'
        is_dark:
          type: boolean
        is_heading_uppercase:
          type: boolean
        heading_spacing:
          type: number
          format: double
          description: In em.
        heading_scale:
          type: number
          format: double
        button_radius:
          type: integer
        card_radius:
          type: integer
      required:
      - button_radius
      - card_radius
      - colors
      - heading_scale
      - heading_spacing
      - is_dark
      - is_heading_uppercase
    LegalSection:
      type: object
      properties:
        heading:
          type: string
        paragraphs:
          type: array
          items:
            type: string
      required:
      - heading
      - paragraphs
    LegalText:
      type: object
      properties:
        title:
          type: string
        summary:
          type: string
        revised_on:
          type: string
          format: date
        sections:
          type: array
          items:
            $ref: '#/components/schemas/LegalSection'
      required:
      - revised_on
      - sections
      - summary
      - title
    Length:
      type: object
      properties:
        fraction:
          type: number
          format: double
        units:
          type: number
          format: double
      required:
      - fraction
      - units
    LiveToken:
      type: object
      properties:
        token:
          type: string
      required:
      - token
    LoggedContactRequest:
      type: object
      properties:
        body:
          type: string
          minLength: 1
          maxLength: 4000
        subject:
          type: string
          minLength: 1
          maxLength: 120
        channel:
          enum:
          - phone
          - email
          - whatsapp
          - social
          type: string
          x-spec-enum-id: ded1faf56f973b2c
        contact:
          type: string
          minLength: 1
          maxLength: 120
        site_id:
          type: string
          format: uuid
          nullable: true
      required:
      - body
      - channel
      - contact
      - subject
    LookupInputRequest:
      type: object
      properties:
        slug:
          type: string
          minLength: 1
          maxLength: 40
        name:
          type: string
          minLength: 1
          maxLength: 120
        invite_code:
          type: string
          minLength: 1
          maxLength: 20
    LookupResult:
      type: object
      properties:
        slug:
          type: string
        name:
          type: string
        seats:
          type: integer
        is_rsvp_open:
          type: boolean
          readOnly: true
        token:
          type: string
          readOnly: true
      required:
      - is_rsvp_open
      - name
      - seats
      - slug
      - token
    Mailing:
      type: object
      description: Base for responses built from a model. Read-only fields are all
        `required` in the OpenAPI schema.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        kind:
          enum:
          - save_the_date
          - invitation
          - reminder
          type: string
          x-spec-enum-id: 15c06a19183229e4
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        counts:
          allOf:
          - $ref: '#/components/schemas/DeliveryCounts'
          readOnly: true
        unsent:
          type: array
          items:
            $ref: '#/components/schemas/UnsentDelivery'
          readOnly: true
          description: The skipped and failed guests.
      required:
      - counts
      - created_at
      - id
      - kind
      - unsent
    MailingInputRequest:
      type: object
      properties:
        kind:
          enum:
          - save_the_date
          - invitation
          - reminder
          type: string
          x-spec-enum-id: 15c06a19183229e4
        note:
          type: string
          maxLength: 500
        guest_ids:
          type: array
          items:
            type: string
            format: uuid
          description: By default, the guests who have not had this kind of message.
          maxItems: 5000
      required:
      - kind
    MailingPreview:
      type: object
      properties:
        subject:
          type: string
        greeting:
          type: string
        body:
          type: string
        button_label:
          type: string
        card_url:
          type: string
        colors:
          $ref: '#/components/schemas/MessageColors'
        remaining_email_count:
          type: integer
          description: What the daily limit still allows today.
      required:
      - body
      - button_label
      - card_url
      - colors
      - greeting
      - remaining_email_count
      - subject
    MailingSummary:
      type: object
      description: Base for responses built from a model. Read-only fields are all
        `required` in the OpenAPI schema.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        kind:
          enum:
          - save_the_date
          - invitation
          - reminder
          type: string
          x-spec-enum-id: 15c06a19183229e4
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - created_at
      - id
      - kind
    MailingSummaryPage:
      type: object
      properties:
        count:
          type: integer
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/MailingSummary'
      required:
      - count
      - next
      - results
    Message:
      type: object
      description: Base for responses built from a model. Read-only fields are all
        `required` in the OpenAPI schema.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        author:
          type: string
          readOnly: true
        body:
          type: string
          readOnly: true
        approved:
          type: boolean
          readOnly: true
        is_read:
          type: boolean
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - approved
      - author
      - body
      - created_at
      - id
      - is_read
    MessageColors:
      type: object
      properties:
        surface:
          type: string
        text:
          type: string
        heading:
          type: string
        button:
          type: string
        on_button:
          type: string
      required:
      - button
      - heading
      - on_button
      - surface
      - text
    MessageInputRequest:
      type: object
      properties:
        author:
          type: string
          minLength: 1
          maxLength: 80
        body:
          type: string
          minLength: 1
          maxLength: 1000
        slug:
          type: string
          minLength: 1
          maxLength: 40
      required:
      - author
      - body
      - slug
    MessageKindRequest:
      type: object
      properties:
        kind:
          enum:
          - save_the_date
          - invitation
          - reminder
          type: string
          x-spec-enum-id: 15c06a19183229e4
      required:
      - kind
    MessagePage:
      type: object
      properties:
        count:
          type: integer
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Message'
      required:
      - count
      - next
      - results
    MessagesSection:
      type: object
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/PublicMessage'
          description: The latest 6.
        has_more:
          type: boolean
      required:
      - has_more
      - items
    MusicSection:
      type: object
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/PublicTrack'
        autoplay:
          type: boolean
      required:
      - autoplay
      - items
    OrderRequest:
      type: object
      properties:
        ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 2000
      required:
      - ids
    Ornament:
      type: object
      properties:
        url:
          type: string
        width:
          type: number
          format: double
        height:
          type: number
          format: double
        is_repeated:
          type: boolean
      required:
      - height
      - is_repeated
      - url
      - width
    Owner:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        email:
          type: string
          format: email
        is_primary:
          type: boolean
      required:
      - email
      - id
      - is_primary
      - name
    Ownership:
      type: object
      properties:
        owners:
          type: array
          items:
            $ref: '#/components/schemas/Owner'
        invitation:
          allOf:
          - $ref: '#/components/schemas/SentInvitation'
          nullable: true
      required:
      - invitation
      - owners
    PasswordChangeRequest:
      type: object
      properties:
        new_password:
          type: string
          minLength: 8
          maxLength: 128
        current_password:
          type: string
          default: ''
          maxLength: 128
      required:
      - new_password
    PasswordSignInRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - email
      - password
    PatchedAlbumChangeRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 80
        style:
          enum:
          - grid
          - mosaic
          - story
          type: string
          x-spec-enum-id: 1409bbf07f128242
        cover_photo_id:
          type: string
          format: uuid
          nullable: true
          description: With null, the first photo is the cover.
    PatchedCaptionRequest:
      type: object
      properties:
        caption:
          type: string
          maxLength: 2200
    PatchedCardWordingInputRequest:
      type: object
      description: A null field returns to its default.
      properties:
        headline:
          type: string
          nullable: true
          maxLength: 40
        message:
          type: string
          nullable: true
          maxLength: 160
    PatchedEventInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        starts_at:
          type: string
          format: date-time
          description: Without an offset, it is read in the site's time zone.
        venue:
          type: string
          minLength: 1
          maxLength: 120
        address:
          type: string
          minLength: 1
          maxLength: 240
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
    PatchedGiftItemInputRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 120
        unit_price_cents:
          type: integer
          maximum: 100000000000
          minimum: 1
          format: int64
        shares:
          type: integer
          maximum: 100
          minimum: 1
        catalog_id:
          type: string
          nullable: true
          minLength: 1
          description: Gives a new item its default category and picture.
          maxLength: 120
        category:
          enum:
          - honeymoon
          - experiences
          - kitchen
          - table
          - bed_bath
          - furniture
          - decor
          - appliances
          - outdoors
          - pets
          - causes
          - playful
          - other
          type: string
          x-spec-enum-id: 4a5cc44183dcdd7c
        picture_id:
          type: string
          maxLength: 80
        photo_id:
          type: string
          format: uuid
          nullable: true
          description: The id that POST /media returned.
        archived:
          type: boolean
    PatchedGuestChangesRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        group:
          type: string
          nullable: true
          maxLength: 60
        email:
          nullable: true
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        phone:
          type: string
          nullable: true
          maxLength: 40
        seats:
          type: integer
          maximum: 10
          minimum: 1
        seat_names:
          type: array
          items:
            type: string
            maxLength: 120
          maxItems: 10
    PatchedMessageApprovalRequest:
      type: object
      properties:
        approved:
          type: boolean
    PatchedProfileRequest:
      type: object
      properties:
        name:
          type: string
          maxLength: 120
        locale:
          enum:
          - pt-BR
          - es
          - en
          type: string
          x-spec-enum-id: 53440aa6edbfb737
    PatchedSiteInputRequest:
      type: object
      properties:
        partner_a:
          type: string
          minLength: 1
          maxLength: 60
        partner_b:
          type: string
          minLength: 1
          maxLength: 60
        wedding_date:
          type: string
          format: date
        city:
          type: string
          minLength: 1
          maxLength: 80
        slug:
          type: string
          minLength: 3
          maxLength: 40
        country_code:
          enum:
          - BR
          - MX
          - AR
          - BO
          - CL
          - CO
          - CR
          - CU
          - DO
          - EC
          - GT
          - HN
          - NI
          - PA
          - PE
          - PR
          - PY
          - SV
          - UY
          - VE
          type: string
          x-spec-enum-id: a1633ab0aa531fee
        currency_code:
          enum:
          - BRL
          - MXN
          - ARS
          - BOB
          - CLP
          - COP
          - CRC
          - CUP
          - DOP
          - USD
          - GTQ
          - HNL
          - NIO
          - PEN
          - PYG
          - UYU
          - VES
          type: string
          x-spec-enum-id: 36e7e73c5104d0cf
        time_zone:
          type: string
          minLength: 1
          maxLength: 64
        locale:
          enum:
          - pt-BR
          - es
          - en
          type: string
          x-spec-enum-id: 53440aa6edbfb737
    PatchedStaffTicketUpdateRequest:
      type: object
      properties:
        status:
          enum:
          - open
          - closed
          type: string
          x-spec-enum-id: ff15a9edb78cc615
        assignee_id:
          type: string
          format: uuid
          nullable: true
    PatchedThankedMarkRequest:
      type: object
      properties:
        is_thanked:
          type: boolean
    PatchedTipInputRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 80
        body_html:
          type: string
          minLength: 1
          maxLength: 20000
    PatchedTrackDetailsRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 120
        artist:
          type: string
          maxLength: 120
        stream_url:
          oneOf:
          - type: string
            format: uri
            maxLength: 500
          - type: string
            maxLength: 0
    PaymentInputRequest:
      type: object
      properties:
        gift_item_id:
          type: string
          format: uuid
        shares_bought:
          type: integer
          maximum: 100
          minimum: 1
        giver_name:
          type: string
          minLength: 1
          maxLength: 80
        payment_method:
          enum:
          - bank_transfer
          - card
          type: string
          x-spec-enum-id: 46cb191213b294cf
        note:
          type: string
          maxLength: 500
        giver_email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        expected_unit_price_cents:
          type: integer
          description: The price that the giver saw. Another current price answers
            409 price_changed.
        slug:
          type: string
          minLength: 1
          maxLength: 40
      required:
      - gift_item_id
      - giver_name
      - payment_method
      - shares_bought
      - slug
    PaymentReceipt:
      type: object
      description: Base for responses built from a model. Read-only fields are all
        `required` in the OpenAPI schema.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        outcome:
          enum:
          - credited
          - amount_mismatch
          - payment_failed
          - already_paid
          - unknown_reference
          type: string
          x-spec-enum-id: 53a0669eee54d59e
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        returned_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        payment_method:
          enum:
          - bank_transfer
          - card
          type: string
          x-spec-enum-id: 46cb191213b294cf
          readOnly: true
        reference:
          type: string
          readOnly: true
          description: As the gateway reported it.
        transaction_id:
          type: string
          readOnly: true
          default: ''
          description: Blank when staff confirmed the transfer.
        amount_cents:
          type: integer
          readOnly: true
        currency_code:
          type: string
          readOnly: true
        payment:
          allOf:
          - $ref: '#/components/schemas/FinancePayment'
          nullable: true
      required:
      - amount_cents
      - created_at
      - currency_code
      - id
      - outcome
      - payment
      - payment_method
      - reference
      - returned_at
      - transaction_id
    PaymentReceiptPage:
      type: object
      properties:
        count:
          type: integer
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/PaymentReceipt'
      required:
      - count
      - next
      - results
    Payout:
      type: object
      description: The app caches it, so it holds no bank details.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        amount_cents:
          type: integer
          readOnly: true
        currency_code:
          type: string
          readOnly: true
        status:
          enum:
          - requested
          - sent
          - failed
          type: string
          x-spec-enum-id: a790f4524313fbd0
          readOnly: true
        failure_reason:
          enum:
          - account_invalid
          - holder_mismatch
          - other
          - ''
          type: string
          x-spec-enum-id: fac1e5a44ece930f
        created_at:
          type: string
          format: date-time
          readOnly: true
        finished_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - amount_cents
      - created_at
      - currency_code
      - failure_reason
      - finished_at
      - id
      - status
    PayoutFailureRequest:
      type: object
      properties:
        failure_reason:
          enum:
          - account_invalid
          - holder_mismatch
          - other
          type: string
          x-spec-enum-id: fac1e5a44ece930f
          default: other
    PayoutPage:
      type: object
      properties:
        count:
          type: integer
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Payout'
      required:
      - count
      - next
      - results
    PersonalInvitation:
      type: object
      properties:
        slug:
          type: string
        name:
          type: string
        seats:
          type: integer
        is_rsvp_open:
          type: boolean
          readOnly: true
        rsvp:
          enum:
          - pending
          - 'yes'
          - 'no'
          type: string
          x-spec-enum-id: 734f80480dbe23d6
        seats_confirmed:
          type: integer
        seat_answers:
          type: array
          items:
            $ref: '#/components/schemas/SeatAnswer'
      required:
      - is_rsvp_open
      - name
      - rsvp
      - seat_answers
      - seats
      - seats_confirmed
      - slug
    Photo:
      type: object
      properties:
        id:
          type: string
          format: uuid
        url:
          type: string
        width:
          type: integer
        height:
          type: integer
        placeholder:
          type: string
        renditions:
          type: array
          items:
            $ref: '#/components/schemas/Rendition'
          readOnly: true
        caption:
          type: string
        album_id:
          type: string
          format: uuid
        source:
          enum:
          - upload
          - instagram
          type: string
          x-spec-enum-id: '2134123425959076'
        created_at:
          type: string
          format: date-time
        edit:
          allOf:
          - $ref: '#/components/schemas/PhotoEdit'
          nullable: true
        original:
          allOf:
          - $ref: '#/components/schemas/Image'
          nullable: true
          readOnly: true
          description: Null unless the photo is edited.
      required:
      - album_id
      - caption
      - created_at
      - edit
      - height
      - id
      - original
      - placeholder
      - renditions
      - source
      - url
      - width
    PhotoEdit:
      type: object
      properties:
        rotation:
          enum:
          - 0
          - 90
          - 180
          - 270
          type: integer
          x-spec-enum-id: 2db73ba301d187b2
          description: Degrees clockwise, applied before the crop.
        crop:
          $ref: '#/components/schemas/Crop'
        filter_id:
          enum:
          - none
          - vivid
          - golden
          - blush
          - airy
          - breeze
          - film
          - dramatic
          - sepia
          - mono
          - noir
          type: string
          x-spec-enum-id: d9029be2678e696a
      required:
      - crop
      - filter_id
      - rotation
    PhotoEditRequest:
      type: object
      properties:
        rotation:
          enum:
          - 0
          - 90
          - 180
          - 270
          type: integer
          x-spec-enum-id: 2db73ba301d187b2
          description: Degrees clockwise, applied before the crop.
        crop:
          $ref: '#/components/schemas/CropRequest'
        filter_id:
          enum:
          - none
          - vivid
          - golden
          - blush
          - airy
          - breeze
          - film
          - dramatic
          - sepia
          - mono
          - noir
          type: string
          x-spec-enum-id: d9029be2678e696a
      required:
      - crop
      - filter_id
      - rotation
    PhotoInputRequest:
      type: object
      properties:
        caption:
          type: string
          maxLength: 2200
        media_id:
          type: string
          format: uuid
        source:
          enum:
          - upload
          - instagram
          type: string
          x-spec-enum-id: '2134123425959076'
      required:
      - media_id
    PhotoPage:
      type: object
      properties:
        count:
          type: integer
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
      required:
      - count
      - next
      - results
    PhotoSelectionRequest:
      type: object
      properties:
        ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 2000
      required:
      - ids
    Picture:
      type: object
      properties:
        id:
          type: string
        url:
          type: string
          description: A square image with a transparent background.
        tint:
          type: string
          description: 'The background colour, as #RRGGBB.'
      required:
      - id
      - tint
      - url
    PicturePage:
      type: object
      properties:
        count:
          type: integer
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Picture'
      required:
      - count
      - next
      - results
    Presentation:
      type: object
      properties:
        layout_id:
          type: string
        shows_cover:
          type: boolean
          description: Whether the scene has a slot for the cover photo.
        theme:
          $ref: '#/components/schemas/LayoutTheme'
        fonts:
          $ref: '#/components/schemas/LayoutFonts'
        divider:
          $ref: '#/components/schemas/Ornament'
        footer:
          $ref: '#/components/schemas/Ornament'
        scene:
          $ref: '#/components/schemas/Scene'
      required:
      - divider
      - fonts
      - footer
      - layout_id
      - scene
      - shows_cover
      - theme
    PublicAlbum:
      type: object
      description: Serializes an AlbumSummary.
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        style:
          enum:
          - grid
          - mosaic
          - story
          type: string
          x-spec-enum-id: 1409bbf07f128242
        photo_count:
          type: integer
        cover:
          allOf:
          - $ref: '#/components/schemas/Image'
          nullable: true
      required:
      - cover
      - id
      - photo_count
      - style
      - title
    PublicEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        starts_at:
          type: string
          format: date-time
        date_text:
          type: string
          description: In the site's time zone and locale.
        time_text:
          type: string
          description: In the site's time zone and locale.
        venue:
          type: string
        address:
          type: string
        lat:
          type: number
          format: double
          nullable: true
        lng:
          type: number
          format: double
          nullable: true
        google_maps_url:
          type: string
          format: uri
        waze_url:
          type: string
          format: uri
      required:
      - address
      - date_text
      - google_maps_url
      - id
      - lat
      - lng
      - name
      - starts_at
      - time_text
      - venue
      - waze_url
    PublicMessage:
      type: object
      description: Base for responses built from a model. Read-only fields are all
        `required` in the OpenAPI schema.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        author:
          type: string
          readOnly: true
        body:
          type: string
          readOnly: true
      required:
      - author
      - body
      - id
    PublicMessagePage:
      type: object
      properties:
        count:
          type: integer
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/PublicMessage'
      required:
      - count
      - next
      - results
    PublicPhoto:
      type: object
      properties:
        id:
          type: string
          format: uuid
        url:
          type: string
        width:
          type: integer
        height:
          type: integer
        placeholder:
          type: string
        renditions:
          type: array
          items:
            $ref: '#/components/schemas/Rendition'
          readOnly: true
        caption:
          type: string
      required:
      - caption
      - height
      - id
      - placeholder
      - renditions
      - url
      - width
    PublicPhotoPage:
      type: object
      properties:
        count:
          type: integer
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/PublicPhoto'
      required:
      - count
      - next
      - results
    PublicSections:
      type: object
      properties:
        story:
          allOf:
          - $ref: '#/components/schemas/StorySection'
          nullable: true
        events:
          allOf:
          - $ref: '#/components/schemas/EventsSection'
          nullable: true
        rsvp:
          allOf:
          - $ref: '#/components/schemas/RsvpSection'
          nullable: true
        gifts:
          allOf:
          - $ref: '#/components/schemas/GiftsSection'
          nullable: true
        tips:
          allOf:
          - $ref: '#/components/schemas/TipsSection'
          nullable: true
        album:
          allOf:
          - $ref: '#/components/schemas/AlbumSection'
          nullable: true
        messages:
          allOf:
          - $ref: '#/components/schemas/MessagesSection'
          nullable: true
        music:
          allOf:
          - $ref: '#/components/schemas/MusicSection'
          nullable: true
      required:
      - album
      - events
      - gifts
      - messages
      - music
      - rsvp
      - story
      - tips
    PublicSite:
      type: object
      description: Everything that any visitor may read about a site. A hidden section
        is null.
      properties:
        slug:
          type: string
        url:
          type: string
          format: uri
        partner_a:
          type: string
        partner_b:
          type: string
        couple_names:
          type: string
          description: Both names, joined in the site's locale.
        wedding_date:
          type: string
          format: date
        wedding_date_text:
          type: string
        days_until_wedding:
          type: integer
          description: In the site's time zone; negative after the wedding.
        countdown_ends_at:
          type: string
          format: date-time
          description: The start of the wedding day's first event.
        city:
          type: string
        locale:
          enum:
          - pt-BR
          - es
          - en
          type: string
          x-spec-enum-id: 53440aa6edbfb737
        time_zone:
          type: string
        country_code:
          type: string
        currency_code:
          type: string
        support_phone:
          type: string
        cover_photo:
          allOf:
          - $ref: '#/components/schemas/Image'
          nullable: true
        presentation:
          $ref: '#/components/schemas/Presentation'
        hero_target:
          enum:
          - rsvp
          - events
          - null
          type: string
          x-spec-enum-id: 6230a5fc63ffc9f9
          nullable: true
          description: The section of its button.
        link_preview_url:
          type: string
        sections:
          $ref: '#/components/schemas/PublicSections'
      required:
      - city
      - countdown_ends_at
      - country_code
      - couple_names
      - cover_photo
      - currency_code
      - days_until_wedding
      - hero_target
      - link_preview_url
      - locale
      - partner_a
      - partner_b
      - presentation
      - sections
      - slug
      - support_phone
      - time_zone
      - url
      - wedding_date
      - wedding_date_text
    PublicTip:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        body_html:
          type: string
          description: Sanitized when it was saved.
      required:
      - body_html
      - id
      - title
    PublicTrack:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        artist:
          type: string
        stream_url:
          type: string
        audio_url:
          type: string
          nullable: true
          description: Null for a streaming page, which opens outside.
      required:
      - artist
      - audio_url
      - id
      - stream_url
      - title
    PurchaseInputRequest:
      type: object
      properties:
        product_id:
          type: string
          minLength: 1
          maxLength: 100
        store_tx_id:
          type: string
          minLength: 1
          maxLength: 255
      required:
      - product_id
      - store_tx_id
    ReadMessagesRequest:
      type: object
      properties:
        ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5000
      required:
      - ids
    ReceivedGift:
      type: object
      description: It omits giver_email, which the giver typed for a receipt only.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        reference:
          type: string
          readOnly: true
          description: Also the Pix txid.
        status:
          enum:
          - created
          - paid
          - failed
          - refunded
          type: string
          x-spec-enum-id: 1f438e775eb4c09b
          readOnly: true
        refund_status:
          enum:
          - pending
          - completed
          - null
          type: string
          x-spec-enum-id: a478092ffb466027
          nullable: true
        paid_at:
          type: string
          format: date-time
        gift_item_id:
          type: string
          format: uuid
          nullable: true
        gift_title:
          type: string
          readOnly: true
        shares_bought:
          type: integer
          readOnly: true
        amount_cents:
          type: integer
          readOnly: true
        fee_cents:
          type: integer
          readOnly: true
        fee_rate_basis_points:
          type: integer
          readOnly: true
        net_cents:
          type: integer
        currency_code:
          type: string
          readOnly: true
        payment_method:
          enum:
          - bank_transfer
          - card
          type: string
          x-spec-enum-id: 46cb191213b294cf
          readOnly: true
        giver_name:
          type: string
          readOnly: true
        note:
          type: string
          readOnly: true
        is_thanked:
          type: boolean
          readOnly: true
      required:
      - amount_cents
      - currency_code
      - fee_cents
      - fee_rate_basis_points
      - gift_item_id
      - gift_title
      - giver_name
      - id
      - is_thanked
      - net_cents
      - note
      - paid_at
      - payment_method
      - reference
      - refund_status
      - shares_bought
      - status
    ReceivedGiftPage:
      type: object
      properties:
        count:
          type: integer
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/ReceivedGift'
      required:
      - count
      - next
      - results
    ReceivedInvitation:
      type: object
      description: Base for responses built from a model. Read-only fields are all
        `required` in the OpenAPI schema.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        site:
          $ref: '#/components/schemas/SiteSummary'
        inviter_name:
          type: string
        inviter_email:
          type: string
          format: email
        expires_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - expires_at
      - id
      - inviter_email
      - inviter_name
      - site
    ReceivedInvitationPage:
      type: object
      properties:
        count:
          type: integer
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/ReceivedInvitation'
      required:
      - count
      - next
      - results
    RefreshTokenRequest:
      type: object
      properties:
        refresh:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - refresh
    Refund:
      type: object
      description: Base for responses built from a model. Read-only fields are all
        `required` in the OpenAPI schema.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        status:
          enum:
          - pending
          - completed
          type: string
          x-spec-enum-id: a478092ffb466027
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        completed_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        payment:
          $ref: '#/components/schemas/FinancePayment'
      required:
      - completed_at
      - created_at
      - id
      - payment
      - status
    RefundPage:
      type: object
      properties:
        count:
          type: integer
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Refund'
      required:
      - count
      - next
      - results
    RegroupInputRequest:
      type: object
      properties:
        guest_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5000
          minItems: 1
        group:
          type: string
          maxLength: 60
      required:
      - group
      - guest_ids
    Rendition:
      type: object
      properties:
        width:
          type: integer
        url:
          type: string
      required:
      - url
      - width
    Requester:
      type: object
      description: Base for responses built from a model. Read-only fields are all
        `required` in the OpenAPI schema.
      properties:
        name:
          type: string
          readOnly: true
        email:
          type: string
          readOnly: true
        locale:
          enum:
          - pt-BR
          - es
          - en
          type: string
          x-spec-enum-id: 53440aa6edbfb737
          readOnly: true
      required:
      - email
      - locale
      - name
    RsvpConfirmation:
      type: object
      properties:
        name:
          type: string
        seats:
          type: integer
        rsvp:
          enum:
          - pending
          - 'yes'
          - 'no'
          type: string
          x-spec-enum-id: 734f80480dbe23d6
        seats_confirmed:
          type: integer
      required:
      - name
      - rsvp
      - seats
      - seats_confirmed
    RsvpCounts:
      type: object
      properties:
        invitations:
          $ref: '#/components/schemas/AnswerCounts'
        people:
          $ref: '#/components/schemas/AnswerCounts'
      required:
      - invitations
      - people
    RsvpInputRequest:
      type: object
      properties:
        seat_answers:
          type: array
          items:
            $ref: '#/components/schemas/SeatAnswerInputRequest'
          description: In seat order. An omitted seat is not attending; an omitted
            name or dietary note is kept.
          maxItems: 10
          minItems: 1
      required:
      - seat_answers
    RsvpRecord:
      type: object
      description: Base for responses built from a model. Read-only fields are all
        `required` in the OpenAPI schema.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        rsvp:
          enum:
          - pending
          - 'yes'
          - 'no'
          type: string
          x-spec-enum-id: 734f80480dbe23d6
          readOnly: true
        seats_confirmed:
          type: integer
          readOnly: true
        seat_answers:
          type: array
          items:
            $ref: '#/components/schemas/SeatAnswer'
          readOnly: true
        source:
          enum:
          - site
          - app
          - phone
          type: string
          x-spec-enum-id: e1d582483e219b19
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - created_at
      - id
      - rsvp
      - seat_answers
      - seats_confirmed
      - source
    RsvpRecordPage:
      type: object
      properties:
        count:
          type: integer
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/RsvpRecord'
      required:
      - count
      - next
      - results
    RsvpSection:
      type: object
      properties:
        is_open:
          type: boolean
        deadline_text:
          type: string
          description: The last day on which guests can answer.
      required:
      - deadline_text
      - is_open
    Scene:
      type: object
      properties:
        min_width:
          type: integer
        min_height:
          type: integer
        intro_duration:
          type: integer
        nodes:
          type: array
          items:
            $ref: '#/components/schemas/SceneNode'
        artwork_urls:
          type: object
          additionalProperties:
            type: string
      required:
      - artwork_urls
      - intro_duration
      - min_height
      - min_width
      - nodes
    SceneNode:
      type: object
      properties:
        kind:
          enum:
          - artwork
          - shape
          - photo
          - text
          - action
          type: string
          x-spec-enum-id: a05f1fe0f9e2e499
        role:
          enum:
          - pattern
          - ornament
          - panel
          - photo
          - names
          - caption
          - overlay
          type: string
          x-spec-enum-id: 629e1553adc12eb2
        box:
          $ref: '#/components/schemas/Box'
        artwork_name:
          type: string
          nullable: true
        is_cropped:
          type: boolean
        tile_size:
          type: array
          items:
            type: number
            format: double
          nullable: true
        flip_x:
          type: boolean
        flip_y:
          type: boolean
        fill:
          type: string
          nullable: true
        stroke:
          type: string
          nullable: true
        stroke_width:
          type: number
          format: double
        text:
          allOf:
          - $ref: '#/components/schemas/SceneText'
          nullable: true
        animation:
          allOf:
          - $ref: '#/components/schemas/Animation'
          nullable: true
      required:
      - animation
      - artwork_name
      - box
      - fill
      - flip_x
      - flip_y
      - is_cropped
      - kind
      - role
      - stroke
      - stroke_width
      - text
      - tile_size
    SceneText:
      type: object
      properties:
        value:
          type: string
        typeface_id:
          type: string
        size:
          type: number
          format: double
        color:
          type: string
        letter_spacing:
          type: number
          format: double
        alignment:
          enum:
          - left
          - center
          - right
          type: string
          x-spec-enum-id: d065a720306ab2b1
      required:
      - alignment
      - color
      - letter_spacing
      - size
      - typeface_id
      - value
    SeatAnswer:
      type: object
      properties:
        name:
          type: string
        attending:
          type: boolean
          nullable: true
        dietary:
          type: string
      required:
      - attending
      - dietary
      - name
    SeatAnswerInputRequest:
      type: object
      properties:
        attending:
          type: boolean
        name:
          type: string
          maxLength: 120
        dietary:
          type: string
          maxLength: 200
      required:
      - attending
    SentInvitation:
      type: object
      description: Base for responses built from a model. Read-only fields are all
        `required` in the OpenAPI schema.
      properties:
        email:
          type: string
          readOnly: true
        expires_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - email
      - expires_at
    SetupJob:
      type: object
      description: Base for responses built from a model. Read-only fields are all
        `required` in the OpenAPI schema.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        brief:
          type: string
          readOnly: true
        sections:
          type: array
          items:
            enum:
            - layout
            - story
            - events
            - tips
            - gifts
            - album
            - music
            type: string
            x-spec-enum-id: 6487c6ddd2b46fd4
          readOnly: true
        status:
          enum:
          - requested
          - in_progress
          - completed
          - revoked
          type: string
          x-spec-enum-id: a92a089b4bdc8117
          readOnly: true
        assignee_name:
          type: string
          readOnly: true
          default: ''
        created_at:
          type: string
          format: date-time
          readOnly: true
        started_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        ended_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - assignee_name
      - brief
      - created_at
      - ended_at
      - id
      - sections
      - started_at
      - status
    SetupJobInputRequest:
      type: object
      properties:
        brief:
          type: string
          minLength: 1
          maxLength: 4000
        sections:
          type: array
          items:
            enum:
            - layout
            - story
            - events
            - tips
            - gifts
            - album
            - music
            type: string
            x-spec-enum-id: 6487c6ddd2b46fd4
          maxItems: 7
      required:
      - brief
    SignInCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        locale:
          enum:
          - pt-BR
          - es
          - en
          type: string
          x-spec-enum-id: 53440aa6edbfb737
          default: pt-BR
        nonce:
          type: string
          minLength: 1
          default: ''
          description: Random; the same in request and verify.
          maxLength: 128
      required:
      - email
    Site:
      type: object
      description: Base for responses built from a model. Read-only fields are all
        `required` in the OpenAPI schema.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        owner_ids:
          type: array
          items:
            type: string
          readOnly: true
        partner_a:
          type: string
          readOnly: true
        partner_b:
          type: string
          readOnly: true
        wedding_date:
          type: string
          format: date
          readOnly: true
        city:
          type: string
          readOnly: true
        slug:
          type: string
          readOnly: true
        status:
          enum:
          - draft
          - published
          type: string
          x-spec-enum-id: 68a4bf21925d9818
          readOnly: true
        url:
          type: string
          readOnly: true
        preview_url:
          type: string
          readOnly: true
        country_code:
          type: string
          readOnly: true
        currency_code:
          type: string
          readOnly: true
        is_currency_locked:
          type: boolean
          readOnly: true
          description: Set by the first payment.
        time_zone:
          type: string
          readOnly: true
        locale:
          enum:
          - pt-BR
          - es
          - en
          type: string
          x-spec-enum-id: 53440aa6edbfb737
          readOnly: true
        layout_id:
          type: string
          readOnly: true
        effective_layout_id:
          type: string
          readOnly: true
        premium_until:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        has_premium:
          type: boolean
          readOnly: true
        publish_blockers:
          type: array
          items:
            type: string
            enum:
            - event_required
            - premium_required
          readOnly: true
        custom_domain:
          type: string
          readOnly: true
        domain_status:
          enum:
          - none
          - pending
          - active
          - failed
          type: string
          x-spec-enum-id: 4682a3cc8e23fec2
          readOnly: true
        assist_granted:
          type: boolean
          readOnly: true
        music_autoplay:
          type: boolean
          readOnly: true
        purge_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
          description: Set while a deletion is pending; checkout is then closed.
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - assist_granted
      - city
      - country_code
      - created_at
      - currency_code
      - custom_domain
      - domain_status
      - effective_layout_id
      - has_premium
      - id
      - is_currency_locked
      - layout_id
      - locale
      - music_autoplay
      - owner_ids
      - partner_a
      - partner_b
      - premium_until
      - preview_url
      - publish_blockers
      - purge_at
      - slug
      - status
      - time_zone
      - url
      - wedding_date
    SiteCards:
      type: object
      properties:
        save_the_date:
          $ref: '#/components/schemas/Card'
        invitation:
          $ref: '#/components/schemas/Card'
      required:
      - invitation
      - save_the_date
    SiteInputRequest:
      type: object
      properties:
        partner_a:
          type: string
          minLength: 1
          maxLength: 60
        partner_b:
          type: string
          minLength: 1
          maxLength: 60
        wedding_date:
          type: string
          format: date
        city:
          type: string
          minLength: 1
          maxLength: 80
        slug:
          type: string
          minLength: 3
          maxLength: 40
        country_code:
          enum:
          - BR
          - MX
          - AR
          - BO
          - CL
          - CO
          - CR
          - CU
          - DO
          - EC
          - GT
          - HN
          - NI
          - PA
          - PE
          - PR
          - PY
          - SV
          - UY
          - VE
          type: string
          x-spec-enum-id: a1633ab0aa531fee
        currency_code:
          enum:
          - BRL
          - MXN
          - ARS
          - BOB
          - CLP
          - COP
          - CRC
          - CUP
          - DOP
          - USD
          - GTQ
          - HNL
          - NIO
          - PEN
          - PYG
          - UYU
          - VES
          type: string
          x-spec-enum-id: 36e7e73c5104d0cf
        time_zone:
          type: string
          minLength: 1
          maxLength: 64
        locale:
          enum:
          - pt-BR
          - es
          - en
          type: string
          x-spec-enum-id: 53440aa6edbfb737
      required:
      - city
      - country_code
      - partner_a
      - partner_b
      - slug
      - wedding_date
    SitePage:
      type: object
      properties:
        count:
          type: integer
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Site'
      required:
      - count
      - next
      - results
    SiteSummary:
      type: object
      description: What identifies a wedding to someone who does not own its site.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        partner_a:
          type: string
          readOnly: true
        partner_b:
          type: string
          readOnly: true
        wedding_date:
          type: string
          format: date
          readOnly: true
        city:
          type: string
          readOnly: true
        slug:
          type: string
          readOnly: true
      required:
      - city
      - id
      - partner_a
      - partner_b
      - slug
      - wedding_date
    SiteSummaryPage:
      type: object
      properties:
        count:
          type: integer
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/SiteSummary'
      required:
      - count
      - next
      - results
    SlugAvailability:
      type: object
      properties:
        available:
          type: boolean
        reason:
          enum:
          - slug_invalid
          - slug_reserved
          - slug_taken
          - null
          type: string
          x-spec-enum-id: 0da06971402759e3
          nullable: true
      required:
      - available
      - reason
    StaffAction:
      type: object
      description: Base for responses built from a model. Read-only fields are all
        `required` in the OpenAPI schema.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        actor_name:
          type: string
        action:
          type: string
          readOnly: true
        subject:
          type: string
          readOnly: true
          description: What the action applied to, such as an event's name.
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - action
      - actor_name
      - created_at
      - id
      - subject
    StaffActionPage:
      type: object
      properties:
        count:
          type: integer
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/StaffAction'
      required:
      - count
      - next
      - results
    StaffGuest:
      type: object
      description: 'What a call needs: no contact details, invite code or dietary
        notes.'
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        group:
          type: string
          readOnly: true
        seats:
          type: integer
          readOnly: true
        rsvp:
          enum:
          - pending
          - 'yes'
          - 'no'
          type: string
          x-spec-enum-id: 734f80480dbe23d6
          readOnly: true
        seats_confirmed:
          type: integer
          readOnly: true
        rsvp_source:
          enum:
          - site
          - app
          - phone
          - null
          type: string
          x-spec-enum-id: e1d582483e219b19
          readOnly: true
          nullable: true
        seat_answers:
          type: array
          items:
            $ref: '#/components/schemas/StaffSeat'
      required:
      - group
      - id
      - name
      - rsvp
      - rsvp_source
      - seat_answers
      - seats
      - seats_confirmed
    StaffGuestPage:
      type: object
      properties:
        count:
          type: integer
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/StaffGuest'
      required:
      - count
      - next
      - results
    StaffMember:
      type: object
      description: Base for responses built from a model. Read-only fields are all
        `required` in the OpenAPI schema.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
      required:
      - id
      - name
    StaffMemberPage:
      type: object
      properties:
        count:
          type: integer
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/StaffMember'
      required:
      - count
      - next
      - results
    StaffSeat:
      type: object
      properties:
        name:
          type: string
        attending:
          type: boolean
          nullable: true
      required:
      - attending
      - name
    StaffSetupJob:
      type: object
      description: Base for responses built from a model. Read-only fields are all
        `required` in the OpenAPI schema.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        brief:
          type: string
          readOnly: true
        sections:
          type: array
          items:
            enum:
            - layout
            - story
            - events
            - tips
            - gifts
            - album
            - music
            type: string
            x-spec-enum-id: 6487c6ddd2b46fd4
          readOnly: true
        status:
          enum:
          - requested
          - in_progress
          - completed
          - revoked
          type: string
          x-spec-enum-id: a92a089b4bdc8117
          readOnly: true
        assignee_name:
          type: string
          readOnly: true
          default: ''
        created_at:
          type: string
          format: date-time
          readOnly: true
        started_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        ended_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        site:
          $ref: '#/components/schemas/SiteSummary'
        assignee_id:
          type: string
          format: uuid
          nullable: true
      required:
      - assignee_id
      - assignee_name
      - brief
      - created_at
      - ended_at
      - id
      - sections
      - site
      - started_at
      - status
    StaffSetupJobPage:
      type: object
      properties:
        count:
          type: integer
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/StaffSetupJob'
      required:
      - count
      - next
      - results
    StaffTicket:
      type: object
      description: Base for responses built from a model. Read-only fields are all
        `required` in the OpenAPI schema.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        site:
          allOf:
          - $ref: '#/components/schemas/SiteSummary'
          nullable: true
        requester:
          allOf:
          - $ref: '#/components/schemas/Requester'
          nullable: true
        assignee:
          allOf:
          - $ref: '#/components/schemas/StaffMember'
          nullable: true
        opened_by:
          enum:
          - couple
          - staff
          - system
          type: string
          x-spec-enum-id: 17d488d09b050228
          readOnly: true
        contact:
          type: string
          readOnly: true
          description: Who got in touch through another channel.
        channel:
          enum:
          - chat
          - phone
          - email
          - whatsapp
          - social
          type: string
          x-spec-enum-id: 2b41c04de2605f94
          readOnly: true
        status:
          enum:
          - open
          - answered
          - closed
          type: string
          x-spec-enum-id: 8e4ba1fb1e9671f4
          readOnly: true
        subject:
          type: string
          readOnly: true
        preview:
          type: string
        is_unread:
          type: boolean
        last_message_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - assignee
      - channel
      - contact
      - id
      - is_unread
      - last_message_at
      - opened_by
      - preview
      - requester
      - site
      - status
      - subject
    StaffTicketPage:
      type: object
      properties:
        count:
          type: integer
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/StaffTicket'
      required:
      - count
      - next
      - results
    StaffTicketThread:
      type: object
      description: Base for responses built from a model. Read-only fields are all
        `required` in the OpenAPI schema.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        site:
          allOf:
          - $ref: '#/components/schemas/SiteSummary'
          nullable: true
        requester:
          allOf:
          - $ref: '#/components/schemas/Requester'
          nullable: true
        assignee:
          allOf:
          - $ref: '#/components/schemas/StaffMember'
          nullable: true
        opened_by:
          enum:
          - couple
          - staff
          - system
          type: string
          x-spec-enum-id: 17d488d09b050228
          readOnly: true
        contact:
          type: string
          readOnly: true
          description: Who got in touch through another channel.
        channel:
          enum:
          - chat
          - phone
          - email
          - whatsapp
          - social
          type: string
          x-spec-enum-id: 2b41c04de2605f94
          readOnly: true
        status:
          enum:
          - open
          - answered
          - closed
          type: string
          x-spec-enum-id: 8e4ba1fb1e9671f4
          readOnly: true
        subject:
          type: string
          readOnly: true
        preview:
          type: string
        is_unread:
          type: boolean
        last_message_at:
          type: string
          format: date-time
          readOnly: true
        messages:
          type: array
          items:
            $ref: '#/components/schemas/TicketMessage'
          readOnly: true
      required:
      - assignee
      - channel
      - contact
      - id
      - is_unread
      - last_message_at
      - messages
      - opened_by
      - preview
      - requester
      - site
      - status
      - subject
    StarterList:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        picture:
          $ref: '#/components/schemas/Picture'
        item_count:
          type: integer
      required:
      - id
      - item_count
      - name
      - picture
    StarterListChoiceRequest:
      type: object
      properties:
        starter_list_id:
          type: string
          minLength: 1
          maxLength: 40
      required:
      - starter_list_id
    Story:
      type: object
      properties:
        story_html:
          type: string
          maxLength: 20000
      required:
      - story_html
    StoryRequest:
      type: object
      properties:
        story_html:
          type: string
          maxLength: 20000
      required:
      - story_html
    StorySection:
      type: object
      properties:
        html:
          type: string
          description: Sanitized when it was saved.
      required:
      - html
    SupportContact:
      type: object
      properties:
        kind:
          enum:
          - whatsapp
          - phone
          - email
          - instagram
          - facebook
          type: string
          x-spec-enum-id: c9955d74c7b68f1b
        label:
          type: string
        url:
          type: string
      required:
      - kind
      - label
      - url
    SupportStatus:
      type: object
      properties:
        is_open:
          type: boolean
        opens_at:
          type: string
          format: date-time
          nullable: true
          description: Null while support is open.
        closes_at:
          type: string
          format: date-time
          nullable: true
          description: Null while support is closed.
        contacts:
          type: array
          items:
            $ref: '#/components/schemas/SupportContact'
      required:
      - closes_at
      - contacts
      - is_open
      - opens_at
    TestEmailInputRequest:
      type: object
      properties:
        kind:
          enum:
          - save_the_date
          - invitation
          - reminder
          type: string
          x-spec-enum-id: 15c06a19183229e4
        note:
          type: string
          maxLength: 500
      required:
      - kind
    ThemeColors:
      type: object
      properties:
        background:
          type: string
        surface:
          type: string
        text:
          type: string
        muted:
          type: string
        heading:
          type: string
        accent:
          type: string
        button:
          type: string
        on_button:
          type: string
        line:
          type: string
        border:
          type: string
      required:
      - accent
      - background
      - border
      - button
      - heading
      - line
      - muted
      - on_button
      - surface
      - text
    Ticket:
      type: object
      description: Base for responses built from a model. Read-only fields are all
        `required` in the OpenAPI schema.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        site_id:
          type: string
          format: uuid
          nullable: true
        channel:
          enum:
          - chat
          - phone
          - email
          - whatsapp
          - social
          type: string
          x-spec-enum-id: 2b41c04de2605f94
          readOnly: true
        status:
          enum:
          - open
          - answered
          - closed
          type: string
          x-spec-enum-id: 8e4ba1fb1e9671f4
          readOnly: true
        subject:
          type: string
          readOnly: true
        preview:
          type: string
        is_unread:
          type: boolean
        last_message_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - channel
      - id
      - is_unread
      - last_message_at
      - preview
      - site_id
      - status
      - subject
    TicketInputRequest:
      type: object
      properties:
        body:
          type: string
          minLength: 1
          maxLength: 4000
        subject:
          type: string
          minLength: 1
          maxLength: 120
      required:
      - body
      - subject
    TicketMessage:
      type: object
      description: Base for responses built from a model. Read-only fields are all
        `required` in the OpenAPI schema.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        sender:
          enum:
          - couple
          - staff
          - system
          type: string
          x-spec-enum-id: 17d488d09b050228
          readOnly: true
        author_name:
          type: string
          readOnly: true
          default: ''
        body:
          type: string
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - author_name
      - body
      - created_at
      - id
      - sender
    TicketMessageInputRequest:
      type: object
      properties:
        body:
          type: string
          minLength: 1
          maxLength: 4000
      required:
      - body
    TicketPage:
      type: object
      properties:
        count:
          type: integer
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Ticket'
      required:
      - count
      - next
      - results
    TicketThread:
      type: object
      description: Base for responses built from a model. Read-only fields are all
        `required` in the OpenAPI schema.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        site_id:
          type: string
          format: uuid
          nullable: true
        channel:
          enum:
          - chat
          - phone
          - email
          - whatsapp
          - social
          type: string
          x-spec-enum-id: 2b41c04de2605f94
          readOnly: true
        status:
          enum:
          - open
          - answered
          - closed
          type: string
          x-spec-enum-id: 8e4ba1fb1e9671f4
          readOnly: true
        subject:
          type: string
          readOnly: true
        preview:
          type: string
        is_unread:
          type: boolean
        last_message_at:
          type: string
          format: date-time
          readOnly: true
        messages:
          type: array
          items:
            $ref: '#/components/schemas/TicketMessage'
          readOnly: true
      required:
      - channel
      - id
      - is_unread
      - last_message_at
      - messages
      - preview
      - site_id
      - status
      - subject
    Tip:
      type: object
      description: Base for responses built from a model. Read-only fields are all
        `required` in the OpenAPI schema.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          readOnly: true
        body_html:
          type: string
          readOnly: true
          description: Sanitized on write.
        order:
          type: integer
          readOnly: true
      required:
      - body_html
      - id
      - order
      - title
    TipInputRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 80
        body_html:
          type: string
          minLength: 1
          maxLength: 20000
      required:
      - body_html
      - title
    TipPage:
      type: object
      properties:
        count:
          type: integer
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Tip'
      required:
      - count
      - next
      - results
    TipsSection:
      type: object
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/PublicTip'
      required:
      - items
    TokenPair:
      type: object
      properties:
        access:
          type: string
        refresh:
          type: string
      required:
      - access
      - refresh
    Track:
      type: object
      description: Base for responses built from a model. Read-only fields are all
        `required` in the OpenAPI schema.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          readOnly: true
        artist:
          type: string
          readOnly: true
        file_url:
          type: string
          readOnly: true
          nullable: true
        stream_url:
          type: string
          readOnly: true
        audio_url:
          type: string
          readOnly: true
          nullable: true
          description: Null for a streaming page.
        order:
          type: integer
          readOnly: true
      required:
      - artist
      - audio_url
      - file_url
      - id
      - order
      - stream_url
      - title
    TrackInputRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 120
        artist:
          type: string
          maxLength: 120
        stream_url:
          oneOf:
          - type: string
            format: uri
            maxLength: 500
          - type: string
            maxLength: 0
        media_id:
          type: string
          format: uuid
      required:
      - title
    TrackPage:
      type: object
      properties:
        count:
          type: integer
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Track'
      required:
      - count
      - next
      - results
    TransferConfirmationRequest:
      type: object
      properties:
        amount_cents:
          type: integer
          maximum: 1000000000000000
          minimum: 1
          format: int64
          description: The amount on the bank statement.
      required:
      - amount_cents
    TransferInstructions:
      type: object
      properties:
        holder:
          type: string
        tax_id:
          type: string
        bank:
          type: string
        account:
          type: string
        pix_code:
          type: string
      required:
      - account
      - bank
      - holder
      - pix_code
      - tax_id
    UnsentDelivery:
      type: object
      properties:
        status:
          enum:
          - queued
          - sending
          - sent
          - failed
          - skipped
          type: string
          x-spec-enum-id: d313a5d59fd8cf4c
        skip_reason:
          enum:
          - no_email
          - unsubscribed
          - already_answered
          - already_queued
          - guest_deleted
          - rsvp_closed
          - null
          type: string
          x-spec-enum-id: b249cc82875e2759
          nullable: true
        guest_id:
          type: string
          format: uuid
        guest_name:
          type: string
      required:
      - guest_id
      - guest_name
      - skip_reason
      - status
    UploadInputRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
          description: An image or audio file of at most 20 MB.
        upload_id:
          type: string
          minLength: 1
          description: A repeated value adds no file.
          maxLength: 64
        site_id:
          type: string
          format: uuid
          description: Defaults to the caller's own site.
      required:
      - file
    UploadedMedia:
      type: object
      description: An image has empty audio fields, and an audio file has empty image
        fields.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        url:
          type: string
          readOnly: true
        width:
          type: integer
          readOnly: true
        height:
          type: integer
          readOnly: true
        placeholder:
          type: string
          readOnly: true
          description: A data URI of a tiny copy of the image.
        renditions:
          type: array
          items:
            $ref: '#/components/schemas/Rendition'
          readOnly: true
        kind:
          enum:
          - image
          - audio
          type: string
          x-spec-enum-id: 50caffa04eea4da7
          readOnly: true
        title:
          type: string
          readOnly: true
        artist:
          type: string
          readOnly: true
        duration_seconds:
          type: integer
          readOnly: true
      required:
      - artist
      - duration_seconds
      - height
      - id
      - kind
      - placeholder
      - renditions
      - title
      - url
      - width
    User:
      type: object
      description: Base for responses built from a model. Read-only fields are all
        `required` in the OpenAPI schema.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        auth_id:
          type: string
          format: uuid
          readOnly: true
          description: The subject of this user's tokens.
        email:
          type: string
          readOnly: true
        name:
          type: string
          readOnly: true
        locale:
          enum:
          - pt-BR
          - es
          - en
          type: string
          x-spec-enum-id: 53440aa6edbfb737
          readOnly: true
        role:
          enum:
          - couple
          - staff
          type: string
          x-spec-enum-id: 080f6545683fc950
          readOnly: true
        has_finance_permission:
          type: boolean
          readOnly: true
        has_password:
          type: boolean
        purge_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
          description: Set while the account's deletion is pending.
      required:
      - auth_id
      - email
      - has_finance_permission
      - has_password
      - id
      - locale
      - name
      - purge_at
      - role
    Variant:
      type: object
      properties:
        id:
          type: string
        label:
          type: string
      required:
      - id
      - label
    VariantGroup:
      type: object
      properties:
        kind:
          enum:
          - material
          - color
          - style
          - destination
          - size
          - duration
          - option
          type: string
          x-spec-enum-id: 084ef7b68c576a4c
        variants:
          type: array
          items:
            $ref: '#/components/schemas/Variant'
      required:
      - kind
      - variants
    WhatsappMessage:
      type: object
      properties:
        text:
          type: string
        url:
          type: string
      required:
      - text
      - url
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
servers:
- url: /api
