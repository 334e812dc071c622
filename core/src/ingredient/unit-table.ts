/**
 * Spellings in English, Spanish, French and Arabic, the usual one first.
 * "cup+s" and "leaf/leaves" give a singular and its plural.
 */
export type SpellingRow = readonly [en: string, es: string, fr: string, ar: string];

// parse-ingredient adds its English abbreviations to these, and gives their sizes.
// prettier-ignore
export const MEASURES = {
  mg: ['mg,milligram+s', 'mg,miligramo+s', 'mg,milligramme+s', 'ملغ,مجم'],
  g: ['g,gr,grs,gm,gms,gram+s,gramm+s', 'g,gramo+s', 'g,gramme+s', 'غ,غم,جم,غرام+ات,جرام+ات'],
  kg: ['kg,kgs,kilo+s,kilogram+s', 'kg,kilo+s,kilogramo+s', 'kg,kilogramme+s', 'كغ,كغم,كجم,كلغ,كيلو,كيلوغرام+ات,كيلوجرام+ات,كيلو غرام,كيلو جرام'],
  oz: ['oz,ozs,ounce+s', 'oz,onza+s', 'oz,once+s', 'أونصة/أونصات,أوقية'],
  lb: ['lb,lb+s,pound+s', 'lb,libra+s', 'lb,livre+s', 'رطل/أرطال,باوند'],
  ml: ['ml,mls,cc,millilitre+s,milliliter+s', 'ml,cc,mililitro+s', 'ml,millilitre+s', 'مل,ملل,ملليلتر,مليلتر,ملي'],
  cl: ['cl,centilitre+s,centiliter+s', 'cl,centilitro+s', 'cl,centilitre+s', 'سنتيلتر'],
  dl: ['dl,decilitre+s,deciliter+s', 'dl,decilitro+s', 'dl,décilitre+s', 'ديسيلتر'],
  l: ['l,lt,ltr,litre+s,liter+s', 'l,litro+s', 'l,litre+s', 'لتر+ات,ليتر+ات'],
  tsp: [
    'tsp,tsp+s,ts,tspn,teasp,teaspoon+s,tea spoon+s,teaspoonful+s,tea spoonful+s',
    'cucharadita+s,cdta+s,cdita+s,cucharilla+s,cucharada pequeña/cucharadas pequeñas,cucharada de postre/cucharadas de postre,cucharada de café/cucharadas de café,cucharadita de café/cucharaditas de café',
    'c. à café,c. à c.,càc,c.c.,c. à thé,cuil. à café,cuil. à c.,cuill. à c.,cuill. à café,cuillère à café/cuillères à café,cuillerée à café/cuillerées à café,cuiller à café/cuillers à café,cuillère à thé/cuillères à thé,petite cuillère/petites cuillères',
    'ملعقة صغيرة/ملاعق صغيرة,معلقة صغيرة/معالق صغيرة,ملعقة شاي/ملاعق شاي,م.ص',
  ],
  tbsp: [
    'tbsp,tbsp+s,tbs,tb,tbl,tbls,tblsp,tblspn,tbspn,tbps,tablesp,tablespoon+s,table spoon+s,tablespoonful+s,table spoonful+s,soup spoon+s',
    'cucharada+s,cda+s,cda sopera/cdas soperas,cucharada sopera/cucharadas soperas',
    'c. à soupe,c. à s.,càs,cs,c.s.,c. à table,cuil. à soupe,cuil. à s.,cuill. à s.,cuill. à soupe,cuillère à soupe/cuillères à soupe,cuillerée à soupe/cuillerées à soupe,cuiller à soupe/cuillers à soupe',
    'ملعقة كبيرة/ملاعق كبيرة,معلقة كبيرة/معالق كبيرة,ملعقة طعام/ملاعق طعام,ملعقة أكل/ملاعق أكل,م.ك',
  ],
  cup: ['cup+s,c,cupful+s', 'taza+s,tza+s', 'tasse+s', 'كوب/أكواب,كوباية/كوبايات'],
  'fl oz': ['fl oz,fluid ounce+s', 'fl oz,onza líquida/onzas líquidas', 'fl oz', 'أونصة سائلة/أونصات سائلة'],
  pint: ['pint+s', 'pinta+s', 'pinte+s', 'باينت'],
  quart: ['quart+s', 'qt', 'qt', 'كوارت'],
  gallon: ['gallon+s', 'galón/galones', 'gallon+s', 'غالون+ات,جالون+ات'],
} as const satisfies Record<string, SpellingRow>;

/** A weight or volume beside one of these is the size of the pack. */
// prettier-ignore
export const PACKS = {
  can: ['can+s,tin+s', 'lata+s', 'boîte+s,conserve+s,canette+s', 'علبة/علب'],
  jar: ['jar+s', 'frasco+s,tarro+s,bote+s', 'bocal/bocaux', 'برطمان+ات,مرطبان+ات'],
  bottle: ['bottle+s', 'botella+s', 'bouteille+s', 'زجاجة/زجاجات,قارورة/قوارير'],
  package: ['package+s,pack+s,packet+s,pkg+s,pkt+s,pck+s', 'paquete+s', 'paquet+s', 'عبوة/عبوات,باكيت'],
  sachet: ['sachet+s', 'sobre+s,sobrecito+s', 'sachet+s', 'ظرف/أظرف'],
  envelope: ['envelope+s', 'sobre+s', 'enveloppe+s', 'مغلف+ات'],
  bag: ['bag+s,pouch+es', 'bolsa+s', 'sac+s', 'كيس/أكياس'],
  box: ['box+es', 'caja+s', 'boîte+s', 'صندوق/صناديق'],
  carton: ['carton+s', 'brik+s,brick+s', 'brique+s', 'كرتونة/كراتين'],
  tub: ['tub+s,pot+s', 'tarrina+s', 'pot+s', 'علبة/علب'],
  container: ['container+s', 'envase+s', 'contenant+s', 'عبوة/عبوات'],
  punnet: ['punnet+s', 'bandeja+s', 'barquette+s', 'سلة/سلال'],
  block: ['block+s', 'bloque+s', 'bloc+s', 'قالب/قوالب'],
  bar: ['bar+s', 'tableta+s', 'tablette+s', 'لوح/ألواح'],
} as const satisfies Record<string, SpellingRow>;

// prettier-ignore
export const COUNTS = {
  clove: ['clove+s', 'diente+s', 'gousse+s', 'فص/فصوص,سن/أسنان'],
  slice: ['slice+s', 'rebanada+s,rodaja+s,loncha+s,lonja+s', 'tranche+s,rondelle+s', 'شريحة/شرائح'],
  rasher: ['rasher+s', 'loncha+s', 'tranche+s', 'شريحة/شرائح'],
  piece: ['piece+s,pc+s,nos,chunk+s', 'trozo+s,pieza+s,pza+s,unidad+es,ud+s,pedazo+s', 'morceau+x,pièce+s,unité+s', 'قطعة/قطع,حبة/حبات'],
  bunch: ['bunch+es,bundle+s', 'manojo+s,ramillete+s,atado+s', 'botte+s,bouquet+s', 'حزمة/حزم,ربطة/ربطات,باقة/باقات'],
  sprig: ['sprig+s,branch+es', 'ramita+s,rama+s', 'brin+s,branche+s', 'غصن/أغصان,عرق/عروق'],
  stalk: ['stalk+s', 'tallo+s,penca+s', 'tige+s', 'ساق/سيقان'],
  stem: ['stem+s', 'tallo+s', 'tige+s', 'ساق/سيقان'],
  rib: ['rib+s', 'tallo+s', 'branche+s', 'ساق/سيقان'],
  spear: ['spear+s', 'tallo+s', 'tige+s', 'ساق/سيقان'],
  stick: ['stick+s', 'barra+s,barrita+s', 'bâton+s,bâtonnet+s', 'عود/أعواد,إصبع/أصابع'],
  head: ['head+s', 'cabeza+s', 'tête+s', 'رأس/رؤوس'],
  bulb: ['bulb+s', 'bulbo+s', 'bulbe+s', 'رأس/رؤوس'],
  ear: ['ear+s', 'mazorca+s', 'épi+s', 'كوز/أكواز'],
  leaf: ['leaf/leaves', 'hoja+s', 'feuille+s', 'ورقة/أوراق,ورقة/ورقات'],
  sheet: ['sheet+s', 'lámina+s,placa+s', 'plaque+s,rouleau+x', 'رقاقة/رقاقات'],
  loaf: ['loaf/loaves', 'hogaza+s', 'miche+s', 'رغيف/أرغفة'],
  strip: ['strip+s', 'tira+s', 'lanière+s', 'شريط/شرائط'],
  wedge: ['wedge+s', 'gajo+s', 'quartier+s', 'قطعة/قطع'],
  cube: ['cube+s', 'cubito+s,pastilla+s,cubo+s', 'cube+s', 'مكعب+ات'],
  ball: ['ball+s', 'bola+s', 'boule+s', 'كرة/كرات'],
  slab: ['slab+s', 'trozo+s', 'morceau+x', 'قطعة/قطع'],
  rack: ['rack+s', 'costillar+es', 'carré+s', 'قطعة/قطع'],
  dozen: ['dozen', 'docena+s', 'douzaine+s', 'دزينة/دزينات,دستة'],
  handful: ['handful+s,handfull+s', 'puñado+s,puñadito+s', 'poignée+s', 'حفنة/حفنات,قبضة/قبضات'],
  spoon: ['spoon+s,spoonful+s,dessertspoon+s,dsp', 'cuchara+s', 'cuillère+s,cuillerée+s', 'ملعقة/ملاعق,معلقة/معالق'],
  glass: ['glass+es', 'vaso+s,vasito+s,copa+s', 'verre+s', 'كأس/كؤوس,فنجان/فناجين'],
  mug: ['mug+s', 'tazón/tazones', 'mug+s,bol+s', 'قدح/أقداح'],
  scoop: ['scoop+s,ladle+s', 'cucharón/cucharones,cazo+s', 'louche+s', 'مغرفة/مغارف'],
} as const satisfies Record<string, SpellingRow>;

/** Amounts judged by eye. With no number before them they mean "a little". */
// prettier-ignore
export const TOUCHES = {
  pinch: ['pinch+es', 'pizca+s,pellizco+s', 'pincée+s,pointe+s', 'رشة/رشات,قرصة/قرصات'],
  dash: ['dash+es', 'toque+s,golpe+s', 'trait+s', 'رشة/رشات'],
  drop: ['drop+s', 'gota+s', 'goutte+s', 'قطرة/قطرات,نقطة/نقاط'],
  splash: ['splash+es', 'chorrito+s,chorro+s', 'giclée+s', 'رشة/رشات'],
  glug: ['glug+s', 'chorro+s', 'rasade+s', 'رشة/رشات'],
  knob: ['knob+s', 'trocito+s', 'morceau+x', 'قطعة/قطع'],
  dollop: ['dollop+s', 'cuchara+s', 'cuillerée+s', 'ملعقة/ملاعق'],
  grind: ['grind+s', 'vuelta+s', 'tour+s', 'رشة/رشات'],
} as const satisfies Record<string, SpellingRow>;

// prettier-ignore
export const TIMES = {
  second: ['second+s,sec+s', 'segundo+s,seg', 'seconde+s', 'ثانية/ثوان,ثواني'],
  minute: ['minute+s,min+s,m', 'minuto+s', 'minute+s,mn', 'دقيقة/دقائق,دقايق,د'],
  hour: ['hour+s,hr+s,h', 'hora+s', 'heure+s', 'ساعة/ساعات,س'],
  day: ['day+s', 'día+s', 'jour+s', 'يوم/أيام'],
  week: ['week+s', 'semana+s', 'semaine+s', 'أسبوع/أسابيع'],
} as const satisfies Record<string, SpellingRow>;

/** These describe a food and say nothing about how much of it there is. */
// prettier-ignore
export const PROPERTIES = {
  length: ['cm,mm,in,inch+es,",centimetre+s,centimeter+s,millimetre+s,millimeter+s,foot/feet,ft', 'centímetro+s,milímetro+s,pulgada+s', 'pouce+s,po', 'سم,مم,ملم,إنش'],
  grade: ['%,percent,per cent,°,º,ºc,ºf,f,degree+s,deg,proof,year+s,month+s,kcal,calories', 'por ciento,grado+s,año+s,meses', 'pour cent,degré+s,ans,mois', 'درجة/درجات,بالمئة'],
} as const satisfies Record<string, SpellingRow>;

/** Arabic nouns that mean one of a food, and so count it the way a unit does. */
export const ARABIC_SINGLES =
  'بيضة/بيضات,بصلة/بصلات,ليمونة/ليمونات,جزرة/جزرات,تفاحة/تفاحات,موزة/موزات,برتقالة/برتقالات,خيارة/خيارات,دجاجة/دجاجات,سمكة/سمكات,تمرة/تمرات,باذنجانة/باذنجانات,رمانة/رمانات';
