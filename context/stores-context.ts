import { createContext } from 'react';
import { useStore } from 'zustand';

import type { LibraryState } from '@/store/library-store';
import type { SettingsState } from '@/store/settings-store';
import type { Stores } from '@/store/stores';

import { useRequiredContext } from './use-required-context';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  return useRequiredContext(StoresContext, 'StoresContext');
}

export function useSettings<Value>(selector: (state: SettingsState) => Value): Value {
  return useStore(useStores().settings, selector);
}

export function useLibrary<Value>(selector: (state: LibraryState) => Value): Value {
  return useStore(useStores().library, selector);
}
