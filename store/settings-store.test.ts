import { createMemoryKeyValueStorage } from '@/dev/storage/memory-key-value-storage';
import { StorageFullError } from '@/services/storage-full-error';

import { createSettingsStore } from './settings-store';

let storage;
const loadState = () => createSettingsStore(storage).getState();

beforeEach(() => {
  storage = createMemoryKeyValueStorage();
});

test('the defaults are centimetres, 15° snapping and haptics', () => {
  expect(loadState()).toMatchObject({
    settings: { defaultUnits: 'cm', snapDeg: 15, hapticsOn: true, freeExportsUsed: 0 },
    hasUnreadableSettings: false,
    entitlement: null,
  });
});

test('each change survives a restart', () => {
  loadState().updateSettings({ snapDeg: 0 });
  loadState().updateSettings({ defaultUnits: 'in' });
  expect(loadState().settings).toMatchObject({ snapDeg: 0, defaultUnits: 'in' });
});

test('the cached entitlement survives a restart', () => {
  const entitlement = {
    isPremium: true,
    productId: 'monthly',
    expiresAt: '2027-02-01T00:00:00.000Z',
    lastCheckedAt: '2027-01-01T00:00:00.000Z',
  };
  loadState().cacheEntitlement(entitlement);
  expect(loadState().entitlement).toEqual(entitlement);
});

test('a change that cannot be stored is not applied', () => {
  const { getState } = createSettingsStore(storage);
  storage.setFull(true);
  expect(() => getState().updateSettings({ snapDeg: 5 })).toThrow(StorageFullError);
  expect(getState().settings.snapDeg).toBe(15);
});

test('corrupt settings are reported and replaced by the defaults', () => {
  storage.setString('settings', '{"version":1,"da');
  expect(loadState()).toMatchObject({ hasUnreadableSettings: true, settings: { snapDeg: 15 } });
});

test('the text of corrupt settings is kept when new settings are stored', async () => {
  storage.setString('settings', 'corrupt');
  loadState().updateSettings({ snapDeg: 5 });
  expect((await storage.listKeys()).map(storage.getString)).toContain('corrupt');
});
