import type { Translated } from '@cooking/core/language';

export const phrases = {
  asDemoCook: {
    en: 'Enter as a demo cook',
    es: 'Entrar como cocinero de prueba',
    fr: 'Entrer comme cuisinier de démo',
    ar: 'الدخول كطاهٍ تجريبي',
  },
  localNote: {
    en: 'Running locally: no e-mail is sent, and Google and Apple use test accounts.',
    es: 'En modo local: no se envían correos, y Google y Apple usan cuentas de prueba.',
    fr: 'En local : aucun e-mail n’est envoyé, et Google et Apple utilisent des comptes de test.',
    ar: 'تشغيل محلي: لا يُرسل أي بريد، ويستخدم Google وApple حسابات تجريبية.',
  },
  openLocalLink: {
    en: 'Open the e-mailed link',
    es: 'Abrir el enlace enviado',
    fr: 'Ouvrir le lien envoyé',
    ar: 'فتح الرابط المُرسل',
  },
  testPurchases: {
    en: 'Test purchases: no real money is charged.',
    es: 'Compras de prueba: no se cobra dinero real.',
    fr: 'Achats de test : rien n’est réellement débité.',
    ar: 'مشتريات تجريبية: لا تُخصم أموال حقيقية.',
  },
  testPurchase: {
    en: 'Test purchase',
    es: 'Compra de prueba',
    fr: 'Achat de test',
    ar: 'شراء تجريبي',
  },
  testPurchaseHint: {
    en: 'This stands in for the store’s payment sheet. Choose how it ends.',
    es: 'Esto sustituye a la pantalla de pago de la tienda. Elige cómo termina.',
    fr: 'Ceci remplace l’écran de paiement de la boutique. Choisissez le résultat.',
    ar: 'هذه بديل عن شاشة الدفع في المتجر. اختر النتيجة.',
  },
  pay: { en: 'Pay', es: 'Pagar', fr: 'Payer', ar: 'ادفع' },
  failPayment: {
    en: 'Make it fail',
    es: 'Hacer que falle',
    fr: 'Simuler un échec',
    ar: 'محاكاة الفشل',
  },
  testIdentity: {
    en: 'Test check: use made-up details. The name “Nobody” is rejected, and payouts to an account ending in 0000 fail.',
    es: 'Verificación de prueba: usa datos inventados. El nombre «Nobody» se rechaza y los pagos a una cuenta terminada en 0000 fallan.',
    fr: 'Vérification de test : inventez vos données. Le nom « Nobody » est refusé et les versements vers un compte finissant par 0000 échouent.',
    ar: 'تحقق تجريبي: استخدم بيانات وهمية. يُرفض الاسم «Nobody»، وتفشل الدفعات إلى حساب ينتهي بـ 0000.',
  },
  testPayout: {
    en: 'Test payout: no real money is sent.',
    es: 'Pago de prueba: no se envía dinero real.',
    fr: 'Versement de test : rien n’est réellement envoyé.',
    ar: 'دفعة تجريبية: لا تُرسل أموال حقيقية.',
  },
} satisfies Record<string, Translated>;
