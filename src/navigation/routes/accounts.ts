import { AgeRefusalScreen } from '@/screens/auth/AgeRefusalScreen';
import { ForgotPasswordScreen } from '@/screens/auth/ForgotPasswordScreen';
import { ProviderSignUpScreen } from '@/screens/auth/ProviderSignUpScreen';
import { ResetPasswordScreen } from '@/screens/auth/ResetPasswordScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { SignUpScreen } from '@/screens/auth/SignUpScreen';
import { WelcomeScreen } from '@/screens/auth/WelcomeScreen';
import { ContactScreen } from '@/screens/legal/ContactScreen';
import { LegalScreen } from '@/screens/legal/LegalScreen';
import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen';
import { ChangeEmailScreen } from '@/screens/settings/ChangeEmailScreen';
import { ChangePasswordScreen } from '@/screens/settings/ChangePasswordScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { VerifyEmailScreen } from '@/screens/settings/VerifyEmailScreen';

/** The routes of a signed-out visitor; the first one opens at launch. */
export const signedOutRoutes = {
  Welcome: { screen: WelcomeScreen },
  SignUp: { screen: SignUpScreen },
  SignIn: { screen: SignInScreen },
  ProviderSignUp: { screen: ProviderSignUpScreen },
  AgeRefusal: { screen: AgeRefusalScreen },
  ForgotPassword: { screen: ForgotPasswordScreen },
  ResetPassword: { screen: ResetPasswordScreen },
};

/** The routes of a member who has not finished onboarding; the first one opens at launch. */
export const onboardingRoutes = {
  Onboarding: { screen: OnboardingScreen },
};

/** The settings routes of an onboarded member. */
export const settingsRoutes = {
  Settings: { screen: SettingsScreen, linking: 'settings' },
  ChangeEmail: { screen: ChangeEmailScreen },
  ChangePassword: { screen: ChangePasswordScreen },
  VerifyEmail: { screen: VerifyEmailScreen },
};

/** The routes that open with or without an account. */
export const publicRoutes = {
  Contact: { screen: ContactScreen },
  Legal: { screen: LegalScreen },
};
