export * from './chat.js';
export * from './crowd.js';
export * from './fetchClient.js';
export * from './people.js';
export * from './serverProcess.js';
export * from './sockets.js';
export * from './testServer.js';
export * from './useTestServer.js';
