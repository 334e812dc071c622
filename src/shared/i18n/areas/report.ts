import type { Phrases } from '../phrases';

export const report = {
  report: { en: 'Report', es: 'Denunciar', fr: 'Signaler', ar: 'إبلاغ' },
  what: { en: 'Your report', es: 'Tu denuncia', fr: 'Votre signalement', ar: 'بلاغك' },
  post: {
    en: 'Report this post',
    es: 'Denunciar esta publicación',
    fr: 'Signaler cette publication',
    ar: 'الإبلاغ عن هذا المنشور',
  },
  comment: {
    en: 'Report this comment',
    es: 'Denunciar este comentario',
    fr: 'Signaler ce commentaire',
    ar: 'الإبلاغ عن هذا التعليق',
  },
  user: {
    en: 'Report this profile',
    es: 'Denunciar este perfil',
    fr: 'Signaler ce profil',
    ar: 'الإبلاغ عن هذا الحساب',
  },
  live: {
    en: 'Report this live',
    es: 'Denunciar este directo',
    fr: 'Signaler ce direct',
    ar: 'الإبلاغ عن هذا البث',
  },
  why: {
    en: 'What is wrong?',
    es: '¿Cuál es el problema?',
    fr: 'Quel est le problème ?',
    ar: 'ما المشكلة؟',
  },
  'reason-spam': {
    en: 'Spam or scam',
    es: 'Spam o estafa',
    fr: 'Spam ou arnaque',
    ar: 'إزعاج أو احتيال',
  },
  'reason-harassment': { en: 'Harassment', es: 'Acoso', fr: 'Harcèlement', ar: 'مضايقة' },
  'reason-hate': { en: 'Hate', es: 'Odio', fr: 'Haine', ar: 'كراهية' },
  'reason-sexual': {
    en: 'Sexual content',
    es: 'Contenido sexual',
    fr: 'Contenu sexuel',
    ar: 'محتوى جنسي',
  },
  'reason-violence': { en: 'Violence', es: 'Violencia', fr: 'Violence', ar: 'عنف' },
  'reason-unsafe': {
    en: 'Dangerous advice',
    es: 'Consejo peligroso',
    fr: 'Conseil dangereux',
    ar: 'نصيحة خطرة',
  },
  'reason-stolen': {
    en: 'Stolen work',
    es: 'Contenido robado',
    fr: 'Contenu volé',
    ar: 'محتوى مسروق',
  },
  'reason-other': { en: 'Something else', es: 'Otra cosa', fr: 'Autre chose', ar: 'شيء آخر' },
  details: {
    en: 'Details (optional)',
    es: 'Detalles (opcional)',
    fr: 'Précisions (facultatif)',
    ar: 'تفاصيل (اختياري)',
  },
  anonymous: {
    en: 'They won’t learn who reported them.',
    es: 'No sabrá quién hizo la denuncia.',
    fr: 'La personne ne saura pas qui l’a signalée.',
    ar: 'لن يعرف صاحب المحتوى من أبلغ عنه.',
  },
  send: {
    en: 'Send report',
    es: 'Enviar denuncia',
    fr: 'Envoyer le signalement',
    ar: 'إرسال البلاغ',
  },
  thanks: {
    en: 'Thanks for telling us',
    es: 'Gracias por avisarnos',
    fr: 'Merci de nous avoir prévenus',
    ar: 'شكرًا لإبلاغنا',
  },
  thanksHint: {
    en: 'You have reported this. A moderator will look at it.',
    es: 'Ya lo has denunciado. Un moderador lo revisará.',
    fr: 'Vous l’avez signalé. Un modérateur va l’examiner.',
    ar: 'لقد أبلغت عن هذا. سيراجعه أحد المشرفين.',
  },
} satisfies Phrases;
