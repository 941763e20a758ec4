import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { MessageBlock } from '@/components/ui/message-block';

import { SettingsGroup, SettingsPage } from './settings-page';

const SECTIONS = [
  {
    title: 'Camera and photos',
    text: 'Camera images and the photos you choose are measured on your phone. With Keep image on, Oaktag keeps the picture of each piece, or the whole photo for a piece you trace on it.',
  },
  {
    title: 'Your projects',
    text: 'They leave your phone when you export or back up, and go only where you send them. On iPhone they are also part of your own device backup. On Android they are not, so back up the projects you care about. Deleting Oaktag deletes its projects.',
  },
  {
    title: 'Purchases and Help',
    text: 'Your app store handles subscriptions, and Oaktag never sees your payment details. Help opens a web page.',
  },
  {
    title: 'AR on Android',
    text: 'On Android, Oaktag runs on Google Play Services for AR (ARCore), which is provided by Google and governed by the Google Privacy Policy. Google states that ARCore collects device identifiers and diagnostics.',
  },
];

export function PrivacyScreen(): ReactNode {
  return (
    <SettingsPage title="Privacy">
      <MessageBlock
        icon="shield-check-outline"
        title="Oaktag collects no data"
        message="No account, no ads, no analytics and no server."
      />
      {SECTIONS.map(({ title, text }) => (
        <SettingsGroup key={title} title={title}>
          <AppText style={styles.text}>{text}</AppText>
        </SettingsGroup>
      ))}
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  text: { paddingVertical: 12 },
});
