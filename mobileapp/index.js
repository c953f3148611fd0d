import { registerRootComponent } from 'expo';
import { App } from './src/App.js';
import { restoreSession } from './src/services/session.js';

// Storage is read while React starts up, so the plan is ready for the first screen.
restoreSession();
registerRootComponent(App);
