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
} satisfies Phrases;
