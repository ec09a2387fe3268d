export { CrashScreen as ErrorBoundary } from '@components/Fallbacks';
export { RootLayout as default } from '@components/RootLayout';
