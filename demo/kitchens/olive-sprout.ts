import type { Kitchen } from '../kitchen';

export const oliveSprout: Kitchen = {
  cook: {
    handle: 'olive_sprout',
    displayName: 'Olive Sprout',
    bio: 'Mostly plants, from an allotment that I dreamed up. Big bowls, bright colours.',
    language: 'en',
    interests: ['vegan', 'greek', 'west-african'],
    follows: ['poppy_crumble', 'mira_masala', 'layla_zaatar'],
  },
  face: 'woman-curly-hair-dark',
  posts: [
    {
      key: 'greek-salad',
      title: 'Greek salad',
      caption: 'No lettuce, no fuss. Drink the juices at the bottom of the bowl.',
      hashtags: ['salad', 'nocook'],
      cuisine: 'greek',
      diets: ['vegetarian', 'gluten-free', 'keto'],
      makes: 4,
      minutes: 15,
      hoursAgo: 17,
      dish: {
        vessel: 'bowl',
        food: ['herb slices', 'tomato slices', 'purple rings', 'white dice', 'dark beads'],
      },
      ingredients: `
        4 tomatoes
        1 cucumber
        1/2 red onion
        80 g black olives
        200 g feta
        4 tbsp olive oil
        1 tbsp red wine vinegar
        1 tsp dried oregano`,
      steps: `
        chop tomato cucumber onion | Cut the tomatoes and cucumber into chunks and slice the onion thinly.
        mix olive tomato cucumber | Toss with the olives, oil and vinegar and leave for 5 minutes.
        serve cheese-wedge herb | Top with the feta and oregano.`,
    },
    {
      key: 'lemon-potatoes',
      title: 'Greek lemon potatoes',
      caption: 'They drink the lemony broth first, then turn golden in the oil.',
      hashtags: ['potatoes', 'traybake'],
      cuisine: 'greek',
      diets: ['vegan', 'gluten-free', 'kosher'],
      makes: 4,
      minutes: 70,
      hoursAgo: 64,
      photos: 1,
      dish: {
        vessel: 'pan',
        food: ['butter sauce', 'golden chunks', 'yellow slices', 'herb flakes'],
      },
      ingredients: `
        1 kg potatoes
        2 lemons
        4 cloves garlic, crushed
        80 ml olive oil
        300 ml water
        2 tsp dried oregano
        1 1/2 tsp salt`,
      steps: `
        chop potato lemon | Cut the potatoes into thick wedges and juice the lemons.
        mix garlic herb lemon | Toss everything together in a roasting tin.
        bake potato | Roast at 200 °C for 1 hour, turning once.`,
    },
    {
      key: 'tzatziki',
      title: 'Tzatziki',
      caption: 'Cool, sharp and good on nearly everything.',
      hashtags: ['dip', 'meze'],
      cuisine: 'greek',
      diets: ['vegetarian', 'gluten-free', 'keto', 'kosher'],
      makes: 4,
      minutes: 25,
      hoursAgo: 225,
      photos: 1,
      dish: { vessel: 'bowl', food: ['white sauce', 'yellow swirl', 'herb slices', 'herb flakes'] },
      ingredients: `
        400 g Greek yogurt
        1 cucumber
        1 clove garlic
        1 tbsp chopped dill
        2 tbsp olive oil
        1/2 tsp salt`,
      steps: `
        chop cucumber salt | Grate the cucumber, salt it and drain for 15 minutes.
        mix garlic herb | Squeeze it dry and stir into the yogurt with the crushed garlic and dill.
        serve olive | Pour the oil over the top.`,
    },
    {
      key: 'jollof-rice',
      title: 'Jollof rice',
      caption: 'Let the bottom catch a little. That smoke is the party.',
      hashtags: ['jollof', 'partyfood'],
      cuisine: 'west-african',
      diets: ['vegan', 'gluten-free', 'halal'],
      makes: 6,
      minutes: 65,
      hoursAgo: 26,
      dish: {
        vessel: 'pot',
        food: ['rust sauce', 'orange grains', 'tomato slices', 'herb flakes'],
      },
      ingredients: `
        450 g long-grain rice
        2 red peppers
        4 tomatoes
        2 onions
        1 Scotch bonnet chilli
        3 tbsp tomato paste
        80 ml sunflower oil
        2 tsp dried thyme
        2 tsp salt
        500 ml water`,
      steps: `
        chop tomato bell-pepper hot-pepper | Blend the peppers, tomatoes, chilli and one onion. Slice the other.
        fry onion tomato | Fry the sliced onion and paste in the oil, add the purée and reduce for 15 minutes.
        simmer cooked-rice herb | Stir in the rinsed rice, thyme, salt and water. Cover tightly and cook gently for 30 minutes.`,
    },
    {
      key: 'peanut-noodle-salad',
      title: 'Peanut noodle salad',
      caption: 'Cold noodles, loud herbs, and a dressing worth doubling.',
      hashtags: ['noodles', 'lunch'],
      cuisine: 'vietnamese',
      diets: ['vegan'],
      makes: 2,
      minutes: 20,
      hoursAgo: 78,
      photos: 3,
      dish: {
        vessel: 'bowl',
        food: ['cream noodles', 'orange strips', 'lime strips', 'toast flakes', 'herb leaves'],
        pieces: [1, 'lime'],
      },
      ingredients: `
        150 g rice noodles
        1 carrot
        1/2 cucumber
        20 mint leaves
        3 tbsp peanut butter
        2 tbsp soy sauce
        1 lime
        1 red chilli (optional)`,
      steps: `
        chop carrot cucumber hot-pepper | Cut the vegetables into matchsticks.
        mix peanuts lime | Whisk the peanut butter, soy and lime juice with enough warm water to pour.
        serve herb | Boil the noodles for 4 minutes, rinse them cold and toss with everything else.`,
    },
  ],
};
