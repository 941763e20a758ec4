export { PaywallScreen } from './components/paywall-screen';
export { useEntitlementRefresh } from './hooks/use-billing-request';
export { useManageSubscription } from './hooks/use-manage-subscription';
export { usePaywall } from './hooks/use-paywall';
export { useExportAllowance, useIsPremium } from './hooks/use-premium';
