export { HomeScreen } from './components/home-screen';
export { useRestoreBackup } from './hooks/use-restore-backup';
