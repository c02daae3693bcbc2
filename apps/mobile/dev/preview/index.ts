import '@expo/metro-runtime'

import { registerApp } from '@/registerApp'

import { createBrowserServices } from './browserServices'

registerApp({ ...createBrowserServices() })
