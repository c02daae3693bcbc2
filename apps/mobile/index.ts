import { createNativeServices } from '@/lib/native/nativeServices'
import { registerApp } from '@/registerApp'

registerApp(createNativeServices())
