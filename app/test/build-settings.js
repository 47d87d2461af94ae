// A build writes these into the code.
process.env.EXPO_OS = globalThis.platform;
process.env.EXPO_PUBLIC_API_URL = "https://amrai.test";
