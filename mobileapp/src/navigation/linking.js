import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

const PATHS = {
  SignIn: 'sign-in',
  SignUp: 'sign-up',
  // The email that sign-in passes on stays out of the browser's history.
  Recovery: { path: 'recover', stringify: { email: () => undefined } },
  ResetPassword: 'reset',
  Tabs: {
    screens: { Today: '', Workout: 'workout', Shopping: 'shopping', Weight: 'weight', Messages: 'messages' },
  },
  ChangeProfessional: 'change-professional',
  Intake: 'intake',
  UnlinkedWeight: 'my-weight',
  ClientDetail: 'clients/:clientId',
  PlanEditor: 'clients/:clientId/edit',
  Settings: 'settings',
};

/** Addresses for deep links and the browser. `home` lies under each, so that Back always has a way out. */
export function linkingFor(home) {
  const { Tabs, ...others } = PATHS;
  return {
    prefixes: [Linking.createURL('/')],
    config: {
      path: Platform.OS === 'web' && !__DEV__ ? 'app' : undefined,
      initialRouteName: home,
      screens: { ...others, [home]: home === 'Tabs' ? Tabs : '' },
    },
  };
}
