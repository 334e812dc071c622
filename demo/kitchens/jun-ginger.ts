import type { Kitchen } from '../kitchen';

export const junGinger: Kitchen = {
  cook: {
    handle: 'jun_ginger',
    displayName: 'Jun Ginger',
    bio: 'Pretend cook, serious wok. Chop everything before you light the flame.',
    language: 'en',
    interests: ['chinese', 'thai', 'korean'],
    follows: ['kiko_miso', 'lola_limon', 'sam_skillet'],
  },
  face: 'man-cook-medium',
  posts: [
    {
      key: 'mapo-tofu',
      title: 'Mapo tofu',
      caption: 'Hot, numbing and silky. Make more rice than you think you need.',
      hashtags: ['sichuan', 'tofu', 'spicy'],
      cuisine: 'chinese',
      diets: ['dairy-free', 'egg-free'],
      makes: 3,
      minutes: 25,
      hoursAgo: 22,
      dish: { vessel: 'bowl', food: ['rust sauce', 'cream chunks', 'cocoa flakes', 'herb rings'] },
      ingredients: `
        450 g soft tofu
        150 g minced pork
        2 tbsp chilli bean paste
        3 cloves garlic, chopped
        2 tbsp sunflower oil
        250 ml water
        2 tsp cornflour
        1 tsp ground Sichuan pepper
        2 spring onions, sliced`,
      steps: `
        fry cut-of-meat garlic hot-pepper | Crisp the pork in the oil for 4 minutes, then stir in the paste and garlic.
        simmer beans hot-pepper | Add the water and cubed tofu and simmer for 6 minutes.
        serve cooked-rice chopsticks | Thicken with the cornflour slaked in cold water. Scatter with Sichuan pepper and spring onions.`,
    },
    {
      key: 'pork-dumplings',
      title: 'Pork and cabbage dumplings',
      caption: 'Crisp underneath, juicy inside. Ugly pleats taste exactly the same.',
      hashtags: ['dumplings', 'potstickers'],
      cuisine: 'chinese',
      diets: ['dairy-free'],
      makes: '30 dumplings',
      minutes: 60,
      hoursAgo: 13,
      dish: { vessel: 'skillet', food: ['herb rings'], pieces: [3, 'dumpling'] },
      ingredients: `
        For the filling:
        300 g minced pork
        200 g cabbage
        15 g ginger
        2 tbsp soy sauce
        1 tbsp sesame oil
        To wrap and cook:
        30 dumpling wrappers
        2 tbsp sunflower oil
        120 ml water`,
      steps: `
        chop leafy-green ginger-root | Chop the cabbage and ginger finely and squeeze them dry.
        mix cut-of-meat leafy-green | Stir the filling until sticky, and pleat a spoonful into each wrapper.
        fry dumpling droplet | Brown the bases in the oil, add the water, cover and steam for 7 minutes.`,
    },
    {
      key: 'tomato-egg-stir-fry',
      title: 'Tomato and egg stir-fry',
      caption: 'The first dish everyone learns, and the one they miss most.',
      hashtags: ['homestyle', 'quick'],
      cuisine: 'chinese',
      diets: ['vegetarian', 'gluten-free', 'dairy-free'],
      makes: 2,
      minutes: 10,
      hoursAgo: 86,
      photos: 1,
      dish: {
        vessel: 'plate',
        food: ['tomato spread', 'yellow melts', 'coral chunks', 'herb rings'],
      },
      ingredients: `
        4 eggs
        3 tomatoes
        2 tbsp sunflower oil
        1 tsp sugar
        1/2 tsp salt
        1 spring onion, sliced`,
      steps: `
        mix egg salt | Beat the eggs with the salt, scramble them softly in half the oil and lift out.
        fry tomato | Fry the tomatoes, in wedges, with the sugar and remaining oil for 3 minutes.
        serve cooked-rice herb | Fold the eggs back in and add the spring onion.`,
    },
    {
      key: 'pad-thai',
      title: 'Prawn pad thai',
      caption: 'Sour, salty, sweet, and never more than two portions in the wok.',
      hashtags: ['padthai', 'noodles', 'streetfood'],
      cuisine: 'thai',
      diets: ['pescatarian', 'dairy-free'],
      makes: 2,
      minutes: 35,
      hoursAgo: 15,
      dish: {
        vessel: 'plate',
        food: ['golden noodles', 'herb strips', 'sand flakes'],
        pieces: [3, 'shrimp'],
      },
      ingredients: `
        150 g rice noodles
        200 g prawns
        2 eggs
        100 g bean sprouts
        2 tbsp tamarind paste
        2 tbsp fish sauce
        2 tbsp brown sugar
        2 tbsp sunflower oil
        40 g peanuts, crushed
        1 lime`,
      steps: `
        wait sheaf-of-rice | Soak the noodles in warm water for 20 minutes. Mix the tamarind, fish sauce and sugar.
        fry shrimp egg | Fry the prawns and eggs in the oil, add the noodles and sauce and toss for 3 minutes.
        serve peanuts lime | Fold in the sprouts and finish with peanuts and lime.`,
    },
    {
      key: 'green-curry',
      title: 'Green chicken curry',
      caption: 'Fry the paste until it makes you sneeze. Now it is ready.',
      hashtags: ['curry', 'coconut'],
      cuisine: 'thai',
      diets: ['dairy-free', 'egg-free'],
      makes: 4,
      minutes: 30,
      hoursAgo: 51,
      dish: { vessel: 'bowl', food: ['lime sauce', 'sand chunks', 'tomato rings', 'herb leaves'] },
      ingredients: `
        500 g boneless chicken thighs, sliced
        3 tbsp green curry paste
        400 ml coconut milk
        1 aubergine, cubed
        1 tbsp fish sauce
        1 tsp sugar
        20 basil leaves
        1 red chilli, sliced`,
      steps: `
        fry coconut hot-pepper | Fry the paste in a few spoonfuls of the coconut milk for 3 minutes.
        simmer poultry-leg eggplant | Add the chicken, aubergine and remaining coconut milk and simmer for 15 minutes.
        serve herb lime | Season with the fish sauce and sugar, and add the basil and chilli.`,
    },
    {
      key: 'mango-sticky-rice',
      title: 'Mango sticky rice',
      caption: 'Wait for the ripest mango you can find.',
      hashtags: ['mango', 'dessert'],
      cuisine: 'thai',
      diets: ['vegan', 'gluten-free'],
      makes: 4,
      minutes: 290,
      hoursAgo: 145,
      photos: 1,
      dish: {
        vessel: 'plate',
        food: ['herb round', 'cream spread', 'white grains', 'yellow chunks'],
      },
      ingredients: `
        250 g sticky rice
        400 ml coconut milk
        70 g sugar
        1/2 tsp salt
        2 ripe mangoes`,
      steps: `
        wait cooked-rice | Soak the rice for 4 hours.
        boil droplet | Drain it and steam for 25 minutes.
        serve coconut mango | Warm the coconut milk, sugar and salt and pour most over the rice. After 15 minutes, serve with mango and the rest.`,
    },
    {
      key: 'wok-sizzle-asmr',
      kind: 'asmr',
      caption: 'Headphones on. Cold greens, hot wok.',
      hashtags: ['asmr', 'wok'],
      cuisine: 'chinese',
      diets: ['vegan'],
      hoursAgo: 100,
      dish: { vessel: 'skillet', food: ['orange strips', 'tomato rings'], pieces: [3, 'broccoli'] },
      steps: `
        chop broccoli carrot
        fry broccoli garlic pea-pod
        listen takeout-box chopsticks`,
    },
  ],
};
