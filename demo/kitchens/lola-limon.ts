import type { Kitchen } from '../kitchen';

export const lolaLimon: Kitchen = {
  cook: {
    handle: 'lola_limon',
    displayName: 'Lola Limón',
    bio: 'Cocinera inventada, antojos de verdad. Todo mejora con limón y chile.',
    language: 'es',
    interests: ['mexican', 'spanish', 'vegan'],
    follows: ['sam_skillet', 'paco_pimenton', 'jun_ginger'],
  },
  face: 'woman-curly-hair-medium',
  posts: [
    {
      key: 'tacos-de-pollo',
      title: 'Tacos de tinga de pollo',
      caption: 'Ahumados, jugosos y listos antes de que pongan la mesa.',
      hashtags: ['tacos', 'tinga', 'cena'],
      cuisine: 'mexican',
      diets: ['dairy-free', 'egg-free'],
      makes: 4,
      minutes: 45,
      hoursAgo: 4,
      dish: { vessel: 'plate', pieces: [3, 'taco'] },
      ingredients: `
        500 g de pechuga de pollo
        4 tomates
        2 chiles chipotles
        2 dientes de ajo
        1 cebolla
        2 cucharadas de aceite
        1 cucharadita de sal
        12 tortillas de maíz
        1 aguacate`,
      steps: `
        boil poultry-leg salt | Cuece el pollo en agua con la sal durante 20 minutos y deshébralo.
        chop tomato hot-pepper onion | Licúa los tomates con el chipotle y el ajo. Corta la cebolla en plumas.
        fry onion poultry-leg tomato | Dora la cebolla en el aceite, añade la salsa y el pollo y cocina 10 minutos.
        serve avocado lime | Sirve en tortillas calientes con aguacate.`,
    },
    {
      key: 'guacamole',
      title: 'Guacamole de molcajete',
      caption: 'Con trocitos, por favor. La licuadora hoy descansa.',
      hashtags: ['guacamole', 'botana'],
      cuisine: 'mexican',
      diets: ['vegan', 'gluten-free', 'keto'],
      makes: 4,
      minutes: 10,
      hoursAgo: 18,
      dish: {
        vessel: 'bowl',
        food: ['lime sauce', 'lime chunks', 'tomato dice', 'cream flakes', 'herb flakes'],
        pieces: [1, 'lime'],
      },
      ingredients: `
        3 aguacates maduros
        1/2 cebolla
        1 chile serrano
        1 tomate
        2 cucharadas de cilantro picado
        1 lima
        Sal al gusto`,
      steps: `
        chop onion hot-pepper tomato | Pica muy fino la cebolla, el chile y el tomate.
        mix avocado hot-pepper | Maja la cebolla y el chile con sal, añade el aguacate y aplástalo sin hacerlo puré.
        serve lime avocado | Incorpora el tomate, el cilantro y el jugo de lima.`,
    },
    {
      key: 'huevos-rancheros',
      title: 'Huevos rancheros',
      caption: 'El desayuno que arregla cualquier domingo.',
      hashtags: ['desayuno', 'huevos'],
      cuisine: 'mexican',
      diets: ['vegetarian', 'dairy-free'],
      makes: 2,
      minutes: 25,
      hoursAgo: 49,
      photos: 1,
      dish: {
        vessel: 'plate',
        food: ['pasta round', 'tomato spread', 'dark beads', 'white eggs', 'herb flakes'],
      },
      ingredients: `
        4 huevos
        4 tortillas de maíz
        3 tomates
        1 chile jalapeño
        1/2 cebolla
        200 g de frijoles negros cocidos
        2 cucharadas de aceite
        Sal al gusto`,
      steps: `
        chop tomato hot-pepper onion | Pica los tomates, el chile y la cebolla y sofríelos con sal en la mitad del aceite 10 minutos.
        fry egg flatbread | Pasa las tortillas por el resto del aceite y fríe los huevos 3 minutos.
        serve beans avocado | Pon un huevo en cada tortilla, baña con la salsa y acompaña con frijoles calientes.`,
    },
    {
      key: 'esquites',
      title: 'Esquites',
      caption: 'El elote de la esquina, pero con cuchara.',
      hashtags: ['elote', 'antojitos'],
      cuisine: 'mexican',
      diets: ['vegetarian', 'nut-free'],
      makes: 4,
      minutes: 20,
      hoursAgo: 125,
      photos: 1,
      dish: {
        vessel: 'bowl',
        food: ['butter sauce', 'yellow beads', 'yellow beads', 'cream dollop', 'tomato flakes'],
        pieces: [1, 'lime'],
      },
      ingredients: `
        600 g de maíz en grano
        30 g de mantequilla
        4 cucharadas de mayonesa
        80 g de queso fresco
        1 cucharadita de chile en polvo
        2 limas`,
      steps: `
        fry ear-of-corn butter | Saltea el maíz en la mantequilla 10 minutos, hasta que se tueste.
        mix cheese-wedge | Reparte en vasos con la mayonesa y el queso desmoronado.
        serve lime hot-pepper | Termina con chile y mucho jugo de lima.`,
    },
    {
      key: 'noche-de-tacos',
      kind: 'eating-show',
      caption: 'Cena conmigo: tacos, tamales y una salsa que pica más de lo que prometí.',
      hashtags: ['comeconmigo', 'antojitos'],
      cuisine: 'mexican',
      diets: [],
      hoursAgo: 62,
      dish: { vessel: 'plate', pieces: [1, 'burrito'] },
      steps: `
        taste taco lime
        taste tamale hot-pepper
        taste burrito avocado`,
    },
  ],
};
