import '@expo/metro-runtime'
import './preview.css'

import { registerApp } from '@/registerApp'

import { createFakePush } from '../push/fakePush'
import { createBrowserServices } from './browserServices'
import { reportFontScale } from './fontScale'

reportFontScale(Number(localStorage.getItem('preview.fontScale') ?? 1))
registerApp({ ...createBrowserServices(), push: createFakePush() })
