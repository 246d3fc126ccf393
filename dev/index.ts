import './browser-polyfills';

import { startApp } from '@/start-app';

import { createDevAdapters } from './adapters';
import { findDevApiUrl } from './api-url';
import { isDesktopBrowser, showPhoneFrame } from './phone-frame';

if (isDesktopBrowser()) showPhoneFrame();
else startApp({ apiUrl: findDevApiUrl(), adapters: createDevAdapters() });
