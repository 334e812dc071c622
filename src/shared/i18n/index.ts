export * from './describe-error';
export * from './format';
export { translate, type TextKey, type TextValues, type Translate } from './translator';
export * from './use-text';
