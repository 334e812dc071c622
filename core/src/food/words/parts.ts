/**
 * Words for a part of a food: harmless in a line that names one of these kinds, and otherwise an
 * unknown food. "2 ribs celery" is understood, and "2 ribs with salt" is not.
 */
export const PARTS: { of: string[]; words: string }[] = [
  {
    of: ['meat', 'seafood'],
    words: `back belly blade bone breast butt carcass cheek chop claw collar cutlet
  dripping drumette escalope fat feet filet fillet foot joint knuckle leg loin medallion neck rack
  rib saddle shank shin shoulder tail tenderloin tentacle thigh wing casing eye flank heart hock rump
  drum frame hindquarter forequarter wingtip
  ala alita carcasa carrillera chuleta contramuslo costilla cola espina falda filete grasa lomo muslo
  paleta paletilla pata pechuga pierna solomillo
  aiguillette aile arete carcasse collier cote cotelette cuisse echine epaule gras graisse jarret os
  pave pilon poitrine queue roti supreme
  صدر صدور فخذ افخاذ ورك اوراك جناح اجنحه كتف ضلع ضلوع ريش رقبه عظم عظام فيليه دهن موزات`,
  },
  { of: ['celery', 'chard', 'kale', 'collard-greens'], words: 'rib penca côte' },
  {
    of: ['artichoke', 'celery', 'lettuce', 'cabbage'],
    words: 'heart choke corazón fondo cœur fond قلب قلوب',
  },
  {
    of: ['spice', 'herb', 'fruit', 'vegetable', 'vanilla', 'sesame'],
    words: 'seed semilla graine بذور بذر حبوب',
  },
  { of: ['fruit', 'tomato', 'squash', 'seafood'], words: 'chair' },
  { of: ['seafood', 'egg', 'nut', 'pasta'], words: 'shell concha coquille' },
  { of: ['nut'], words: 'cerneau' },
  { of: ['garlic', 'shallot'], words: 'clove' },
  { of: ['egg', 'spring-onion', 'leek'], words: 'whites' },
  { of: ['meat', 'coffee'], words: 'roast round link' },
  { of: ['biscuit', 'cracker', 'bread', 'cake'], words: 'crumb' },
  { of: ['meat', 'fruit', 'olive'], words: 'hueso' },
  {
    of: ['peanut-butter', 'almond-butter', 'nut-butter', 'tahini', 'cheese', 'yogurt'],
    words: 'creamy',
  },
  { of: ['chocolate'], words: 'squares' },
  { of: ['citrus', 'pasta'], words: 'twists' },
  { of: ['bread'], words: 'crust corteza miga croûte mie' },
];
