import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { CheckboxRow } from '@/components/form/checkbox-row';
import { PickerRow } from '@/components/form/picker-row';
import { ActionRow } from '@/components/form/row';
import { UNIT_OPTIONS } from '@/components/form/unit-options';
import { AppText } from '@/components/ui/app-text';
import type { Option } from '@/components/ui/chip-group';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { useSettings } from '@/context/stores-context';
import { useTheme } from '@/context/theme-context';
import { useExportAllowance, useManageSubscription } from '@/features/billing';
import { useOpenHelp } from '@/features/help';
import { useRestoreBackup } from '@/features/projects';
import type { Settings, SnapDeg } from '@/types/settings';
import { tryAction } from '@/utils/toasts';

import { SettingsGroup, SettingsPage } from './settings-page';

const SNAP_OPTIONS: readonly Option<SnapDeg>[] = [
  { value: 0, label: 'Off' },
  { value: 5, label: '5°' },
  { value: 15, label: '15°' },
];

export function SettingsScreen(): ReactNode {
  const { colors } = useTheme();
  const { settings, hasUnreadableSettings, updateSettings } = useSettings((state) => state);
  const allowance = useExportAllowance();
  const manageSubscription = useManageSubscription();
  const openHelp = useOpenHelp();
  const { isRestoring, pickAndRestoreBackup } = useRestoreBackup();

  function saveSettings(patch: Partial<Settings>): void {
    tryAction(() => updateSettings(patch));
  }

  const chevron = <Icon name="chevron-right" size={20} color="textSecondary" />;
  const externalLinkIcon = <Icon name="open-in-new" size={18} color="textSecondary" />;
  return (
    <SettingsPage title="Settings">
      {hasUnreadableSettings && (
        <Notice
          tone="warning"
          message="Your settings couldn’t be read, so these are the defaults."
        />
      )}
      <SettingsGroup title="Workspace">
        <PickerRow
          icon="ruler"
          label="Default units"
          options={UNIT_OPTIONS}
          value={settings.defaultUnits}
          onChange={(defaultUnits) => saveSettings({ defaultUnits })}
        />
        <PickerRow
          icon="angle-acute"
          label="Snap angle"
          options={SNAP_OPTIONS}
          value={settings.snapDeg}
          onChange={(snapDeg) => saveSettings({ snapDeg })}
        />
        <CheckboxRow
          icon="vibrate"
          label="Haptics"
          isChecked={settings.hapticsOn}
          onChange={(hapticsOn) => saveSettings({ hapticsOn })}
        />
      </SettingsGroup>
      <SettingsGroup title="Subscription">
        <ActionRow
          icon="diamond-stone"
          label="Oaktag Premium"
          description={allowance.summary}
          onPress={() => router.navigate('/paywall')}
        >
          {chevron}
        </ActionRow>
        <ActionRow
          icon="credit-card-outline"
          label="Manage subscription"
          onPress={manageSubscription}
        >
          {externalLinkIcon}
        </ActionRow>
      </SettingsGroup>
      <SettingsGroup title="Backups">
        <ActionRow
          icon="archive-arrow-down-outline"
          label="Restore a backup"
          description="To make one, hold a project and tap Back up."
          onPress={pickAndRestoreBackup}
        >
          {isRestoring ? <ActivityIndicator color={colors.text} /> : chevron}
        </ActionRow>
      </SettingsGroup>
      <SettingsGroup title="About">
        <ActionRow
          icon="lightbulb-on-outline"
          label="Capture guide"
          onPress={() => router.navigate('/guide')}
        >
          {chevron}
        </ActionRow>
        <ActionRow icon="help-circle-outline" label="Help" onPress={openHelp}>
          {externalLinkIcon}
        </ActionRow>
        <ActionRow
          icon="shield-check-outline"
          label="Privacy"
          onPress={() => router.navigate('/settings/privacy')}
        >
          {chevron}
        </ActionRow>
        <ActionRow
          icon="text-box-outline"
          label="Open-source licences"
          onPress={() => router.navigate('/settings/licenses')}
        >
          {chevron}
        </ActionRow>
      </SettingsGroup>
      <AppText variant="caption" color="textSecondary" isCentered>
        Oaktag {Constants.expoConfig?.version}
      </AppText>
    </SettingsPage>
  );
}
