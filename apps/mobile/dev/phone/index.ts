import { createNativeServices } from '@/lib/native/nativeServices'
import { registerApp } from '@/registerApp'

import { createFakeBilling } from '../billing/fakeBilling'
import { createFakePush } from '../push/fakePush'

registerApp({ ...createNativeServices(), billing: createFakeBilling(), push: createFakePush() })
