import type { AccessibilityProps } from 'react-native';

import type { Point } from '@/types/geometry';

import type { Action } from './notice';

/** Returns the props that offer `actions` in a screen reader's actions menu. */
export function getAccessibilityActionProps(actions: readonly Action[]): AccessibilityProps {
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  };
}

/** Returns four actions that stand in for a drag, each moving by `step`. */
export function createMoveActions(step: number, onMove: (offset: Point) => void): Action[] {
  return [
    { label: 'Move left', onPress: () => onMove({ x: -step, y: 0 }) },
    { label: 'Move right', onPress: () => onMove({ x: step, y: 0 }) },
    { label: 'Move up', onPress: () => onMove({ x: 0, y: -step }) },
    { label: 'Move down', onPress: () => onMove({ x: 0, y: step }) },
  ];
}
