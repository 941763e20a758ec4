import type { Option } from '@/components/ui/chip-group';
import type { Units } from '@/types/project';

export const UNIT_OPTIONS: readonly Option<Units>[] = [
  { value: 'mm', label: 'Millimetres' },
  { value: 'cm', label: 'Centimetres' },
  { value: 'in', label: 'Inches' },
];
