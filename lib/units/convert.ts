import type { Units } from '@/types/project';

const MM_PER_UNIT: Record<Units, number> = { mm: 1, cm: 10, in: 25.4 };

export function toMillimeters(length: number, units: Units): number {
  return length * MM_PER_UNIT[units];
}

export function fromMillimeters(lengthMm: number, units: Units): number {
  return lengthMm / MM_PER_UNIT[units];
}
