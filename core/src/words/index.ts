// The everyday words that more than one reader needs: those of ingredients, foods, steps and searches.
export * from './descriptions';
export * from './links';
export * from './word-set';
