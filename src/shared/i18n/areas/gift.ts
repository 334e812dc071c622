import type { Phrases } from '../phrases';

export const gift = {
  title: {
    en: 'Gift for {{handle}}',
    es: 'Regalo para {{handle}}',
    fr: 'Cadeau pour {{handle}}',
    ar: 'هدية إلى {{handle}}',
  },
  gifts: { en: 'Gifts', es: 'Regalos', fr: 'Cadeaux', ar: 'الهدايا' },
  tip: {
    en: 'Send a tip',
    es: 'Enviar una propina',
    fr: 'Laisser un pourboire',
    ar: 'إرسال إكرامية',
  },
  coffee: { en: 'Coffee', es: 'Café', fr: 'Café', ar: 'قهوة' },
  'ice-cream': { en: 'Ice cream', es: 'Helado', fr: 'Glace', ar: 'مثلجات' },
  pizza: { en: 'Pizza', es: 'Pizza', fr: 'Pizza', ar: 'بيتزا' },
  flame: { en: 'Flambé', es: 'Flambeado', fr: 'Flambée', ar: 'شعلة' },
  ribbon: { en: 'Rosette', es: 'Medalla', fr: 'Médaille', ar: 'وسام' },
  trophy: { en: 'Trophy', es: 'Trofeo', fr: 'Trophée', ar: 'كأس' },
  balance: {
    en: 'You have {{coins}}.',
    es: 'Tienes {{coins}}.',
    fr: 'Vous avez {{coins}}.',
    ar: 'رصيدك: {{coins}}.',
  },
  balanceTooLow: {
    en: 'You have {{coins}}, too few for this gift.',
    es: 'Tienes {{coins}}: no alcanza para este regalo.',
    fr: 'Vous avez {{coins}}, trop peu pour ce cadeau.',
    ar: 'رصيدك: {{coins}}، ولا يكفي لهذه الهدية.',
  },
  sendFor: {
    en: 'Send for {{coins}}',
    es: 'Enviar por {{coins}}',
    fr: 'Envoyer pour {{coins}}',
    ar: 'إرسال ({{coins}})',
  },
  sent: {
    en: 'Gift sent to {{handle}}',
    es: 'Regalo enviado a {{handle}}',
    fr: 'Cadeau envoyé à {{handle}}',
    ar: 'أُرسلت الهدية إلى {{handle}}',
  },
  closed: {
    en: 'No gifts here',
    es: 'Aquí no hay regalos',
    fr: 'Pas de cadeaux ici',
    ar: 'الهدايا غير متاحة هنا',
  },
  'error-gift-to-self': {
    en: 'You can’t send a gift to yourself.',
    es: 'No puedes enviarte un regalo.',
    fr: 'Vous ne pouvez pas vous envoyer de cadeau.',
    ar: 'لا يمكنك إرسال هدية إلى نفسك.',
  },
  'error-cannot-receive-gifts': {
    en: 'This cook can’t receive gifts.',
    es: 'Esta persona no puede recibir regalos.',
    fr: 'Cette personne ne peut pas recevoir de cadeaux.',
    ar: 'لا يمكن لهذا الطاهي تلقي الهدايا.',
  },
  'error-too-few-coins': {
    en: 'You don’t have enough coins.',
    es: 'No tienes monedas suficientes.',
    fr: 'Vous n’avez pas assez de pièces.',
    ar: 'ليس لديك ما يكفي من العملات.',
  },
  'error-host-under-age': {
    en: 'You must be 18 or older to go live or receive gifts.',
    es: 'Debes tener 18 años o más para emitir en directo o recibir regalos.',
    fr: 'Il faut avoir 18 ans ou plus pour lancer un direct ou recevoir des cadeaux.',
    ar: 'يجب أن يكون عمرك 18 عامًا أو أكثر للبث المباشر أو تلقي الهدايا.',
  },
  'error-host-not-creator': {
    en: 'Only creators can go live or receive gifts. Open Create to become one.',
    es: 'Solo los creadores pueden emitir en directo o recibir regalos. Abre Crear para serlo.',
    fr: 'Seuls les créateurs peuvent lancer un direct ou recevoir des cadeaux. Ouvrez Créer pour le devenir.',
    ar: 'البث المباشر وتلقي الهدايا لصنّاع المحتوى فقط. افتح «إنشاء» لتصبح منهم.',
  },
  'error-host-without-followers': {
    en: 'You need at least one follower to go live or receive gifts.',
    es: 'Necesitas al menos un seguidor para emitir en directo o recibir regalos.',
    fr: 'Il faut au moins un abonné pour lancer un direct ou recevoir des cadeaux.',
    ar: 'تحتاج إلى متابع واحد على الأقل للبث المباشر أو تلقي الهدايا.',
  },
} satisfies Phrases;
