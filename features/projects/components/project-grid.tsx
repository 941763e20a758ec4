import { type ReactNode, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { MessageBlock } from '@/components/ui/message-block';
import { GAP, SCREEN_PADDING } from '@/constants/theme';
import { searchProjects } from '@/lib/text/search-projects';
import type { Project } from '@/types/project';

import { ProjectCard } from './project-card';
import { SearchField } from './search-field';

/** Fewer projects than this fit on about one screen. */
const MIN_SEARCHABLE_COUNT = 7;

interface ProjectGridProps {
  projects: readonly Project[];
  paddingBottom: number;
  onOpenMenu: (project: Project) => void;
}

export function ProjectGrid({ projects, paddingBottom, onOpenMenu }: ProjectGridProps): ReactNode {
  const [query, setQuery] = useState('');
  const isSearchable = projects.length >= MIN_SEARCHABLE_COUNT || query !== '';
  return (
    <FlatList
      data={searchProjects(projects, query)}
      keyExtractor={(project) => project.id}
      renderItem={({ item }) => <ProjectCard project={item} onOpenMenu={onOpenMenu} />}
      numColumns={2}
      initialNumToRender={4}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
      ListHeaderComponent={
        <View style={styles.header}>
          <AppText role="heading" variant="heading">
            Projects
          </AppText>
          {isSearchable && <SearchField query={query} onChange={setQuery} />}
        </View>
      }
      ListEmptyComponent={
        <View style={styles.noResults}>
          <MessageBlock
            icon="magnify"
            title="No matching projects"
            message="Check the spelling, or try fewer words."
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING - GAP / 2 },
  header: { gap: 10, padding: GAP / 2 },
  noResults: { padding: 32 },
});
