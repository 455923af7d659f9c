import { EventEmitter } from 'node:events';

export function createEventBus() {
  const emitter = new EventEmitter();
  return {
    publish: async (topic, payload) => emitter.emit(topic, payload),
    subscribe: (topic, listener) => emitter.on(topic, listener),
    close: async () => emitter.removeAllListeners(),
  };
}
