export * from './draft-cover';
export * from './open-draft';
export * from './upload-cards';
