export { ResetPasswordScreen, SignUpScreen } from './EnrolmentScreens';
export { LockScreen } from './LockScreen';
export { LoginScreen } from './LoginScreen';
export { PasswordPrompt } from './PasswordPrompt';
export { ProfileScreen } from './ProfileScreen';
export { SecurityScreen } from './SecurityScreen';
export { VerifyScreen } from './VerifyScreen';
export { Workers } from './Workers';
