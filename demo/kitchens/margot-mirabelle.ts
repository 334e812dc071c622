import type { Kitchen } from '../kitchen';

export const margotMirabelle: Kitchen = {
  cook: {
    handle: 'margot_mirabelle',
    displayName: 'Margot Mirabelle',
    bio: 'Cheffe imaginaire d’un bistrot qui l’est aussi. Le beurre, lui, est bien réel.',
    language: 'fr',
    interests: ['french', 'moroccan', 'italian'],
    follows: ['poppy_crumble', 'layla_zaatar', 'sam_skillet', 'nonna_basilico'],
  },
  face: 'woman-cook-medium-dark',
  posts: [
    {
      key: 'ratatouille',
      title: 'Ratatouille',
      caption: 'Chaque légume dore de son côté, puis tout le monde se retrouve.',
      hashtags: ['ratatouille', 'provence'],
      cuisine: 'french',
      diets: ['vegan', 'gluten-free', 'nut-free'],
      makes: 4,
      minutes: 70,
      hoursAgo: 7,
      dish: {
        vessel: 'pan',
        food: ['tomato sauce', 'purple slices', 'herb slices', 'yellow dice', 'herb flakes'],
      },
      ingredients: `
        1 aubergine
        2 courgettes
        1 poivron jaune
        1 oignon
        4 tomates
        2 gousses d’ail
        5 c. à soupe d’huile d’olive
        3 brins de thym
        1 c. à café de sel`,
      steps: `
        chop eggplant bell-pepper tomato | Coupez tous les légumes en morceaux.
        fry eggplant cucumber onion | Dorez séparément l’aubergine, les courgettes, le poivron et l’oignon dans l’huile, 5 minutes chacun.
        simmer tomato garlic herb | Réunissez-les avec les tomates, l’ail, le thym et le sel. Laissez mijoter 35 minutes.`,
    },
    {
      key: 'quiche-lorraine',
      title: 'Quiche lorraine',
      caption: 'Encore tremblotante au centre : c’est le moment de la sortir.',
      hashtags: ['quiche', 'bistrot'],
      cuisine: 'french',
      diets: ['nut-free'],
      makes: 6,
      minutes: 90,
      hoursAgo: 38,
      photos: 1,
      dish: {
        vessel: 'board',
        food: ['toast round', 'butter spread', 'golden melts', 'ham dice', 'herb flakes'],
      },
      ingredients: `
        Pour la pâte :
        200 g de farine
        100 g de beurre froid
        50 ml d’eau
        Pour la garniture :
        200 g de lardons
        3 œufs
        30 cl de crème fraîche
        1 pincée de muscade`,
      steps: `
        mix sheaf-of-rice butter | Sablez la farine et le beurre, liez avec l’eau et réservez 30 minutes au frais.
        fry bacon | Faites revenir les lardons 5 minutes et répartissez-les sur la pâte étalée dans un moule.
        bake egg glass-of-milk | Versez les œufs battus avec la crème et la muscade. Enfournez 40 minutes à 180 °C.`,
    },
    {
      key: 'tarte-aux-pommes',
      title: 'Tarte fine aux pommes',
      caption: 'Cinq ingrédients, et une rosace qui fait tout le travail.',
      hashtags: ['tarte', 'dessert', 'pommes'],
      cuisine: 'french',
      diets: ['vegetarian'],
      makes: 6,
      minutes: 45,
      hoursAgo: 24,
      dish: { vessel: 'plate', food: ['toast round', 'butter rosette'] },
      ingredients: `
        1 pâte feuilletée
        4 pommes
        30 g de beurre fondu
        40 g de sucre
        2 c. à soupe de confiture d’abricots`,
      steps: `
        chop red-apple green-apple | Émincez les pommes et disposez-les en rosace sur la pâte piquée.
        bake butter | Badigeonnez de beurre, sucrez et enfournez 30 minutes à 200 °C.
        serve peach honey-pot | Lustrez avec la confiture tiédie.`,
    },
    {
      key: 'soupe-a-l-oignon',
      title: 'Soupe à l’oignon gratinée',
      caption: 'Les oignons prennent leur temps. Laissez-les faire.',
      hashtags: ['soupe', 'hiver'],
      cuisine: 'french',
      diets: ['nut-free'],
      makes: 4,
      minutes: 80,
      hoursAgo: 132,
      photos: 1,
      dish: {
        vessel: 'pot',
        food: ['brown sauce', 'golden strips', 'toast chunks', 'butter melts', 'herb flakes'],
      },
      ingredients: `
        1 kg d’oignons
        50 g de beurre
        1,2 l de bouillon de bœuf
        8 tranches de baguette
        150 g de gruyère râpé`,
      steps: `
        fry onion butter | Faites fondre les oignons émincés dans le beurre 45 minutes, jusqu’à ce qu’ils soient bruns.
        simmer herb | Mouillez avec le bouillon et laissez frémir 20 minutes.
        bake baguette-bread cheese-wedge | Couvrez de pain et de gruyère, puis gratinez 5 minutes.`,
    },
    {
      key: 'mousse-au-chocolat',
      title: 'Mousse au chocolat',
      caption: 'Du chocolat, des œufs, et la patience d’attendre qu’elle prenne.',
      hashtags: ['chocolat', 'dessert'],
      cuisine: 'french',
      diets: ['vegetarian', 'gluten-free'],
      makes: 6,
      minutes: 200,
      hoursAgo: 88,
      photos: 3,
      dish: {
        vessel: 'bowl',
        food: ['cocoa sauce', 'brown swirl', 'dark flakes'],
        pieces: [1, 'strawberry'],
      },
      ingredients: `
        200 g de chocolat noir
        6 œufs très frais
        20 g de sucre
        1 pincée de sel`,
      steps: `
        chop chocolate-bar | Hachez le chocolat, faites-le fondre au bain-marie et ajoutez les jaunes hors du feu.
        mix egg salt | Montez les blancs avec le sel et le sucre, puis incorporez-les délicatement.
        wait strawberry | Laissez prendre 3 heures au réfrigérateur.`,
    },
    {
      key: 'salade-nicoise',
      title: 'Salade niçoise',
      caption: 'Sans pommes de terre, sinon Nice ne me parle plus.',
      hashtags: ['salade', 'nice'],
      cuisine: 'french',
      diets: ['pescatarian', 'gluten-free', 'dairy-free', 'keto'],
      makes: 4,
      minutes: 20,
      hoursAgo: 215,
      photos: 1,
      dish: { vessel: 'bowl', food: ['lime greens', 'tomato slices', 'white eggs', 'dark rings'] },
      ingredients: `
        4 œufs
        4 tomates
        100 g de mesclun
        200 g de thon
        8 filets d’anchois
        60 g d’olives noires
        4 c. à soupe d’huile d’olive`,
      steps: `
        boil egg | Faites cuire les œufs 9 minutes et refroidissez-les.
        chop tomato leafy-green | Coupez les tomates et les œufs en quartiers et posez-les sur le mesclun.
        serve fish olive | Ajoutez le thon, les anchois et les olives, puis arrosez d’huile.`,
    },
    {
      key: 'tajine-de-poulet',
      title: 'Tajine de poulet au citron',
      caption: 'Citron confit, olives, et une sauce à finir jusqu’à la dernière goutte.',
      hashtags: ['tajine', 'maroc'],
      cuisine: 'moroccan',
      diets: ['halal', 'gluten-free', 'dairy-free'],
      makes: 4,
      minutes: 75,
      hoursAgo: 55,
      dish: {
        vessel: 'pan',
        food: ['golden sauce', 'lime beads', 'yellow slices', 'herb flakes'],
        pieces: [3, 'poultry-leg'],
      },
      ingredients: `
        4 cuisses de poulet
        2 oignons
        3 gousses d’ail
        1 c. à café de gingembre moulu
        1 c. à café de curcuma
        3 c. à soupe d’huile d’olive
        25 cl d’eau
        1 citron confit
        100 g d’olives vertes`,
      steps: `
        fry poultry-leg onion garlic | Dorez le poulet dans l’huile 10 minutes avec les oignons, l’ail et les épices.
        simmer poultry-leg ginger-root | Ajoutez l’eau, couvrez et laissez mijoter 45 minutes.
        serve lemon olive | Ajoutez le citron en lanières et les olives, puis faites réduire 10 minutes.`,
    },
    {
      key: 'croissant-du-coin',
      kind: 'review',
      caption:
        'Le test du croissant : des miettes partout, un cœur bien alvéolé. Quatre étoiles sur cinq.',
      hashtags: ['croissant', 'dégustation'],
      cuisine: 'french',
      diets: ['vegetarian'],
      hoursAgo: 73,
      dish: { vessel: 'plate', pieces: [1, 'croissant'] },
      steps: `
        chop croissant
        taste croissant hot-beverage butter
        rate strawberry`,
    },
  ],
};
