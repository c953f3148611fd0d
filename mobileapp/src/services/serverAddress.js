import Constants from 'expo-constants';

// In development the API is on the computer that serves the bundle.
const devHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
const devAddress = `http://${devHost}:${process.env.EXPO_PUBLIC_API_PORT ?? 4000}`;

export const API_URL = (process.env.EXPO_PUBLIC_API_URL || devAddress).replace(/\/+$/, '');
