import type { Kitchen } from '../kitchen';

export const nonnaBasilico: Kitchen = {
  cook: {
    handle: 'nonna_basilico',
    displayName: 'Nonna Basilico',
    bio: 'Everybody’s imaginary grandmother. Salt the water, save the water, sit down to eat.',
    language: 'en',
    interests: ['italian', 'mediterranean', 'vegetarian'],
    follows: ['sam_skillet', 'enzo_al_forno', 'margot_mirabelle', 'paco_pimenton'],
  },
  face: 'old-woman-light',
  posts: [
    {
      key: 'spaghetti-al-pomodoro',
      title: 'Spaghetti al pomodoro',
      caption: 'Tomatoes, garlic, basil and a little patience. Nothing else is invited.',
      hashtags: ['pasta', 'tomato', 'weeknight'],
      cuisine: 'italian',
      diets: ['vegan', 'nut-free'],
      makes: 4,
      minutes: 30,
      hoursAgo: 1,
      dish: { vessel: 'plate', food: ['pasta noodles', 'tomato dollop', 'herb leaves'] },
      ingredients: `
        400 g spaghetti
        800 g peeled tomatoes
        4 tbsp olive oil
        3 cloves garlic
        12 basil leaves
        1 tsp salt`,
      steps: `
        chop garlic tomato | Slice the garlic and crush the tomatoes by hand.
        fry tomato garlic herb | Warm the garlic in the oil, add the tomatoes and salt, and simmer for 15 minutes.
        boil sheaf-of-rice salt | Meanwhile boil the spaghetti in salted water for 9 minutes. Keep a cup of the water.
        serve herb tomato | Toss the pasta in the sauce with a splash of its water, and tear in the basil.`,
    },
    {
      key: 'spaghetti-carbonara',
      title: 'Spaghetti carbonara',
      caption: 'No cream. I will know.',
      hashtags: ['pasta', 'carbonara', 'roma'],
      cuisine: 'italian',
      diets: ['nut-free'],
      makes: 4,
      minutes: 25,
      hoursAgo: 14,
      dish: {
        vessel: 'skillet',
        food: ['butter noodles', 'ham dice', 'cream flakes', 'dark flakes'],
      },
      ingredients: `
        400 g spaghetti
        150 g pancetta, diced
        4 egg yolks
        1 egg
        80 g pecorino, grated
        1 tsp black pepper`,
      steps: `
        fry bacon | Crisp the pancetta in a dry pan for 6 minutes.
        mix egg cheese-wedge | Beat the yolks and egg with the pecorino and pepper.
        boil sheaf-of-rice salt | Boil the spaghetti for 9 minutes and lift it into the pan.
        serve cheese-wedge egg | Off the heat, toss with the eggs and a ladle of pasta water until glossy.`,
    },
    {
      key: 'mushroom-risotto',
      title: 'Mushroom risotto',
      caption: 'Stir, add a ladle, tell a story. Repeat until creamy.',
      hashtags: ['risotto', 'comfortfood'],
      cuisine: 'italian',
      diets: ['egg-free', 'nut-free'],
      makes: 4,
      minutes: 40,
      hoursAgo: 27,
      dish: {
        vessel: 'bowl',
        food: ['sand sauce', 'cream grains', 'herb flakes'],
        pieces: [5, 'brown-mushroom'],
      },
      ingredients: `
        320 g risotto rice
        400 g mushrooms
        1 onion
        1.2 l hot vegetable stock
        60 g butter
        60 g parmesan, grated
        2 tbsp chopped parsley`,
      steps: `
        chop brown-mushroom onion | Slice the mushrooms and chop the onion finely.
        fry brown-mushroom butter onion | Brown both in half the butter for 8 minutes, then stir in the rice.
        simmer cooked-rice brown-mushroom | Add the stock a ladle at a time, stirring, for 18 minutes.
        serve cheese-wedge herb | Beat in the parmesan and remaining butter, cover for 2 minutes and scatter with parsley.`,
    },
    {
      key: 'linguine-al-pesto',
      title: 'Linguine al pesto',
      caption: 'Pesto never meets the flame. The pasta is warm enough for both.',
      hashtags: ['pesto', 'pasta', 'basil'],
      cuisine: 'italian',
      diets: ['egg-free'],
      makes: 4,
      minutes: 20,
      hoursAgo: 8,
      dish: { vessel: 'plate', food: ['lime noodles', 'cream flakes', 'herb leaves'] },
      ingredients: `
        400 g linguine
        60 g basil
        40 g pine nuts
        1 clove garlic
        60 g parmesan, grated
        100 ml olive oil
        Salt, to taste`,
      steps: `
        mix herb garlic cheese-wedge | Pound the garlic, pine nuts and basil to a paste. Work in the parmesan, oil and salt.
        boil sheaf-of-rice salt | Boil the linguine in salted water for 10 minutes.
        serve herb cheese-wedge | Loosen the pesto with a little pasta water and toss, off the heat.`,
    },
    {
      key: 'minestrone',
      title: 'Minestrone',
      caption: 'Whatever the garden gives, the pot forgives.',
      hashtags: ['soup', 'vegetables'],
      cuisine: 'italian',
      diets: ['vegan', 'nut-free'],
      makes: 6,
      minutes: 55,
      hoursAgo: 58,
      dish: {
        vessel: 'pot',
        food: ['tomato sauce', 'orange dice', 'cream beads', 'lime dice', 'herb leaves'],
      },
      ingredients: `
        3 tbsp olive oil
        1 onion
        2 carrots
        2 celery stalks
        1 courgette
        400 g chopped tomatoes
        1.5 l water
        240 g cooked white beans
        100 g macaroni
        2 tsp salt`,
      steps: `
        chop carrot onion cucumber | Dice the fresh vegetables and soften them in the oil for 10 minutes.
        simmer tomato carrot beans | Add the tomatoes, water, beans and salt. Simmer for 25 minutes.
        serve herb | Add the macaroni, cook for 8 minutes more and ladle into bowls.`,
    },
    {
      key: 'aubergine-parmigiana',
      title: 'Aubergine parmigiana',
      caption: 'Roasted, not fried, and even better tomorrow.',
      hashtags: ['aubergine', 'sundaylunch'],
      cuisine: 'italian',
      diets: ['gluten-free', 'egg-free'],
      makes: 6,
      minutes: 90,
      hoursAgo: 96,
      dish: {
        vessel: 'pan',
        food: ['tomato sauce', 'purple slices', 'cream melts', 'herb leaves'],
      },
      ingredients: `
        3 large aubergines
        4 tbsp olive oil
        700 g passata
        2 cloves garlic, crushed
        1 tsp salt
        250 g mozzarella
        80 g parmesan, grated
        10 basil leaves`,
      steps: `
        chop eggplant | Slice the aubergines, brush with the oil and roast at 200 °C for 25 minutes.
        fry tomato garlic herb | Meanwhile simmer the passata with the garlic and salt for 15 minutes.
        bake cheese-wedge | Layer aubergine, sauce, basil and the cheeses. Bake for 35 minutes and let it settle before cutting.`,
    },
  ],
};
