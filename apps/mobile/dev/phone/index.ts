import { createNativeServices } from '@/lib/native/nativeServices'
import { registerApp } from '@/registerApp'

import { createFakeBilling } from '../billing/fakeBilling'

registerApp({ ...createNativeServices(), billing: createFakeBilling() })
