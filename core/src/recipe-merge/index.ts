// Apart from `recipe-edit`, so that the outbox can merge without loading the food vocabulary.
export * from './apply-edit';
export * from './conflicts';
export * from './merge';
export * from './same';
