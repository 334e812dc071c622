import type { Phrases } from '../phrases';

export const sync = {
  conflicts: {
    en: 'Changed on two devices',
    es: 'Cambiada en dos dispositivos',
    fr: 'Modifiée sur deux appareils',
    ar: 'عُدّلت على جهازين',
  },
  conflictsHint: {
    en: 'Choose what to keep. Only you see this.',
    es: 'Elige qué conservar. Solo tú ves esto.',
    fr: 'Choisissez quoi garder. Personne d’autre ne voit ceci.',
    ar: 'اختر ما تُبقيه. لا يرى هذا غيرك.',
  },
  versionNow: {
    en: 'As it is now',
    es: 'Como está ahora',
    fr: 'Version actuelle',
    ar: 'النسخة الحالية',
  },
  versionOther: {
    en: 'The other version',
    es: 'La otra versión',
    fr: 'L’autre version',
    ar: 'النسخة الأخرى',
  },
  keep: { en: 'Keep', es: 'Conservar', fr: 'Garder', ar: 'إبقاء' },
  kept: { en: 'Version kept', es: 'Versión conservada', fr: 'Version gardée', ar: 'أُبقيت النسخة' },
  lineRemoved: {
    en: 'Without this line',
    es: 'Sin esta línea',
    fr: 'Sans cette ligne',
    ar: 'من دون هذا السطر',
  },
  leftBlank: { en: 'Left blank', es: 'En blanco', fr: 'Laissé vide', ar: 'تُرك فارغًا' },
  source: { en: 'Source', es: 'Fuente', fr: 'Source', ar: 'المصدر' },
  timer: {
    en: 'Timer: {{time}}',
    es: 'Temporizador: {{time}}',
    fr: 'Minuteur : {{time}}',
    ar: 'المؤقت: {{time}}',
  },
  dietsRuledOut: {
    en: 'Taken off, because an ingredient now rules it out: {{diets}}',
    es: 'Se ha quitado, porque ahora un ingrediente lo descarta: {{diets}}',
    fr: 'Retiré, car un ingrédient l’exclut désormais : {{diets}}',
    ar: 'أُزيل لأن أحد المكوّنات صار يتعارض معه: {{diets}}',
  },
  tooOld: {
    en: 'Time to update',
    es: 'Toca actualizar',
    fr: 'Une mise à jour s’impose',
    ar: 'حان وقت التحديث',
  },
  tooOldHint: {
    en: 'This version of the app is too old to go on.',
    es: 'Esta versión de la aplicación es demasiado antigua para continuar.',
    fr: 'Cette version de l’application est trop ancienne pour continuer.',
    ar: 'هذه النسخة من التطبيق أقدم من أن تواصل العمل.',
  },
  allKept: {
    en: 'Your recipes and drafts will still be here.',
    es: 'Tus recetas y borradores seguirán aquí.',
    fr: 'Vos recettes et vos brouillons seront toujours là.',
    ar: 'ستبقى وصفاتك ومسوداتك كما هي.',
  },
  unsentKept: {
    en: {
      one: '{{count}} unsent change is kept, and will be sent after the update.',
      other: '{{count}} unsent changes are kept, and will be sent after the update.',
    },
    es: {
      one: 'Se conserva {{count}} cambio sin enviar, que se enviará tras actualizar.',
      other: 'Se conservan {{count}} cambios sin enviar, que se enviarán tras actualizar.',
    },
    fr: {
      one: '{{count}} modification non envoyée est conservée et partira après la mise à jour.',
      other:
        '{{count}} modifications non envoyées sont conservées et partiront après la mise à jour.',
    },
    ar: {
      one: 'حُفظ تغيير واحد لم يُرسل، وسيُرسل بعد التحديث.',
      two: 'حُفظ تغييران لم يُرسلا، وسيُرسلان بعد التحديث.',
      few: 'حُفظت {{count}} تغييرات لم تُرسل، وستُرسل بعد التحديث.',
      many: 'حُفظ {{count}} تغييرًا لم يُرسل، وستُرسل بعد التحديث.',
      other: 'حُفظ {{count}} تغيير لم يُرسل، وستُرسل بعد التحديث.',
    },
  },
  update: {
    en: 'Update the app',
    es: 'Actualizar la aplicación',
    fr: 'Mettre à jour l’application',
    ar: 'تحديث التطبيق',
  },
  updateToSee: {
    en: 'Update the app to see this message.',
    es: 'Actualiza la aplicación para ver este mensaje.',
    fr: 'Mettez à jour l’application pour voir ce message.',
    ar: 'حدّث التطبيق لترى هذه الرسالة.',
  },
} satisfies Phrases;
