import { AppShell } from '@/screens/shell/AppShell';
import { ErrorScreen } from '@/screens/shell/ErrorScreen';

// The anchor puts the list under any deep link, so there is always a way back.
export const unstable_settings = { anchor: '(tabs)', screenErrorBoundary: ErrorScreen };
export const ErrorBoundary = ErrorScreen;

export default AppShell;
