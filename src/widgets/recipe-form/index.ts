export { RecipeForm } from './recipe-form';
