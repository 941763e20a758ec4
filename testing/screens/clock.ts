import { act, screen } from '@testing-library/react-native';

import { waitMs } from '@/lib/async';

/** The size that every view reports, since Jest has no layout engine. */
export const VIEW_SIZE = { width: 390, height: 844 };

/** React commits when `act` ends, so an effect can start a timer only between two steps. */
const STEP_MS = 50;

const laidOutViews = new WeakSet();

function needsLayout(view) {
  return typeof view.type === 'string' && !laidOutViews.has(view);
}

function layOutView(view) {
  laidOutViews.add(view);
  view.props.onLayout?.({ nativeEvent: { layout: { x: 0, y: 0, ...VIEW_SIZE } } });
  view.props.onContentSizeChange?.(VIEW_SIZE.width, VIEW_SIZE.height);
}

/** Sends the first layout event to each new view, including those that the event mounts. */
function layOutNewViews() {
  const views = screen.UNSAFE_root.findAll(needsLayout);
  if (views.length === 0) return;
  act(() => views.forEach(layOutView));
  layOutNewViews();
}

export async function advanceTime(durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(STEP_MS, durationMs - elapsedMs)));
  }
  layOutNewViews();
}

/** Runs `action`, then the promises, renders and layout that follow it. Takes 100 ms of fake time. */
export async function runAction(action) {
  await act(async () => void action());
  await advanceTime(STEP_MS);
  await advanceTime(STEP_MS);
}

/** Makes the asynchronous method `methodName` of `service` start `delayMs` after each call. */
export function delayMethod(service, methodName, delayMs) {
  const method = service[methodName];
  service[methodName] = (...parameters) => waitMs(delayMs).then(() => method(...parameters));
}
