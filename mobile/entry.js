import '@expo/metro-runtime';
import { headStart } from '@/lib/headStart';

headStart();
// An import would run before the line above.
require('expo-router/entry');
