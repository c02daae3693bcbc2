import '@expo/metro-runtime'

import { registerApp } from '@/registerApp'

import { createFakePush } from '../push/fakePush'
import { createBrowserServices } from './browserServices'

registerApp({ ...createBrowserServices(), push: createFakePush() })
