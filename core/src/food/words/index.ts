export * from './grammar';
export * from './harmless';
export * from './parts';
export * from './qualifiers';
export * from './cues';
export * from './positions';
