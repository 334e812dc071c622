import type { Phrases } from '../phrases';

export const nearby = {
  title: {
    en: 'Trending nearby',
    es: 'Tendencias cerca de ti',
    fr: 'Tendances près de vous',
    ar: 'الرائج بالقرب منك',
  },
  empty: {
    en: 'No cooks near you are listed yet.',
    es: 'Aún no aparece nadie cerca de ti.',
    fr: 'Personne n’apparaît encore près de vous.',
    ar: 'لا يظهر طهاة بالقرب منك بعد.',
  },
  prompt: {
    en: 'Find cooks near you',
    es: 'Encuentra cocineros cerca de ti',
    fr: 'Trouvez des cuisiniers près de vous',
    ar: 'اعثر على طهاة بالقرب منك',
  },
  promptHint: {
    en: 'Only a rough area, about 5 km across, leaves your device.',
    es: 'De tu dispositivo solo sale una zona aproximada, de unos 5 km.',
    fr: 'Seule une zone approximative, d’environ 5 km, quitte votre appareil.',
    ar: 'لا يغادر جهازك سوى منطقة تقريبية عرضها نحو 5 كم.',
  },
  enable: {
    en: 'Enable location',
    es: 'Activar la ubicación',
    fr: 'Activer la localisation',
    ar: 'تفعيل الموقع',
  },
  listMe: {
    en: 'Show me in Trending nearby',
    es: 'Aparecer en Tendencias cerca de ti',
    fr: 'Apparaître dans les tendances locales',
    ar: 'أظهرني في الرائج بالقرب',
  },
  listMeHint: {
    en: 'People in your area can find you. No place or distance is shown.',
    es: 'La gente de tu zona podrá encontrarte. No se muestra lugar ni distancia.',
    fr: 'Les gens de votre secteur peuvent vous trouver. Ni lieu ni distance ne sont affichés.',
    ar: 'يمكن لمن في منطقتك العثور عليك. لا يظهر مكان ولا مسافة.',
  },
  'error-location-denied': {
    en: 'Location is blocked. Allow it in your device’s or browser’s settings, then try again.',
    es: 'La ubicación está bloqueada. Permítela en los ajustes del dispositivo o del navegador y reinténtalo.',
    fr: 'La localisation est bloquée. Autorisez-la dans les réglages de l’appareil ou du navigateur, puis réessayez.',
    ar: 'الموقع محظور. اسمح به من إعدادات جهازك أو متصفحك ثم أعد المحاولة.',
  },
  'error-no-position': {
    en: 'Your device could not find where it is. Check that location is on.',
    es: 'Tu dispositivo no pudo ubicarse. Comprueba que la ubicación esté activada.',
    fr: 'Votre appareil n’a pas pu se situer. Vérifiez que la localisation est activée.',
    ar: 'تعذّر على جهازك تحديد مكانه. تأكد من تشغيل الموقع.',
  },
} satisfies Phrases;
