import type { Kitchen } from '../kitchen';

export const poppyCrumble: Kitchen = {
  cook: {
    handle: 'poppy_crumble',
    displayName: 'Poppy Crumble',
    bio: 'Fictional baker, real butter. Breakfasts, biscuits and anything with a crunchy top.',
    language: 'en',
    interests: ['british', 'american', 'french'],
    follows: ['sam_skillet', 'margot_mirabelle', 'olive_sprout', 'nonna_basilico'],
  },
  face: 'woman-cook-light',
  posts: [
    {
      key: 'everyday-pancakes',
      title: 'Everyday pancakes',
      caption: 'One bowl, no buttermilk, fluffy every time.',
      hashtags: ['pancakes', 'breakfast'],
      cuisine: 'american',
      diets: ['vegetarian', 'nut-free'],
      makes: 4,
      minutes: 25,
      hoursAgo: 2,
      dish: { vessel: 'plate', pieces: [1, 'pancakes'] },
      ingredients: `
        200 g flour
        2 tsp baking powder
        1 tbsp sugar
        1/2 tsp salt
        2 eggs
        300 ml milk
        30 g butter, melted
        Maple syrup, to serve`,
      steps: `
        mix egg glass-of-milk butter | Whisk the dry ingredients, then stir in the eggs, milk and butter. Leave a few lumps.
        wait glass-of-milk | Rest the batter for 5 minutes.
        fry butter flatbread | Cook small ladlefuls over a medium heat for 2 minutes, then flip and brown the other side.
        serve honey-pot blueberries strawberry | Stack them up and pour the syrup over.`,
    },
    {
      key: 'ginger-biscuits',
      title: 'Ginger biscuits',
      caption: 'Crackled on top, with enough snap to survive a dunk.',
      hashtags: ['biscuits', 'baking', 'teatime'],
      cuisine: 'british',
      diets: ['vegetarian', 'nut-free'],
      makes: '24 biscuits',
      minutes: 35,
      hoursAgo: 21,
      dish: { vessel: 'plate', food: ['toast patties', 'cream flakes'] },
      ingredients: `
        250 g flour
        1 tsp bicarbonate of soda
        1 tbsp ground ginger
        120 g brown sugar
        100 g butter
        80 g golden syrup
        1 egg yolk`,
      steps: `
        simmer butter honey-pot | Melt the butter with the syrup and let it cool a little. Heat the oven to 180 °C.
        mix ginger-root egg sheaf-of-rice | Stir in everything else. Roll into small balls and space them out on lined trays.
        bake teapot | Bake for 12 minutes, until cracked. They crisp as they cool.`,
    },
    {
      key: 'apple-crumble',
      title: 'Apple crumble',
      caption: 'The correct ratio of crumble to apple is more.',
      hashtags: ['crumble', 'pudding'],
      cuisine: 'british',
      diets: ['vegetarian', 'egg-free'],
      makes: 6,
      minutes: 55,
      hoursAgo: 70,
      photos: 3,
      dish: { vessel: 'pan', food: ['golden sauce', 'toast beads', 'sand beads', 'cream dollop'] },
      ingredients: `
        For the filling:
        900 g apples
        40 g sugar
        1 tsp cinnamon
        For the crumble:
        180 g flour
        120 g cold butter
        90 g brown sugar
        50 g oats`,
      steps: `
        chop green-apple red-apple | Peel and slice the apples, and toss them in a dish with the sugar and cinnamon.
        mix butter sheaf-of-rice | Rub the butter into the flour, then stir in the brown sugar and oats.
        bake red-apple | Scatter over the fruit and bake at 190 °C for 40 minutes.`,
    },
    {
      key: 'banana-bread',
      title: 'Banana walnut bread',
      caption: 'The blacker the bananas, the better the loaf.',
      hashtags: ['bananabread', 'baking'],
      cuisine: 'american',
      diets: ['vegetarian'],
      makes: 10,
      minutes: 70,
      hoursAgo: 150,
      photos: 2,
      dish: { vessel: 'board', pieces: [1, 'bread'] },
      ingredients: `
        3 ripe bananas
        1/2 cup butter, melted
        3/4 cup brown sugar
        2 eggs
        2 cups flour
        1 tsp baking soda
        1/2 cup chopped walnuts`,
      steps: `
        mix banana egg butter | Mash the bananas and beat in the butter, sugar and eggs.
        mix sheaf-of-rice chestnut | Fold in the flour, soda and walnuts, and scrape into a lined loaf tin.
        bake banana | Bake at 175 °C for 55 minutes, until a skewer comes out clean.`,
    },
    {
      key: 'cookie-snap-asmr',
      kind: 'asmr',
      caption: 'No talking. Just chocolate under the knife and cookies crackling as they cool.',
      hashtags: ['asmr', 'cookies'],
      cuisine: 'american',
      diets: ['vegetarian'],
      hoursAgo: 35,
      dish: { vessel: 'plate', pieces: [3, 'cookie'] },
      steps: `
        chop chocolate-bar
        listen cookie glass-of-milk
        listen chocolate-bar butter`,
    },
  ],
};
