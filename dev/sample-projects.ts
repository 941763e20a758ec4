import { createId } from '@/lib/create-id';
import type { StorageServices } from '@/store/persistence/persistence';
import { createStores } from '@/store/stores';
import type { DraftPiece } from '@/types/piece';
import type { Units } from '@/types/project';

import { PATTERN_PIECES, type PatternName } from './patterns/pattern-pieces';

interface SampleProject {
  name: string;
  units: Units;
  pieces: [name: PatternName, posX: number, posY: number, rotationDeg?: number][];
}

const SAMPLE_PROJECTS: SampleProject[] = [
  {
    name: 'Linen shirt',
    units: 'cm',
    pieces: [
      ['bodiceFront', 105, 250],
      ['bodiceBack', 385, 228],
      ['sleeve', 165, 630],
      ['pocket', 445, 640],
      ['collar', 260, 800],
      ['collarStand', 260, 905],
    ],
  },
  {
    name: 'Wide trousers',
    units: 'cm',
    pieces: [
      ['trouserLeg', 160, 480],
      ['pocket', 410, 90],
      ['cuff', 385, 340, 90],
    ],
  },
  { name: 'Six-gore skirt', units: 'in', pieces: [['skirtPanel', 170, 320]] },
  {
    name: '1950s blouse',
    units: 'in',
    pieces: [
      ['yoke', 220, 90],
      ['sleeve', 220, 325],
      ['cuff', 220, 495],
    ],
  },
];

function createSampleDraft(patternName: PatternName): DraftPiece {
  return {
    ...PATTERN_PIECES[patternName],
    id: createId(),
    captureMethod: 'auto',
    scaleSource: 'mat_grid',
    gridPitchMm: 10,
    keepImage: false,
    isOutlineOpen: false,
    capture: null,
  };
}

/** Adds projects through stores of its own, so stores that already exist do not see them. */
export async function addSampleProjects(
  services: StorageServices,
  projectCount = SAMPLE_PROJECTS.length,
): Promise<void> {
  const stores = createStores(services);
  // The library lists the newest project first.
  for (let index = projectCount - 1; index >= 0; index--) {
    const { name, units, pieces } = SAMPLE_PROJECTS[index % SAMPLE_PROJECTS.length];
    const copyNumber = Math.floor(index / SAMPLE_PROJECTS.length) + 1;
    const { id } = stores.library
      .getState()
      .createProject({ name: copyNumber > 1 ? `${name} ${copyNumber}` : name, units });
    const project = stores.openProject(id)?.getState();
    if (!project) throw new Error(`Could not open the new project "${id}"`);

    for (const [patternName, posX, posY, rotationDeg = 0] of pieces) {
      const piece = project.saveDraft(createSampleDraft(patternName));
      project.placePiece(piece.id, { posX, posY, rotationDeg });
    }
    await stores.closeProject();
  }
}
