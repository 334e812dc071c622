import type { Translated } from '@cooking/core/language';

/** What iOS shows when it asks for a permission. Android words its own questions. */
export const permissionReasons: Record<string, Translated> = {
  NSCameraUsageDescription: {
    en: 'The camera films your posts and your lives.',
    es: 'La cámara graba tus publicaciones y tus directos.',
    fr: 'La caméra filme vos publications et vos directs.',
    ar: 'تصوّر الكاميرا منشوراتك وبثّك المباشر.',
  },
  NSMicrophoneUsageDescription: {
    en: 'The microphone records the sound of your posts and your lives.',
    es: 'El micrófono graba el sonido de tus publicaciones y tus directos.',
    fr: 'Le micro enregistre le son de vos publications et de vos directs.',
    ar: 'يسجّل الميكروفون صوت منشوراتك وبثّك المباشر.',
  },
  NSPhotoLibraryUsageDescription: {
    en: 'The photos and videos that you choose go into your posts, recipes and messages.',
    es: 'Las fotos y los vídeos que elijas se usan en tus publicaciones, recetas y mensajes.',
    fr: 'Les photos et vidéos que vous choisissez servent à vos publications, recettes et messages.',
    ar: 'تُستخدم الصور والفيديوهات التي تختارها في منشوراتك ووصفاتك ورسائلك.',
  },
  NSLocationWhenInUseUsageDescription: {
    en: 'Your rough position, to about 5 km, finds cooks near you.',
    es: 'Tu ubicación aproximada, de unos 5 km, sirve para encontrar cocineros cerca de ti.',
    fr: 'Votre position, à 5 km près, sert à trouver des cuisiniers près de chez vous.',
    ar: 'يُستخدم موقعك التقريبي، في حدود 5 كم، للعثور على طهاة بالقرب منك.',
  },
  NSLocalNetworkUsageDescription: {
    en: 'A live’s picture and sound may travel over your local network.',
    es: 'La imagen y el sonido de un directo pueden pasar por tu red local.',
    fr: 'L’image et le son d’un direct peuvent passer par votre réseau local.',
    ar: 'قد تنتقل صورة البث المباشر وصوته عبر شبكتك المحلية.',
  },
};
