import type { Kitchen } from '../kitchen';

export const miraMasala: Kitchen = {
  cook: {
    handle: 'mira_masala',
    displayName: 'Mira Masala',
    bio: 'An invented cook with a very real spice tin. Bloom them first, always.',
    language: 'en',
    interests: ['indian', 'vegetarian', 'thai'],
    follows: ['layla_zaatar', 'olive_sprout', 'kiko_miso'],
  },
  face: 'woman-medium',
  posts: [
    {
      key: 'chana-masala',
      title: 'Chana masala',
      caption: 'Brown the onions further than feels polite. That is the flavour.',
      hashtags: ['curry', 'chickpeas'],
      cuisine: 'indian',
      diets: ['vegan', 'gluten-free', 'nut-free'],
      makes: 4,
      minutes: 40,
      hoursAgo: 9,
      dish: {
        vessel: 'pan',
        food: ['rust sauce', 'pasta beads', 'pasta beads', 'purple rings', 'herb leaves'],
      },
      ingredients: `
        480 g cooked chickpeas
        2 onions
        3 cloves garlic
        20 g ginger
        400 g chopped tomatoes
        2 tbsp sunflower oil
        2 tsp ground cumin
        2 tsp garam masala
        1 tsp salt
        1/2 lemon`,
      steps: `
        chop onion garlic ginger-root | Chop the onions, garlic and ginger finely.
        fry onion hot-pepper | Brown them in the oil for 12 minutes, then stir in the spices.
        simmer tomato beans lemon | Add the tomatoes, chickpeas, salt and a glass of water. Simmer for 20 minutes and sharpen with lemon.`,
    },
    {
      key: 'butter-chicken',
      title: 'Butter chicken',
      caption: 'Char the chicken first, and the sauce tastes of the tandoor.',
      hashtags: ['curry', 'butterchicken'],
      cuisine: 'indian',
      diets: ['gluten-free', 'egg-free', 'halal'],
      makes: 4,
      minutes: 70,
      hoursAgo: 19,
      dish: {
        vessel: 'bowl',
        food: ['coral sauce', 'orange chunks', 'cream swirl', 'herb flakes'],
      },
      ingredients: `
        For the marinade:
        600 g boneless chicken thighs, cubed
        150 g yogurt
        1 tbsp garam masala
        1 tsp salt
        For the sauce:
        50 g butter
        4 cloves garlic, grated
        20 g ginger, grated
        400 g passata
        120 ml double cream`,
      steps: `
        mix poultry-leg glass-of-milk | Coat the chicken in the marinade and chill for 30 minutes.
        fry poultry-leg butter | Sear it in half the butter for 6 minutes and set aside.
        simmer tomato garlic ginger-root | Fry the garlic and ginger in the rest, add the passata and simmer for 15 minutes.
        serve flatbread herb | Add the cream and chicken and simmer for 8 minutes, until cooked through.`,
    },
    {
      key: 'palak-paneer',
      title: 'Palak paneer',
      caption: 'Iced water keeps the spinach as green as a parrot.',
      hashtags: ['paneer', 'spinach'],
      cuisine: 'indian',
      diets: ['vegetarian', 'gluten-free', 'keto'],
      makes: 4,
      minutes: 30,
      hoursAgo: 68,
      photos: 1,
      dish: { vessel: 'pan', food: ['herb sauce', 'cream chunks', 'tomato flakes'] },
      ingredients: `
        500 g spinach
        250 g paneer, cubed
        1 onion, chopped
        3 cloves garlic, chopped
        1 green chilli
        2 tbsp ghee
        1 tsp garam masala
        3 tbsp double cream
        1 tsp salt`,
      steps: `
        boil leafy-green hot-pepper | Blanch the spinach for 1 minute, cool it in iced water and blend with the chilli.
        fry onion garlic butter | Soften the onion and garlic in the ghee for 8 minutes. Add the garam masala and salt.
        serve cheese-wedge | Stir in the spinach, paneer and cream and warm for 5 minutes.`,
    },
    {
      key: 'tarka-dal',
      title: 'Tarka dal',
      caption: 'The sizzle at the end turns lentils into dinner.',
      hashtags: ['dal', 'budget'],
      cuisine: 'indian',
      diets: ['vegetarian', 'gluten-free', 'egg-free'],
      makes: 4,
      minutes: 35,
      hoursAgo: 175,
      photos: 1,
      dish: {
        vessel: 'bowl',
        food: ['yellow sauce', 'rust swirl', 'dark flakes', 'herb leaves'],
        pieces: [1, 'hot-pepper'],
      },
      ingredients: `
        250 g red lentils
        900 ml water
        1 tsp turmeric
        1 tsp salt
        3 tbsp ghee
        2 tsp cumin seeds
        4 cloves garlic, sliced
        2 dried chillies`,
      steps: `
        simmer beans salt | Simmer the rinsed lentils with the water, turmeric and salt for 25 minutes.
        fry garlic hot-pepper butter | Sizzle the cumin, garlic and chillies in the ghee for 2 minutes.
        serve flatbread | Pour over the dal and stir just once.`,
    },
    {
      key: 'bloom-your-spices',
      kind: 'tutorial',
      caption:
        'How to bloom spices: whole ones first, ground ones last, and stop as soon as you can smell them.',
      hashtags: ['spices', 'basics'],
      cuisine: 'indian',
      diets: ['vegan'],
      hoursAgo: 92,
      dish: {
        vessel: 'skillet',
        food: ['golden spread', 'rust flakes', 'dark flakes'],
        pieces: [3, 'hot-pepper'],
      },
      steps: `
        chop ginger-root garlic
        fry hot-pepper herb
        fry onion hot-pepper garlic`,
    },
  ],
};
