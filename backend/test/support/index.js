export * from './fetchClient.js';
export * from './people.js';
export * from './sockets.js';
export * from './testServer.js';
