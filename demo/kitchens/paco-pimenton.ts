import type { Kitchen } from '../kitchen';

export const pacoPimenton: Kitchen = {
  cook: {
    handle: 'paco_pimenton',
    displayName: 'Paco Pimentón',
    bio: 'Tabernero de ficción. La tortilla, con cebolla, y no se hable más.',
    language: 'es',
    interests: ['spanish', 'mediterranean', 'pescatarian'],
    follows: ['lola_limon', 'nonna_basilico'],
  },
  face: 'man-beard-medium-light',
  posts: [
    {
      key: 'tortilla-de-patatas',
      title: 'Tortilla de patatas',
      caption: 'Jugosa por dentro y con cebolla. La vuelta se da sin miedo.',
      hashtags: ['tortilla', 'tapas'],
      cuisine: 'spanish',
      diets: ['vegetarian', 'gluten-free', 'dairy-free'],
      makes: 4,
      minutes: 45,
      hoursAgo: 11,
      dish: { vessel: 'plate', food: ['yellow round', 'golden melts', 'herb flakes'] },
      ingredients: `
        600 g de patatas
        1 cebolla
        6 huevos
        300 ml de aceite de oliva
        1 cucharadita de sal`,
      steps: `
        chop potato onion | Corta las patatas y la cebolla en láminas finas.
        fry potato onion olive | Confítalas en el aceite a fuego medio 20 minutos y escúrrelas.
        mix egg salt potato | Mézclalas con los huevos batidos y la sal y deja reposar 10 minutos.
        serve baguette-bread | Cuaja en la sartén 3 minutos por cada lado.`,
    },
    {
      key: 'paella-de-marisco',
      title: 'Paella de marisco',
      caption: 'Una vez que entra el caldo, la cuchara se queda fuera.',
      hashtags: ['paella', 'arroz', 'domingo'],
      cuisine: 'spanish',
      diets: ['pescatarian', 'dairy-free', 'egg-free'],
      makes: 4,
      minutes: 50,
      hoursAgo: 6,
      dish: {
        vessel: 'pan',
        food: ['golden sauce', 'yellow grains', 'tomato strips', 'herb beads'],
        pieces: [5, 'shrimp'],
      },
      ingredients: `
        320 g de arroz
        12 gambas
        300 g de calamares
        1 pimiento rojo
        2 tomates rallados
        80 g de guisantes
        1 l de caldo de pescado
        1 pizca de azafrán
        4 cucharadas de aceite de oliva`,
      steps: `
        fry shrimp squid | Marca las gambas en el aceite y resérvalas. Dora el calamar troceado.
        fry tomato bell-pepper | Añade el pimiento en tiras y el tomate y sofríe 8 minutos.
        simmer cooked-rice pea-pod | Agrega el arroz, los guisantes, el azafrán y el caldo hirviendo. Cuece 18 minutos sin remover.
        serve lemon shrimp | Coloca las gambas encima, tapa y deja reposar 5 minutos.`,
    },
    {
      key: 'gambas-al-ajillo',
      title: 'Gambas al ajillo',
      caption: 'Tienen que llegar a la mesa todavía chisporroteando.',
      hashtags: ['tapas', 'gambas'],
      cuisine: 'spanish',
      diets: ['pescatarian', 'gluten-free', 'dairy-free', 'keto'],
      makes: 2,
      minutes: 10,
      hoursAgo: 83,
      photos: 1,
      dish: {
        vessel: 'skillet',
        food: ['golden sauce', 'cream dice', 'tomato rings', 'herb flakes'],
        pieces: [5, 'shrimp'],
      },
      ingredients: `
        300 g de gambas peladas
        5 dientes de ajo
        1 guindilla
        100 ml de aceite de oliva
        1 cucharada de perejil picado
        Sal al gusto`,
      steps: `
        chop garlic hot-pepper | Lamina el ajo y corta la guindilla en aros.
        fry garlic hot-pepper olive | Dóralos despacio en el aceite 3 minutos.
        fry shrimp herb | Sube el fuego, añade las gambas con sal y cocina 2 minutos. Espolvorea el perejil.`,
    },
    {
      key: 'gazpacho',
      title: 'Gazpacho andaluz',
      caption: 'El aire acondicionado de toda la vida.',
      hashtags: ['gazpacho', 'verano'],
      cuisine: 'spanish',
      diets: ['vegan', 'gluten-free', 'kosher'],
      makes: 4,
      minutes: 135,
      hoursAgo: 140,
      photos: 2,
      dish: { vessel: 'bowl', food: ['coral sauce', 'yellow swirl', 'lime dice'] },
      ingredients: `
        1 kg de tomates maduros
        1 pepino
        1 pimiento verde
        1 diente de ajo
        60 ml de aceite de oliva
        2 cucharadas de vinagre de manzana
        1 cucharadita de sal`,
      steps: `
        chop tomato cucumber bell-pepper | Trocea las verduras y guarda un poco de pepino para servir.
        mix garlic olive | Tritura con el ajo, el vinagre y la sal, añadiendo el aceite poco a poco.
        wait ice | Cuela y enfría 2 horas.`,
    },
  ],
};
