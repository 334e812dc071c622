import type { CuisineId } from './cuisine';

// Model-labelled. Places, regions that count as the cuisine, and adjectives whose gender or plural
// does not follow from the name in the cuisine table.
export const CUISINE_ALIASES: Record<CuisineId, string> = {
  european: 'Europe, Europa, أوروبا',
  mediterranean: 'Méditerranée, البحر المتوسط, البحر الأبيض المتوسط',
  italian: 'Italy, Italia, Italie, إيطاليا, طلياني',
  french: 'France, Francia, francés, franceses, فرنسا',
  spanish: 'Spain, España, Espagne, español, españoles, إسبانيا',
  portuguese: 'Portugal, portugués, portugueses, البرتغال',
  greek: 'Greece, Grecia, Grèce, grec, grecs, اليونان',
  british:
    'Britain, Great Britain, UK, United Kingdom, England, English, Scottish, Scotland, Welsh, Wales, Reino Unido, Inglaterra, inglés, inglesa, Royaume-Uni, Angleterre, anglais, anglaise, بريطانيا, إنجليزي, إنجليزية',
  irish: 'Ireland, Irlanda, Irlande, irlandés, irlandeses, أيرلندا',
  german: 'Germany, Alemania, Allemagne, alemán, alemanes, ألمانيا',
  austrian: 'Austria, Autriche, النمسا',
  swiss: 'Switzerland, سويسرا',
  dutch:
    'Netherlands, Holland, Países Bajos, Holanda, holandés, holandesa, neerlandés, Pays-Bas, هولندا',
  belgian: 'Belgium, Bélgica, Belgique, بلجيكا',
  nordic:
    'Scandinavian, Scandinavia, escandinava, escandinavo, scandinave, Swedish, Sweden, Danish, Denmark, Norwegian, Norway, Finnish, Finland, Icelandic, sueca, sueco, danesa, danés, noruega, noruego, finlandesa, suédois, suédoise, danois, danoise, norvégien, norvégienne, finlandaise, سويدي, دنماركي, نرويجي',
  'eastern-european':
    'Eastern Europe, East European, Europa Oriental, Czech, Slovak, Lithuanian, Latvian, Belarusian, أوروبا الشرقية',
  russian: 'Russia, Rusia, Russie, روسيا',
  ukrainian: 'Ukraine, Ucrania, أوكرانيا',
  polish: 'Poland, Polonia, Pologne, بولندا',
  hungarian: 'Hungary, Hungría, Hongrie, المجر, هنغاري',
  balkan: 'Balkans, Balcanes, Romanian, Bulgarian, Serbian, Croatian, Bosnian, Albanian, البلقان',
  'middle-eastern':
    'Middle East, Arab, Arabic, Israeli, Iraqi, Medio Oriente, árabe, árabes, moyen-oriental, moyen-orientale, الشرق الأوسط, شرق أوسطية, عربي, عربية, عراقي, عراقية',
  levantine: 'Levant, Jordanian, بلاد الشام, أردني, أردنية',
  lebanese: 'Lebanon, Líbano, Liban, libanés, libaneses, لبنان',
  syrian: 'Syria, Syrie, سوريا',
  palestinian: 'Palestine, فلسطين',
  gulf: 'Khaleeji, Saudi, Saudi Arabia, Emirati, Kuwaiti, الخليج, سعودي, سعودية, إماراتي, إماراتية, كويتي, كويتية',
  turkish: 'Turkey, Türkiye, Turquía, Turquie, turc, turcs, تركيا',
  persian: 'Iran, Iranian, Persia, iraní, iranien, iranienne, إيران, إيراني, إيرانية',
  african: 'Africa, Afrique, South African, أفريقيا',
  'north-african':
    'North Africa, Maghreb, Magreb, magrebí, maghrébin, maghrébine, Afrique du Nord, شمال أفريقيا, مغاربي, مغاربية',
  moroccan: 'Morocco, Marruecos, Maroc, المغرب',
  tunisian: 'Tunisia, Túnez, Tunisie, تونس',
  egyptian: 'Egypt, Egipto, Égypte, مصر',
  'west-african': 'West Africa, Nigerian, Ghanaian, Senegalese, Afrique de l’Ouest, غرب أفريقيا',
  ethiopian: 'Ethiopia, Etiopía, Éthiopie, إثيوبيا',
  asian: 'Asia, Asie, East Asian, South Asian, Southeast Asian, آسيا',
  chinese: 'Chine, الصين',
  japanese: 'Japan, Japón, japonés, japoneses, اليابان',
  korean: 'Korea, South Korea, Corea, Corée, كوريا',
  thai: 'Thailand, Tailandia, Thaïlande, tailandés, tailandeses, thaïe, thaïs, thaïes, تايلاند, تايلندي, تايلندية',
  vietnamese: 'Vietnam, Viet Nam, فيتنام',
  indonesian: 'Indonésie, إندونيسيا',
  filipino: 'الفلبين',
  indian: 'Inde, hindú, North Indian, South Indian, الهند',
  pakistani: 'Pakistan, paquistaní, باكستان',
  american:
    'USA, United States, America, North American, Estados Unidos, americana, americano, americanas, americanos, États-Unis, أمريكا',
  cajun: 'Louisiana',
  canadian: 'Canada, كندا',
  'latin-american':
    'Latin America, South American, Colombian, Venezuelan, Chilean, América Latina, Latinoamérica, latina, latino, Amérique latine, أمريكا اللاتينية',
  mexican: 'Mexico, Mexique, Tex-Mex, المكسيك',
  brazilian: 'Brazil, Brasil, Brésil, البرازيل',
  peruvian: 'Peru, Pérou, بيرو',
  argentine: 'Argentinian, Argentinean, الأرجنتين',
  caribbean: 'Caribe, Caraïbes, Antilles, Jamaican, Cuban, Dominican, Puerto Rican',
  australian: 'Australia, Australie, أستراليا',
};
