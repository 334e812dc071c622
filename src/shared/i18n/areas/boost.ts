import type { Phrases } from '../phrases';

export const boost = {
  title: { en: 'Boost', es: 'Promocionar', fr: 'Promouvoir', ar: 'ترويج' },
  sponsored: { en: 'Sponsored', es: 'Patrocinado', fr: 'Sponsorisé', ar: 'مموَّل' },
  budget: { en: 'Budget', es: 'Presupuesto', fr: 'Budget', ar: 'الميزانية' },
  duration: { en: 'Duration', es: 'Duración', fr: 'Durée', ar: 'المدة' },
  days: {
    en: { one: '{{count}} day', other: '{{count}} days' },
    es: { one: '{{count}} día', other: '{{count}} días' },
    fr: { one: '{{count}} jour', other: '{{count}} jours' },
    ar: {
      one: 'يوم واحد',
      two: 'يومان',
      few: '{{count}} أيام',
      many: '{{count}} يومًا',
      other: '{{count}} يوم',
    },
  },
  estimate: {
    en: 'Reach up to {{people}} people',
    es: 'Llega hasta a {{people}} personas',
    fr: 'Touchez jusqu’à {{people}} personnes',
    ar: 'يصل إلى {{people}} شخص كحد أقصى',
  },
  terms: {
    en: 'Your post appears in For You, marked Sponsored, for people who haven’t seen it. Reach isn’t guaranteed. Deleting or hiding the post ends its boost.',
    es: 'Tu publicación aparece en Para ti, como patrocinada, ante quienes no la han visto. El alcance no está garantizado. Si la eliminas u ocultas, la promoción termina.',
    fr: 'Votre publication paraît dans Pour vous, avec la mention Sponsorisé, chez ceux qui ne l’ont pas vue. La portée n’est pas garantie. La supprimer ou la masquer met fin à la promotion.',
    ar: 'يظهر منشورك في «لك» بعلامة «مموَّل» لمن لم يشاهدوه. الوصول غير مضمون. حذف المنشور أو إخفاؤه ينهي الترويج.',
  },
  boostFor: {
    en: 'Boost for {{price}}',
    es: 'Promocionar por {{price}}',
    fr: 'Promouvoir pour {{price}}',
    ar: 'روّج مقابل {{price}}',
  },
  notStarted: {
    en: 'The boost couldn’t start, so your payment is being refunded.',
    es: 'La promoción no pudo empezar, así que te reembolsamos el pago.',
    fr: 'La promotion n’a pas pu démarrer : votre paiement vous est remboursé.',
    ar: 'تعذّر بدء الترويج، وسيُعاد إليك المبلغ.',
  },
  until: {
    en: 'until {{date}}',
    es: 'hasta el {{date}}',
    fr: 'jusqu’au {{date}}',
    ar: 'حتى {{date}}',
  },
  reached: {
    en: 'People reached',
    es: 'Personas alcanzadas',
    fr: 'Personnes touchées',
    ar: 'من وصل إليهم',
  },
  'state-pending_payment': {
    en: 'Awaiting payment',
    es: 'Pendiente de pago',
    fr: 'En attente de paiement',
    ar: 'بانتظار الدفع',
  },
  'state-active': { en: 'Active', es: 'Activa', fr: 'En cours', ar: 'نشط' },
  'state-completed': { en: 'Completed', es: 'Finalizada', fr: 'Terminée', ar: 'مكتمل' },
  'state-rejected': {
    en: 'Rejected and refunded',
    es: 'Rechazada y reembolsada',
    fr: 'Refusée et remboursée',
    ar: 'مرفوض وأُعيد المبلغ',
  },
  'error-boost-not-mine': {
    en: 'You can boost only your own posts.',
    es: 'Solo puedes promocionar tus publicaciones.',
    fr: 'Vous ne pouvez promouvoir que vos publications.',
    ar: 'يمكنك ترويج منشوراتك فقط.',
  },
  'error-boost-not-public': {
    en: 'Only a post that everyone can see can be boosted. Stories can’t.',
    es: 'Solo se puede promocionar una publicación visible para todos. Las historias, no.',
    fr: 'Seule une publication visible par tous peut être promue, pas une story.',
    ar: 'لا يُروَّج إلا منشور يراه الجميع، ولا تُروَّج القصص.',
  },
} satisfies Phrases;
