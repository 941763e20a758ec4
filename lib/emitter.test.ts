import { createEmitter } from './emitter';

test('a listener receives values until it unsubscribes', () => {
  const { subscribe, emit } = createEmitter();
  const listener = jest.fn();
  const unsubscribe = subscribe(listener);
  emit(1);
  unsubscribe();
  emit(2);
  expect(listener.mock.calls).toEqual([[1]]);
});

test('unsubscribing during an emit skips no other listener', () => {
  const { subscribe, emit } = createEmitter();
  const listener = jest.fn();
  const unsubscribe = subscribe(() => unsubscribe());
  subscribe(listener);
  emit(1);
  expect(listener).toHaveBeenCalledWith(1);
});
