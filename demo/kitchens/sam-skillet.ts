import type { Kitchen } from '../kitchen';

export const samSkillet: Kitchen = {
  cook: {
    handle: 'sam_skillet',
    displayName: 'Sam Skillet',
    bio: 'One pan, one hob, dinner by seven. A made-up cook, here to show you around.',
    language: 'en',
    interests: ['italian', 'mexican', 'japanese'],
    follows: [
      'nonna_basilico',
      'poppy_crumble',
      'lola_limon',
      'kiko_miso',
      'layla_zaatar',
      'mira_masala',
    ],
  },
  face: 'cook-medium',
  posts: [
    {
      key: 'smash-burgers',
      title: 'Smash burgers',
      caption: 'Press hard, then leave them alone. The crust is the whole point.',
      hashtags: ['burger', 'weeknight'],
      cuisine: 'american',
      diets: ['nut-free'],
      makes: 2,
      minutes: 20,
      hoursAgo: 30,
      dish: { vessel: 'board', pieces: [1, 'hamburger'] },
      ingredients: `
        For the sauce:
        2 tbsp mayonnaise
        1 tsp mustard
        1 gherkin, finely chopped
        For the burgers:
        300 g minced beef
        1/2 tsp salt
        4 slices cheddar
        2 burger buns
        1 tomato, sliced
        2 lettuce leaves`,
      steps: `
        mix cucumber jar | Stir the sauce ingredients together. Roll the beef into four loose balls.
        fry cut-of-meat salt | Press the balls flat in a very hot pan, salt them and sear for 2 minutes.
        fry cheese-wedge bread | Flip, top with cheddar and cook for 1 minute, until no pink remains. Toast the buns alongside.
        serve tomato leafy-green | Stack two patties in each bun with sauce, tomato and lettuce.`,
    },
    {
      key: 'three-bean-chilli',
      title: 'Three-bean chilli',
      caption: 'Cook once on Sunday, eat well until Wednesday.',
      hashtags: ['chilli', 'batchcooking'],
      cuisine: 'american',
      diets: ['vegan', 'gluten-free', 'nut-free'],
      makes: 6,
      minutes: 50,
      hoursAgo: 76,
      photos: 1,
      dish: {
        vessel: 'pot',
        food: ['tomato sauce', 'brown beads', 'cream beads', 'herb flakes'],
        pieces: [1, 'avocado'],
      },
      ingredients: `
        2 tbsp olive oil
        2 onions
        1 green pepper
        3 cloves garlic
        2 tsp ground cumin
        2 tsp chilli powder
        800 g chopped tomatoes
        240 g cooked kidney beans
        240 g cooked black beans
        240 g cooked white beans
        1 tsp salt
        1 avocado`,
      steps: `
        chop onion bell-pepper garlic | Dice the onions, pepper and garlic, and soften them in the oil for 8 minutes.
        simmer beans tomato hot-pepper | Stir in the spices, then the tomatoes, beans and salt. Simmer for 30 minutes.
        serve avocado | Crush a few beans to thicken the pot, and top with sliced avocado.`,
    },
    {
      key: 'garlic-butter-steak',
      title: 'Garlic butter steak bites',
      caption: 'Fifteen minutes, and the pan sauce makes itself.',
      hashtags: ['steak', 'keto'],
      cuisine: 'american',
      diets: ['keto', 'gluten-free', 'egg-free'],
      makes: 2,
      minutes: 15,
      hoursAgo: 110,
      photos: 1,
      dish: {
        vessel: 'skillet',
        food: ['brown chunks', 'butter flakes', 'herb flakes'],
        pieces: [1, 'herb'],
      },
      ingredients: `
        400 g sirloin steak
        1/2 tsp salt
        1 tbsp olive oil
        30 g butter
        3 cloves garlic, sliced
        1 tbsp chopped parsley`,
      steps: `
        chop cut-of-meat salt | Cut the steak into large cubes, pat them dry and salt them.
        fry cut-of-meat | Sear in the oil over a high heat for 4 minutes, turning once.
        fry butter garlic herb | Lower the heat, add the butter and garlic and baste for 1 minute. Finish with parsley.`,
    },
    {
      key: 'potato-latkes',
      title: 'Potato latkes',
      caption: 'Squeeze the potatoes until your hands complain. Then once more.',
      hashtags: ['latkes', 'crispy'],
      cuisine: 'eastern-european',
      diets: ['vegetarian', 'dairy-free', 'kosher'],
      makes: 4,
      minutes: 35,
      hoursAgo: 190,
      photos: 1,
      dish: { vessel: 'plate', food: ['golden patties', 'herb flakes'] },
      ingredients: `
        700 g potatoes
        1 onion
        2 eggs
        40 g flour
        1 tsp salt
        120 ml sunflower oil
        200 g apple sauce`,
      steps: `
        chop potato onion | Grate the potatoes and onion and wring them dry in a cloth.
        mix egg salt | Mix with the eggs, flour and salt.
        fry potato red-apple | Fry flattened spoonfuls in the hot oil for 4 minutes a side. Serve with apple sauce.`,
    },
    {
      key: 'dice-an-onion',
      kind: 'tutorial',
      caption:
        'Dice an onion without tears: keep the root on, curl your fingers, let a sharp knife do the work.',
      hashtags: ['knifeskills', 'basics'],
      cuisine: null,
      diets: [],
      hoursAgo: 52,
      dish: { vessel: 'board', pieces: [1, 'onion'] },
      steps: `
        chop onion
        chop onion garlic
        fry onion butter herb`,
    },
  ],
};
