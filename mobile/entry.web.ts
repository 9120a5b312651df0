// Libraries throw and catch errors as they load. With the bundle's top level still on the stack,
// Chromium would parse the whole bundle again to give those errors their line numbers.
// eslint-disable-next-line @typescript-eslint/no-require-imports -- import() would make a second download
queueMicrotask(() => require('expo-router/entry'));
