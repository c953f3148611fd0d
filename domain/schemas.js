export * from './src/schemas/account.js';
export * from './src/schemas/common.js';
export * from './src/schemas/messages.js';
export * from './src/schemas/ops.js';
export * from './src/schemas/plan.js';
