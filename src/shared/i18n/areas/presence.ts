import type { Phrases } from '../phrases';

export const presence = {
  online: { en: 'Online', es: 'En línea', fr: 'En ligne', ar: 'متصل' },
  away: { en: 'Away', es: 'Ausente', fr: 'Absent', ar: 'بعيد' },
  lastSeen: {
    en: 'Last seen: {{age}}',
    es: 'Última vez: {{age}}',
    fr: 'Dernière visite : {{age}}',
    ar: 'آخر ظهور: {{age}}',
  },
  show: {
    en: 'Show when I’m online',
    es: 'Mostrar cuándo estoy en línea',
    fr: 'Montrer quand je suis en ligne',
    ar: 'إظهار حالة اتصالي',
  },
  showHint: {
    en: 'Only friends see it, and when you were last here.',
    es: 'Solo tus amigos lo ven, y cuándo estuviste por última vez.',
    fr: 'Seuls vos amis le voient, ainsi que votre dernière visite.',
    ar: 'يراها أصدقاؤك فقط، مع وقت آخر ظهور لك.',
  },
  noFriends: {
    en: 'No friends yet',
    es: 'Aún no tienes amigos',
    fr: 'Pas encore d’amis',
    ar: 'لا أصدقاء بعد',
  },
  noFriendsHint: {
    en: 'When you and a cook follow each other, you’re friends and can send messages.',
    es: 'Cuando tú y otra persona os seguís, sois amigos y podéis escribiros.',
    fr: 'Quand vous vous suivez mutuellement, vous êtes amis et pouvez vous écrire.',
    ar: 'حين تتابع طاهيًا ويتابعك تصبحان صديقين ويمكنكما التراسل.',
  },
  findCooks: {
    en: 'Find cooks',
    es: 'Buscar cocineros',
    fr: 'Trouver des cuisiniers',
    ar: 'ابحث عن طهاة',
  },
} satisfies Phrases;
