export interface Entitlement {
  isPremium: boolean;
  productId: string | null;
  expiresAt: string | null;
  lastCheckedAt: string;
}
