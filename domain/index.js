// The rules. Their zod schemas are in schemas.js, so that the app can launch without loading zod.
export * from './src/clientSearch.js';
export * from './src/dates.js';
export * from './src/dayView.js';
export * from './src/lastWeek.js';
export * from './src/limits.js';
export * from './src/money.js';
export * from './src/opChecks.js';
export * from './src/plan.js';
export * from './src/planChecks.js';
export * from './src/planDiff.js';
export * from './src/planEdits.js';
export * from './src/planTidy.js';
export * from './src/planTyping.js';
export * from './src/progress.js';
export * from './src/records.js';
export * from './src/typed.js';
