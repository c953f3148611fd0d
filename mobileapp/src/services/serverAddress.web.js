const { protocol, hostname, origin } = window.location;

// The API serves the web build. Only Expo's dev server runs on a port of its own.
export const API_URL = __DEV__
  ? `${protocol}//${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 4000}`
  : origin;
