import { yieldAmount } from '@cooking/core/recipe-text';
import { readRecipeFile } from '../recipe-file';

export async function run(files: string[]): Promise<void> {
  if (files.length === 0) throw new Error('Usage: npm run recipes -- read FILE...');
  for (const file of files) {
    const { recipes, error, leftOut } = await readRecipeFile(file);
    const summaries = recipes.map(({ content }) => ({
      title: content.title,
      yield: yieldAmount(content),
      totalMinutes: content.totalMinutes,
      ingredients: content.ingredients.map(({ text }) => text),
      steps: content.steps.map(({ text }) => text),
    }));
    console.log(JSON.stringify({ recipes: summaries, error, leftOut }));
  }
}
