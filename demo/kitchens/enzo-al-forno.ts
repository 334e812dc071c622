import type { Kitchen } from '../kitchen';

export const enzoAlForno: Kitchen = {
  cook: {
    handle: 'enzo_al_forno',
    displayName: 'Enzo Al Forno',
    bio: 'Flour on everything. I run a pizzeria that exists only in this app.',
    language: 'en',
    interests: ['italian', 'french', 'american'],
    follows: ['nonna_basilico', 'sam_skillet', 'poppy_crumble'],
  },
  face: 'man-cook-medium-light',
  posts: [
    {
      key: 'pizza-margherita',
      title: 'Pizza margherita',
      caption: 'Your oven at its very hottest is all the pizzeria you need.',
      hashtags: ['pizza', 'homemade'],
      cuisine: 'italian',
      diets: ['vegetarian', 'egg-free', 'nut-free'],
      makes: 4,
      minutes: 160,
      hoursAgo: 3,
      dish: {
        vessel: 'board',
        food: ['golden round', 'tomato spread', 'cream melts', 'herb leaves'],
      },
      ingredients: `
        For the dough:
        500 g bread flour
        325 ml warm water
        7 g dried yeast
        2 tsp salt
        For the topping:
        300 g passata
        250 g vegetarian mozzarella
        16 basil leaves
        2 tbsp olive oil`,
      steps: `
        mix sheaf-of-rice droplet salt | Mix the dough ingredients and knead for 10 minutes.
        wait flatbread | Cover and leave to rise for 2 hours. Heat the oven and a heavy tray to 250 °C.
        chop tomato cheese-wedge herb | Stretch into four rounds. Spread with passata and tear the mozzarella over.
        bake herb | Bake each on the hot tray for 7 minutes, then add basil and oil.`,
    },
    {
      key: 'olive-focaccia',
      title: 'Olive and rosemary focaccia',
      caption: 'No kneading. The dimples are the only work, and they are the fun part.',
      hashtags: ['focaccia', 'bread', 'baking'],
      cuisine: 'italian',
      diets: ['vegan', 'nut-free'],
      makes: 8,
      minutes: 200,
      hoursAgo: 41,
      dish: {
        vessel: 'board',
        food: ['golden round', 'dark rings', 'tomato beads', 'herb flakes'],
      },
      ingredients: `
        500 g bread flour
        400 ml warm water
        7 g dried yeast
        2 tsp salt
        5 tbsp olive oil
        80 g black olives
        100 g cherry tomatoes
        2 sprigs rosemary`,
      steps: `
        mix sheaf-of-rice droplet salt | Stir the flour, water, yeast and salt together. Cover for 2 hours.
        wait flatbread | Ease into a tin with half the oil and let it rise for 45 minutes.
        bake olive tomato herb | Dimple, add the toppings and remaining oil, and bake at 220 °C for 22 minutes.`,
    },
    {
      key: 'panna-cotta',
      title: 'Strawberry panna cotta',
      caption: 'It should wobble like it has just heard good news.',
      hashtags: ['dessert', 'makeahead'],
      cuisine: 'italian',
      diets: ['gluten-free', 'egg-free'],
      makes: 4,
      minutes: 270,
      hoursAgo: 66,
      dish: { vessel: 'plate', food: ['berry spread', 'cream dollop'], pieces: [5, 'strawberry'] },
      ingredients: `
        3 gelatine leaves
        400 ml double cream
        100 ml milk
        60 g sugar
        1 tsp vanilla extract
        250 g strawberries`,
      steps: `
        mix droplet ice | Soak the gelatine in cold water for 5 minutes.
        simmer glass-of-milk | Warm the cream, milk, sugar and vanilla. Off the heat, stir in the squeezed gelatine.
        wait custard | Pour into four moulds and chill for 4 hours.
        serve strawberry | Crush half the strawberries to a sauce. Turn out and serve with the rest.`,
    },
    {
      key: 'frozen-pizza-review',
      kind: 'review',
      caption:
        'I tried three frozen pizzas so you don’t have to. The thinnest won, once I gave it fresh basil.',
      hashtags: ['review', 'pizza'],
      cuisine: 'italian',
      diets: [],
      hoursAgo: 47,
      dish: { vessel: 'plate', pieces: [1, 'pizza'] },
      steps: `
        taste pizza tomato
        taste pizza cheese-wedge herb
        rate`,
    },
  ],
};
