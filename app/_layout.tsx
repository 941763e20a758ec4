export { ErrorScreen as ErrorBoundary, RootLayout as default } from '@/features/shell';
