import type { Phrases } from '../phrases';

export const shopping = {
  title: {
    en: 'Shopping list',
    es: 'Lista de la compra',
    fr: 'Liste de courses',
    ar: 'قائمة التسوق',
  },
  addToList: {
    en: 'Add to shopping list',
    es: 'Añadir a la lista de la compra',
    fr: 'Ajouter à la liste de courses',
    ar: 'إضافة إلى قائمة التسوق',
  },
  added: {
    en: 'Added to your shopping list',
    es: 'Añadido a tu lista de la compra',
    fr: 'Ajouté à votre liste de courses',
    ar: 'أُضيف إلى قائمة التسوق',
  },
  view: { en: 'View list', es: 'Ver lista', fr: 'Voir la liste', ar: 'عرض القائمة' },
  noIngredients: {
    en: 'There are no ingredients to add.',
    es: 'No hay ingredientes que añadir.',
    fr: 'Il n’y a aucun ingrédient à ajouter.',
    ar: 'لا توجد مكونات لإضافتها.',
  },
  full: {
    en: 'The list holds up to {{limit}} recipes and typed items. Clear some first.',
    es: 'La lista admite hasta {{limit}} recetas y artículos. Quita algunos primero.',
    fr: 'La liste contient au plus {{limit}} recettes et articles. Retirez-en d’abord.',
    ar: 'تتسع القائمة لـ {{limit}} من الوصفات والأصناف. احذف بعضها أولًا.',
  },
  addItem: {
    en: 'Add an item',
    es: 'Añadir un artículo',
    fr: 'Ajouter un article',
    ar: 'أضف صنفًا',
  },
  add: { en: 'Add', es: 'Añadir', fr: 'Ajouter', ar: 'إضافة' },
  empty: {
    en: 'Nothing to buy yet',
    es: 'Aún no hay nada que comprar',
    fr: 'Rien à acheter pour l’instant',
    ar: 'لا شيء للشراء بعد',
  },
  emptyHint: {
    en: 'Add recipes from your cookbook, or type an item above. The same foods add up.',
    es: 'Añade recetas de tu recetario o escribe un artículo arriba. Los alimentos iguales se suman.',
    fr: 'Ajoutez des recettes de votre carnet ou saisissez un article. Les mêmes aliments s’additionnent.',
    ar: 'أضف وصفات من كتاب طبخك أو اكتب صنفًا في الأعلى. تُجمع كميات الأصناف المتماثلة.',
  },
  openCookbook: {
    en: 'Open my cookbook',
    es: 'Abrir mi recetario',
    fr: 'Ouvrir mon carnet',
    ar: 'فتح كتاب طبخي',
  },
  other: { en: 'Other', es: 'Otros', fr: 'Autres', ar: 'أخرى' },
  bought: { en: 'In the basket', es: 'En la cesta', fr: 'Dans le panier', ar: 'في السلة' },
  share: {
    en: 'Share as text',
    es: 'Compartir como texto',
    fr: 'Partager en texte',
    ar: 'مشاركة كنص',
  },
  clearBought: {
    en: 'Clear ticked items',
    es: 'Quitar lo marcado',
    fr: 'Retirer les articles cochés',
    ar: 'مسح الأصناف المحددة',
  },
  clearAll: {
    en: 'Clear the list',
    es: 'Vaciar la lista',
    fr: 'Vider la liste',
    ar: 'مسح القائمة',
  },
  removeItem: {
    en: 'Remove {{name}}',
    es: 'Quitar {{name}}',
    fr: 'Retirer {{name}}',
    ar: 'إزالة {{name}}',
  },
  removed: {
    en: 'Removed from the list',
    es: 'Quitado de la lista',
    fr: 'Retiré de la liste',
    ar: 'أُزيل من القائمة',
  },
  openRecipe: {
    en: 'Open the recipe',
    es: 'Abrir la receta',
    fr: 'Ouvrir la recette',
    ar: 'فتح الوصفة',
  },
  removeRecipe: {
    en: 'Remove its ingredients',
    es: 'Quitar sus ingredientes',
    fr: 'Retirer ses ingrédients',
    ar: 'إزالة مكوناتها',
  },
} satisfies Phrases;
