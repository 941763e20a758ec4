export { LicensesScreen } from './components/licenses-screen';
export { PrivacyScreen } from './components/privacy-screen';
export { SettingsScreen } from './components/settings-screen';
