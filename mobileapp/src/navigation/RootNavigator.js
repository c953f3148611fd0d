import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { lazy } from 'react';
import { ScreenBoundary } from '../components/ScreenBoundary.js';
import { palette } from '../constants/theme.js';
import { APP_NAME } from '../constants/wording.js';
import { RecoveryScreen } from '../screens/auth/RecoveryScreen.js';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen.js';
import { SignInScreen } from '../screens/auth/SignInScreen.js';
import { SignUpScreen } from '../screens/auth/SignUpScreen.js';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen.js';
import { ClientDetailScreen } from '../screens/clientDetail/ClientDetailScreen.js';
import { ClientsScreen } from '../screens/clients/ClientsScreen.js';
import { IntakeScreen } from '../screens/intake/IntakeScreen.js';
import { LinkCodeScreen } from '../screens/link/LinkCodeScreen.js';
import { SettingsScreen } from '../screens/settings/SettingsScreen.js';
import { WeightScreen } from '../screens/weight/WeightScreen.js';
import { ClientTabs } from './ClientTabs.js';
import { linkingFor } from './linking.js';

const PlanEditorScreen = lazy(async () => ({
  default: (await import('../screens/editor/PlanEditorScreen.js')).PlanEditorScreen,
}));

const Stack = createNativeStackNavigator();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: palette.primary, background: palette.page },
};
const DOCUMENT_TITLE = { formatter: () => APP_NAME };

// The screens that each state may see, its home first. A getter keeps a screen's code from running early.
const SCREENS = {
  guest: {
    Welcome: () => WelcomeScreen,
    SignIn: () => SignInScreen,
    SignUp: () => SignUpScreen,
  },
  unlinked: {
    LinkCode: () => LinkCodeScreen,
    UnlinkedWeight: () => WeightScreen,
    Settings: () => SettingsScreen,
  },
  intakeDue: {
    FirstIntake: () => IntakeScreen,
  },
  linked: {
    Tabs: () => ClientTabs,
    Intake: () => IntakeScreen,
    ChangeProfessional: () => LinkCodeScreen,
    Settings: () => SettingsScreen,
  },
  pro: {
    Clients: () => ClientsScreen,
    PlanEditor: () => PlanEditorScreen,
    ClientDetail: () => ClientDetailScreen,
    Settings: () => SettingsScreen,
  },
};

// A mailed link may open in a browser that is signed in.
const IN_ANY_STATE = { Recovery: () => RecoveryScreen, ResetPassword: () => ResetPasswordScreen };

function stateOf(account, intakeDue) {
  if (!account) return 'guest';
  if (account.user.role === 'pro') return 'pro';
  if (!account.link) return 'unlinked';
  return intakeDue ? 'intakeDue' : 'linked';
}

const guarded = ({ children }) => <ScreenBoundary>{children}</ScreenBoundary>;

export function RootNavigator({ account, intakeDue }) {
  const state = stateOf(account, intakeDue);
  const screens = { ...SCREENS[state], ...IN_ANY_STATE };
  // A change of state or of professional starts afresh at home.
  const fresh = `${state} ${account?.link?.id}`;
  return (
    <NavigationContainer
      theme={THEME}
      linking={linkingFor(Object.keys(screens)[0])}
      documentTitle={DOCUMENT_TITLE}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={guarded}>
        {Object.entries(screens).map(([name, getComponent]) => (
          <Stack.Screen key={name} navigationKey={fresh} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
