import './browser-polyfills';

import { startApp } from '@/start-app';

import { createDevAdapters } from './adapters';
import { findDevApiUrl } from './api-url';

startApp({ apiUrl: findDevApiUrl(), adapters: createDevAdapters() });
