export { ErrorScreen } from './components/error-screen';
export { NotFoundScreen } from './components/not-found-screen';
export { ProjectLayout } from './components/project-layout';
export { RootLayout } from './components/root-layout';
