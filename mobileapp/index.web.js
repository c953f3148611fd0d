import { registerRootComponent } from 'expo';
import { App } from './src/App.js';
import { restoreSession } from './src/services/session.js';

// A browser's storage answers at once, so React's first pass can draw the plan.
restoreSession().then(() => registerRootComponent(App));
