// Setting up the styles throws and catches an error. If the bundle's top level is still running then, Chrome parses
// the whole bundle a second time to write the error's stack, which adds a fifth to the start.
queueMicrotask(() => void require('expo-router/entry'));
