import { DEFAULT_ENGINE_CONFIG } from '../src/lib/engineConfig';

/** Returns the default EngineConfig with `overrides` applied. */
export function createConfig(overrides) {
  return { ...DEFAULT_ENGINE_CONFIG, ...overrides };
}
