import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ActionRow, RowGroup } from '@/components/form/row';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { useProject } from '@/context/project-context';
import { formatRelativeDateTime } from '@/lib/text/format-date';
import type { ExportRecord } from '@/types/export';

export function RecentExports({ onShare }: { onShare: (record: ExportRecord) => void }): ReactNode {
  const records = useProject((state) => state.exportRecords);
  if (records.length === 0) return null;
  return (
    <View>
      <AppText role="heading" variant="detailStrong" color="textSecondary">
        Recent exports · free to share again
      </AppText>
      <RowGroup>
        {records.map((record) => (
          <ActionRow
            key={record.id}
            icon="file-outline"
            label={record.fileName}
            description={formatRelativeDateTime(record.createdAt)}
            onPress={() => onShare(record)}
          >
            <Icon name="export-variant" size={20} color="textSecondary" />
          </ActionRow>
        ))}
      </RowGroup>
    </View>
  );
}
