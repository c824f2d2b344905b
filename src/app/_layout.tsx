export { ErrorBoundary } from '@/features/crash/error-boundary';
export { RootLayout as default } from '@/features/shell/root-layout';
