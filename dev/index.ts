import '@expo/metro-runtime';

import { startApp } from '@/startApp';

import { DevShell } from './app/DevShell';
import { createDevServices } from './app/services/devServices';

startApp(createDevServices(), DevShell);
