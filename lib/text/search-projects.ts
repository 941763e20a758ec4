import type { Project } from '@/types/project';

const COMBINING_DIACRITICS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['‘’]/g;

function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(COMBINING_DIACRITICS, '')
    .replace(APOSTROPHES, '')
    .toLowerCase();
}

/** Returns the projects whose name contains every word of `query`, ignoring case and accents. */
export function searchProjects(projects: readonly Project[], query: string): readonly Project[] {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return projects;
  return projects.filter((project) => {
    const name = foldText(project.name);
    return words.every((word) => name.includes(word));
  });
}
