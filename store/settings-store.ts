import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/key-value-storage';
import type { Entitlement } from '@/types/entitlement';
import type { Settings } from '@/types/settings';

import { runBestEffort } from './persistence/best-effort';
import { ENTITLEMENT_KEY, SETTINGS_KEY } from './persistence/locations';
import { hasKey, readRecord, writeSingletonRecord } from './persistence/record-io';
import { entitlementSchema, settingsSchema } from './persistence/record-schemas';

const DEFAULT_SETTINGS: Settings = {
  defaultUnits: 'cm',
  snapDeg: 15,
  hapticsOn: true,
  lastExportOptions: null,
  freeExportsUsed: 0,
  hasSeenDepthNotice: false,
  hasSeenCaptureGuide: false,
};

export interface SettingsState {
  settings: Settings;
  /** Whether `settings` are the defaults because the stored record is unreadable. */
  hasUnreadableSettings: boolean;
  /** The last entitlement that billing reported. */
  entitlement: Entitlement | null;
  updateSettings: (patch: Partial<Settings>) => void;
  cacheEntitlement: (entitlement: Entitlement) => void;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(storage: KeyValueStorage): SettingsStore {
  const storedSettings = readRecord(storage, SETTINGS_KEY, settingsSchema);
  return createStore<SettingsState>((setState, getState) => ({
    settings: storedSettings ?? DEFAULT_SETTINGS,
    hasUnreadableSettings: !storedSettings && hasKey(storage, SETTINGS_KEY),
    entitlement: readRecord(storage, ENTITLEMENT_KEY, entitlementSchema),
    updateSettings: (patch) => {
      const settings = { ...getState().settings, ...patch };
      writeSingletonRecord(storage, SETTINGS_KEY, settingsSchema, settings);
      setState({ settings, hasUnreadableSettings: false });
    },
    cacheEntitlement: (entitlement) => {
      // A purchase must take effect on a full disk too. The next launch asks the store again.
      runBestEffort(() =>
        writeSingletonRecord(storage, ENTITLEMENT_KEY, entitlementSchema, entitlement),
      );
      setState({ entitlement });
    },
  }));
}
