import '@expo/metro-runtime'
import './preview.css'

import { registerApp } from '@/registerApp'

import { createFakePush } from '../push/fakePush'
import { createBrowserServices } from './browserServices'

registerApp({ ...createBrowserServices(), push: createFakePush() })
