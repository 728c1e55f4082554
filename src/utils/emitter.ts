import type { Cancel } from '../types/common';

export interface Emitter<T> {
  emit(value: T): void;
  listen(listener: (value: T) => void): Cancel;
}

export function createEmitter<T = void>(): Emitter<T> {
  const listeners = new Set<(value: T) => void>();
  return {
    emit: value => [...listeners].forEach(listener => listener(value)),
    listen(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
