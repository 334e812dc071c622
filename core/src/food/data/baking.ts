export const BAKING = `
flour, all-purpose flour, plain flour, white flour, wheat flour, AP flour | harina, harina de trigo | farine, farine de blé, farine de froment | دقيق, طحين, دقيق قمح, طحين قمح | of:wheat staple
bread flour, strong flour, strong white flour, high-gluten flour | harina de fuerza, harina panadera | farine de gruau, farine à pain | دقيق خبز, طحين خبز | is:flour
cake flour, pastry flour | harina de repostería, harina floja | farine à pâtisserie | دقيق كيك, دقيق حلويات, طحين كيك, طحين حلويات | is:flour
self-raising flour, self-rising flour | harina leudante, harina con levadura | farine à gâteaux, farine avec levure | دقيق ذاتي التخمير | is:flour
wholemeal flour, whole wheat flour, wholewheat flour, wholegrain flour, graham flour, chapati flour, atta | harina integral, harina de trigo integral | farine complète, farine intégrale, farine bise | دقيق أسمر, دقيق بر, دقيق قمح كامل, طحين أسمر, طحين بر, طحين قمح كامل | is:flour
pasta flour, pizza flour | harina para pizza | farine à pizza | دقيق بيتزا | is:flour
spelt flour | harina de espelta | farine d'épeautre | دقيق العلس | is:flour of:spelt
rye flour | harina de centeno | farine de seigle | دقيق الجاودار | of:rye
barley flour | harina de cebada | farine d'orge | دقيق شعير, طحين شعير | of:barley
oat flour | harina de avena | farine d'avoine | دقيق شوفان, طحين شوفان | of:oats
rice flour, glutinous rice flour, sweet rice flour, sticky rice flour, mochiko | harina de arroz | farine de riz, crème de riz | دقيق أرز, دقيق رز, طحين أرز, طحين رز | of:rice
chickpea flour, gram flour, garbanzo flour, besan | harina de garbanzo | farine de pois chiche | دقيق حمص, طحين حمص | of:chickpea
buckwheat flour | harina de trigo sarraceno | farine de sarrasin, farine de blé noir | دقيق الحنطة السوداء | of:buckwheat
coconut flour | harina de coco | farine de coco | دقيق جوز الهند, طحين جوز الهند | of:coconut
chestnut flour | harina de castaña | farine de châtaigne | دقيق الكستناء | of:chestnut
soy flour, soya flour | harina de soja | farine de soja | دقيق الصويا | of:soybean
millet flour | harina de mijo | farine de millet | دقيق الدخن | of:millet
starch | almidón, fécula | fécule, amidon | نشا, نشاء | any:wheat
cornstarch, cornflour, corn starch, corn flour | maicena, maizena, almidón de maíz, fécula de maíz | fécule de maïs, amidon de maïs, Maïzena | نشا ذرة, نشاء ذرة | is:starch of:corn
potato starch, potato flour | fécula de patata, fécula de papa, almidón de patata, almidón de papa | fécule de pomme de terre | نشا البطاطس, نشا البطاطا | is:starch of:potato
tapioca, tapioca starch, tapioca flour, cassava flour, sago | tapioca, almidón de yuca, harina de yuca | tapioca, farine de manioc | تابيوكا, ساغو | is:starch of:cassava
arrowroot, arrowroot flour | arrurruz | arrow-root | أروروت | is:starch
sugar, granulated sugar, white sugar, cane sugar | azúcar | sucre, sucre semoule, sucre en poudre | سكر | staple
caster sugar, castor sugar, superfine sugar, caster | azúcar extrafino | sucre extra-fin | سكر ناعم | is:sugar staple
icing sugar, powdered sugar, confectioners sugar, confectioner's sugar | azúcar glas, azúcar glass, azúcar glasé, azúcar impalpable, azúcar en polvo, azúcar flor | sucre glace | سكر بودرة, سكر مطحون | is:sugar
brown sugar, muscovado | azúcar moreno, azúcar morena, azúcar mascabado | cassonade, sucre roux, sucre brun, vergeoise | سكر بني, سكر أسمر | is:sugar
demerara sugar, demerara, turbinado, raw sugar | azúcar demerara | sucre demerara | سكر خام | is:sugar
palm sugar, jaggery, piloncillo | panela, piloncillo | sucre de palme | سكر النخيل | is:sugar
coconut sugar | azúcar de coco | sucre de coco | سكر جوز الهند | is:sugar of:coconut
vanilla sugar | azúcar avainillado, azúcar de vainilla | sucre vanillé, sucre vanilliné | سكر فانيليا | is:sugar of:vanilla
sweetener, stevia, erythritol, xylitol, sucralose, Splenda, monk fruit | edulcorante, estevia, eritritol | édulcorant, stévia | محلي صناعي, ستيفيا
syrup, simple syrup, sugar syrup | almíbar, jarabe, sirope | sirop | قطر, شيرة, شربات, شراب
maple syrup, maple | sirope de arce, jarabe de arce, miel de maple | sirop d'érable | شراب القيقب | is:syrup
golden syrup | sirope dorado | sirop doré | شراب ذهبي | is:syrup
corn syrup | jarabe de maíz | sirop de maïs | شراب الذرة | is:syrup of:corn
glucose, dextrose, invert sugar | glucosa, azúcar invertido | glucose | جلوكوز, غلوكوز, عسل جلوكوز | is:syrup
agave syrup, agave, agave nectar | agave, miel de agave | agave | أغاف | is:syrup
rice syrup, brown rice syrup | sirope de arroz | sirop de riz | شراب الأرز | is:syrup of:rice
date syrup, date molasses | sirope de dátil | sirop de datte | دبس تمر, عسل تمر | is:syrup of:date
molasses, treacle, blackstrap | melaza, miel de caña | mélasse | دبس, عسل أسود | is:syrup
grenadine | granadina | grenadine | غرينادين | is:syrup may:carmine
orgeat | jarabe de almendra | orgeat | شراب اللوز | is:syrup of:almond
malt, malt extract, malt syrup, barley malt | malta | malt | مالت | of:barley
yeast, baker's yeast | levadura, levadura de panadería, levadura de panadero | levure, levure boulangère, levure de boulanger | خميرة
nutritional yeast | levadura nutricional | levure nutritionnelle | خميرة غذائية
brewer's yeast | levadura de cerveza | levure de bière, levure maltée | خميرة بيرة | may:barley
sourdough starter, starter, levain | masa madre | levain | خميرة طبيعية | of:flour
baking powder | levadura química, polvo de hornear, polvo para hornear, impulsor, levadura Royal | levure chimique, poudre à lever, poudre à pâte | بيكنج باودر, بيكنج بودر, بيكنغ باودر, بيكنغ بودر, باكنج باودر, باكنج بودر, بكنج باودر, بكنج بودر, بيكينج باودر, بيكينج بودر, باكينغ باودر, باكينغ بودر, خميرة كيميائية, خميرة الحلويات, خميرة حلوى
baking soda, bicarbonate of soda, bread soda, sodium bicarbonate, bicarb | bicarbonato, bicarbonato de sodio, bicarbonato sódico | bicarbonate, bicarbonate de soude, bicarbonate de sodium | بيكربونات, بيكربونات الصوديوم, بيكربونات الصودا, كربونات الصوديوم, كربونات الصودا, بيكنج صودا, بيكنغ صودا, صودا الخبز, كربونة
cream of tartar | cremor tártaro | crème de tartre | كريمة الترتار
citric acid | ácido cítrico | acide citrique | ملح ليمون, حمض الستريك
sulphite, sulfite, sodium metabisulphite, potassium metabisulphite, Campden tablet | sulfito | sulfite | كبريتيت | has:sulphites
gelatine, gelatin | gelatina, grenetina, cola de pescado | gélatine | جيلاتين | has:gelatine may:pork,beef,fish
agar, agar-agar | agar, agar-agar | agar-agar | أغار, أجار
pectin | pectina | pectine | بكتين
xanthan gum, xanthan, xantham gum | goma xantana, xantana | gomme xanthane, gomme de xanthane | صمغ الزانثان
guar gum | goma guar | gomme de guar | صمغ الغوار
gum arabic | goma arábiga | gomme arabique | صمغ عربي
lecithin | lecitina | lécithine | ليسيثين | may:soybean,egg
rennet | cuajo | présure | منفحة | has:rennet
glycerine, glycerin | glicerina | glycérine | جلسرين
carmine, cochineal | carmín, cochinilla | carmin, cochenille | قرمز | has:insect
food colouring, food coloring, food color, food colour, food dye, colouring, coloring | colorante, colorante alimentario | colorant, colorant alimentaire | ملون طعام, لون طعام, صبغة طعام, ألوان طعام
red food colouring, red food coloring, pink food colouring, pink food coloring, red food dye, red gel food coloring | colorante rojo | colorant rouge | ملون طعام أحمر | is:food-colouring may:carmine
vanilla, vanillin | vainilla | vanille | فانيليا, فانيلا
vanilla extract, vanilla essence, vanilla paste, vanilla bean paste, vanilla flavouring, vanilla flavoring | extracto de vainilla, esencia de vainilla, aroma de vainilla, pasta de vainilla | extrait de vanille, arôme de vanille, essence de vanille, arôme vanille | خلاصة فانيليا, مستخلص فانيليا, فانيليا سائلة | is:vanilla may:alcohol
vanilla pod, vanilla bean | vaina de vainilla | gousse de vanille | عود فانيليا, قرن فانيليا | is:vanilla
almond extract, almond essence | extracto de almendra, esencia de almendra | extrait d'amande, arôme d'amande | خلاصة اللوز | of:almond may:alcohol
rose water, rosewater | agua de rosa | eau de rose | ماء ورد, ماورد
orange blossom water, orange flower water, orange blossom | agua de azahar, azahar | eau de fleur d'oranger, fleur d'oranger | ماء زهر, مازهر
cocoa, cocoa powder, cacao | cacao | cacao | كاكاو
cocoa nib, cacao nib | nib de cacao | grué de cacao | حبيبات الكاكاو | of:cocoa
cocoa butter, cacao butter | manteca de cacao | beurre de cacao | زبدة الكاكاو | of:cocoa
carob | algarroba | caroube | خروب
chocolate, couverture | chocolate | chocolat | شوكولاتة, شوكولا, شيكولاتة, شوكولاته, شكولاتة | of:cocoa may:milk,soybean
dark chocolate, bittersweet chocolate, semisweet chocolate, semi-sweet chocolate, plain chocolate, unsweetened chocolate, bitter chocolate | chocolate negro, chocolate amargo, chocolate fondant | chocolat noir, chocolat pâtissier | شوكولاتة داكنة, شوكولاتة سوداء, شوكولاتة خام | is:chocolate
milk chocolate, milk chocolate chip | chocolate con leche | chocolat au lait | شوكولاتة الحليب | is:chocolate of:milk
white chocolate, white chocolate chip | chocolate blanco | chocolat blanc | شوكولاتة بيضاء | is:chocolate of:milk
chocolate chip, choc chip | pepita de chocolate, chispa de chocolate, gota de chocolate | pépite de chocolat | رقائق شوكولاتة, حبيبات شوكولاتة | is:chocolate
ganache | ganache | ganache | غاناش, جناش | of:chocolate,cream
marzipan, almond paste | mazapán, pasta de almendra | pâte d'amande, massepain | مرزبان, عجينة اللوز | of:almond,sugar may:egg
frangipane | franchipán | frangipane, crème d'amande | فرانجيبان | of:almond,butter,egg may:flour
icing, frosting, glaze | glaseado | glaçage, nappage | كريمة تزيين | of:sugar any:butter,egg,soybean
buttercream | crema de mantequilla | crème au beurre | كريمة الزبدة | is:icing of:butter
fondant, sugar paste | fondant | pâte à sucre | عجينة سكر, فوندان | of:sugar may:gelatine
sprinkles, hundreds and thousands | fideos de colores, granillo | vermicelles en sucre, vermicelles colorés | سبرنكلز | of:sugar may:gelatine,carmine,wheat
custard powder, pudding mix, pudding powder | preparado para natillas | poudre à crème, poudre à flan | بودرة كاسترد | of:cornstarch may:milk,egg
protein powder | proteína en polvo | protéine en poudre | مسحوق بروتين | any:whey,soybean,egg
crystallised ginger, crystallized ginger, candied ginger, stem ginger | jengibre confitado | gingembre confit | زنجبيل مسكر | of:ginger,sugar may:sulphite
salep, sahlab | salep | salep | سحلب | may:milk,nut,starch
`;
