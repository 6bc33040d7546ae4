// In this order: the session is read from the device while the router starts.
import '@expo/metro-runtime';
import '@/lib/headStart';
import 'expo-router/entry';
