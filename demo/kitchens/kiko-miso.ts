import type { Kitchen } from '../kitchen';

export const kikoMiso: Kitchen = {
  cook: {
    handle: 'kiko_miso',
    displayName: 'Kiko Miso',
    bio: 'Noodles, rice bowls and lunch boxes from a tiny make-believe kitchen.',
    language: 'en',
    interests: ['japanese', 'korean', 'pescatarian'],
    follows: ['sam_skillet', 'jun_ginger', 'mira_masala'],
  },
  face: 'person-light',
  posts: [
    {
      key: 'miso-ramen',
      title: 'Miso ramen',
      caption: 'A deep, cosy broth in the time it takes to choose a film.',
      hashtags: ['ramen', 'noodles'],
      cuisine: 'japanese',
      diets: ['vegetarian', 'dairy-free'],
      makes: 2,
      minutes: 25,
      hoursAgo: 10,
      dish: { vessel: 'bowl', food: ['toast sauce', 'pasta noodles', 'white eggs', 'herb rings'] },
      ingredients: `
        200 g ramen noodles
        2 eggs
        150 g shiitake mushrooms, sliced
        2 cloves garlic, grated
        15 g ginger, grated
        1 tbsp sesame oil
        800 ml vegetable stock
        3 tbsp miso
        2 spring onions, sliced`,
      steps: `
        boil egg | Boil the eggs for 7 minutes, then cool and peel them.
        fry brown-mushroom garlic ginger-root | Fry the mushrooms, garlic and ginger in the oil for 4 minutes.
        simmer brown-mushroom sheaf-of-rice | Add the stock, boil the noodles in it for 3 minutes, and stir in the miso off the heat.
        serve chopsticks | Top with the halved eggs and spring onions.`,
    },
    {
      key: 'teriyaki-salmon',
      title: 'Teriyaki salmon bowl',
      caption: 'Three things in the sauce, and it shines like lacquer.',
      hashtags: ['salmon', 'ricebowl'],
      cuisine: 'japanese',
      diets: ['pescatarian', 'dairy-free', 'egg-free'],
      makes: 2,
      minutes: 25,
      hoursAgo: 29,
      dish: {
        vessel: 'bowl',
        food: ['cream sauce', 'white grains', 'coral chunks', 'lime beads', 'dark flakes'],
        pieces: [1, 'broccoli'],
      },
      ingredients: `
        2 salmon fillets
        150 g rice
        200 g broccoli
        3 tbsp soy sauce
        3 tbsp mirin
        1 tbsp sugar
        1 tsp sunflower oil
        1 tsp sesame seeds`,
      steps: `
        boil cooked-rice broccoli | Cook the rice for 12 minutes, steaming the broccoli over it towards the end.
        fry fish | Sear the salmon in the oil, skin down, for 4 minutes and turn it.
        serve honey-pot chopsticks | Add the soy, mirin and sugar and baste for 3 minutes. Serve on the rice with sesame.`,
    },
    {
      key: 'tuna-onigiri',
      title: 'Tuna mayo onigiri',
      caption: 'Wet hands, a pinch of salt, three gentle squeezes.',
      hashtags: ['onigiri', 'lunchbox'],
      cuisine: 'japanese',
      diets: ['pescatarian', 'dairy-free'],
      makes: '6 rice balls',
      minutes: 40,
      hoursAgo: 118,
      photos: 1,
      dish: { vessel: 'board', pieces: [3, 'rice-ball'] },
      ingredients: `
        300 g sushi rice
        360 ml water
        120 g tinned tuna
        2 tbsp mayonnaise
        1 tsp salt
        2 sheets nori`,
      steps: `
        boil cooked-rice | Rinse the rice and cook it in the water, covered, for 12 minutes. Let it stand until just warm.
        mix fish | Mash the tuna with the mayonnaise.
        serve salt chopsticks | With wet, salted hands, press rice around the filling into triangles. Wrap in strips of nori.`,
    },
    {
      key: 'bibimbap',
      title: 'Vegetable bibimbap',
      caption: 'Arrange it beautifully, admire it, then wreck it with a spoon.',
      hashtags: ['bibimbap', 'ricebowl'],
      cuisine: 'korean',
      diets: ['vegetarian', 'dairy-free'],
      makes: 2,
      minutes: 35,
      hoursAgo: 16,
      dish: {
        vessel: 'pot',
        food: [
          'cream sauce',
          'white grains',
          'orange strips',
          'herb strips',
          'brown dice',
          'white egg',
        ],
      },
      ingredients: `
        150 g rice
        1 carrot
        150 g spinach
        150 g mushrooms
        2 eggs
        2 tbsp sesame oil
        1 tbsp soy sauce
        2 tbsp gochujang`,
      steps: `
        boil cooked-rice | Cook the rice for 12 minutes and keep it covered.
        fry carrot leafy-green brown-mushroom | Slice the vegetables and fry each in a little of the oil for 3 minutes. Season with soy.
        serve egg hot-pepper | Fry the eggs. Arrange everything on the rice, with the gochujang.`,
    },
    {
      key: 'kimchi-fried-rice',
      title: 'Kimchi fried rice',
      caption: 'Old kimchi and cold rice: the best things at the back of the fridge.',
      hashtags: ['kimchi', 'leftovers'],
      cuisine: 'korean',
      diets: ['dairy-free'],
      makes: 2,
      minutes: 15,
      hoursAgo: 44,
      photos: 1,
      dish: {
        vessel: 'skillet',
        food: ['rust sauce', 'coral grains', 'herb rings', 'white egg', 'dark flakes'],
      },
      ingredients: `
        400 g cold cooked rice
        200 g kimchi
        100 g bacon
        1 tbsp gochujang
        2 tsp sesame oil
        2 eggs
        2 spring onions, sliced`,
      steps: `
        chop leafy-green bacon | Chop the kimchi and bacon and fry them together for 5 minutes.
        fry cooked-rice hot-pepper | Add the rice and gochujang and fry for 4 minutes, until steaming hot.
        serve egg chopsticks | Fry the eggs in the sesame oil and put them on top with the spring onions.`,
    },
    {
      key: 'beef-bulgogi',
      title: 'Beef bulgogi',
      caption: 'Grated pear makes it tender and just sweet enough.',
      hashtags: ['bulgogi', 'barbecue'],
      cuisine: 'korean',
      diets: ['dairy-free', 'egg-free'],
      makes: 4,
      minutes: 50,
      hoursAgo: 200,
      photos: 1,
      dish: {
        vessel: 'plate',
        food: ['lime greens', 'brown strips', 'cocoa strips', 'cream flakes'],
      },
      ingredients: `
        600 g sirloin steak
        1 pear
        4 cloves garlic
        5 tbsp soy sauce
        2 tbsp brown sugar
        2 tbsp sesame oil
        1 lettuce`,
      steps: `
        chop cut-of-meat pear garlic | Slice the beef very thinly. Grate the pear and garlic.
        wait cut-of-meat | Mix with the soy, sugar and oil and chill for 30 minutes.
        fry leafy-green | Sear in batches for 3 minutes and wrap in lettuce leaves.`,
    },
    {
      key: 'sushi-night',
      kind: 'eating-show',
      caption: 'Pull up a chair. Tonight it is sushi, tempura and far too many dumplings.',
      hashtags: ['eatwithme', 'sushi'],
      cuisine: 'japanese',
      diets: ['pescatarian'],
      hoursAgo: 39,
      dish: { vessel: 'board', pieces: [1, 'sushi'] },
      steps: `
        taste sushi chopsticks
        taste fried-shrimp lemon
        taste dumpling teacup-without-handle`,
    },
  ],
};
