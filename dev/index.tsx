/* eslint-disable @typescript-eslint/no-require-imports -- each entry imports modules that the other platform cannot load */
import '@expo/metro-runtime';

import { Platform } from 'react-native';

if (Platform.OS === 'web') require('./browserEntry');
else require('./phoneEntry');
