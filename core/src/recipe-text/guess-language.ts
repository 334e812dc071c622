import { tokenize, wordSet } from '../ingredient';
import type { Language } from '../language';

// Frequent recipe words that belong to one language. `other` keeps the neighbours of Spanish and
// French (Portuguese, Italian, German, Dutch) from being taken for them.
const TELLING_WORDS = [
  [
    'en',
    wordSet(`the and with of to for until into then add cup cups tbsp tsp teaspoon teaspoons tablespoon
    tablespoons salt pepper flour sugar oil egg eggs onion garlic chopped milk chicken cheese mix stir
    bake cook heat soup cake bread rice beef salad`),
  ],
  [
    'es',
    wordSet(`el los las y con del al hasta una taza tazas cucharada cucharadas cucharadita aceite harina
    azucar huevo huevos cebolla ajo leche pimienta mantequilla pollo queso anadir mezclar horno gusto
    patatas pizca dientes sal agua preparacion`),
  ],
  [
    'fr',
    wordSet(`le les et du des au aux avec dans une puis cuillere cuilleres soupe sel poivre farine sucre
    huile oeuf oeufs oignon ail lait beurre eau poulet fromage ajouter ajoutez melanger faire cuire
    pommes pincee gousses gateau`),
  ],
  [
    null,
    wordSet(`di il sale olio uova zucchero aglio burro cipolla della acqua com em uma ovos colher xicara
    farinha acucar azeite alho leite cebola und mit der das salz mehl zucker eier het een zout`),
  ],
] as const;

const SAMPLE_LENGTH = 1000;

/** Judged from the start of the text. Null when it is none of the app's four, or too short to tell. */
export function guessLanguage(text: string): Language | null {
  const words = tokenize(text.slice(0, SAMPLE_LENGTH)).filter(({ kind }) => kind === 'word');
  if (words.filter(({ key }) => /^[ء-ي]/.test(key)).length > words.length / 2) {
    const persianOrUrdu = words.filter((word) => /[پچژگکیے]/.test(word.text));
    return persianOrUrdu.length > words.length / 8 ? null : 'ar';
  }
  const [best, second] = TELLING_WORDS.map(([language, telling]) => ({
    language,
    hits: words.filter(({ key }) => telling.has(key)).length,
  })).sort((a, b) => b.hits - a.hits);
  return best && second && best.hits > second.hits && best.hits >= words.length / 16
    ? best.language
    : null;
}
