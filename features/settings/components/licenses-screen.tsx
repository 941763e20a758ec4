import type { ReactNode } from 'react';

import { Row } from '@/components/form/row';
import { AppText } from '@/components/ui/app-text';

import { SettingsGroup, SettingsPage } from './settings-page';
import LICENSE_GROUPS from '../licenses.json';

export function LicensesScreen(): ReactNode {
  return (
    <SettingsPage title="Open-source licences">
      <AppText color="textSecondary">
        Oaktag is built with these libraries and fonts, with thanks to their authors.
      </AppText>
      {LICENSE_GROUPS.map(({ license, packages }) => (
        <SettingsGroup key={license} title={license}>
          {packages.map(({ name, copyright }) => (
            <Row key={name} label={name} description={copyright ?? undefined} />
          ))}
        </SettingsGroup>
      ))}
    </SettingsPage>
  );
}
