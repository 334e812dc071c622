export const BAKING = `
flour, all-purpose flour, plain flour, white flour, wheat flour, AP flour, maida, APF, Wondra, cream flour, unbleached flour, flour blend, flour mix, flour substitute, flour alternative | harina, harina de trigo, harina común, harina todo uso | farine, farine de blé, farine de froment, farine tout usage, farine ménagère | دقيق, طحين, دقيق قمح, طحين قمح | of:wheat staple
bread flour, strong flour, strong white flour, high-gluten flour | harina de fuerza, harina panadera | farine de gruau, farine à pain | دقيق خبز, طحين خبز | is:flour
cake flour, pastry flour | harina de repostería, harina floja | farine à pâtisserie | دقيق كيك, دقيق حلويات, طحين كيك, طحين حلويات | is:flour
self-raising flour, self-rising flour, SR flour, self raising, self rising | harina leudante, harina con levadura | farine à gâteaux, farine avec levure | دقيق ذاتي التخمير | is:flour
wholemeal flour, whole wheat flour, wholewheat flour, wholegrain flour, graham flour, chapati flour, atta, white whole wheat flour, whole meal flour, WW flour, whole grain flour | harina integral, harina de trigo integral | farine complète, farine intégrale, farine bise, farine de blé entier | دقيق أسمر, دقيق بر, دقيق قمح كامل, طحين أسمر, طحين بر, طحين قمح كامل | is:flour
pasta flour, pizza flour, OO flour, doppio zero, tipo flour | harina para pizza | farine à pizza | دقيق بيتزا | is:flour
spelt flour | harina de espelta | farine d'épeautre | دقيق العلس | is:flour of:spelt
einkorn flour, kamut flour, emmer flour, khorasan flour | harina de kamut | farine de petit épeautre, farine de kamut | دقيق الكاموت | is:flour
rye flour | harina de centeno | farine de seigle | دقيق الجاودار | of:rye
barley flour | harina de cebada | farine d'orge | دقيق شعير, طحين شعير | of:barley
oat flour | harina de avena | farine d'avoine | دقيق شوفان, طحين شوفان | of:oats
rice flour, glutinous rice flour, sweet rice flour, sticky rice flour, mochiko | harina de arroz | farine de riz, crème de riz | دقيق أرز, دقيق رز, طحين أرز, طحين رز | of:rice
chickpea flour, gram flour, garbanzo flour, besan, garbanzo bean flour, chana flour, chick pea flour, sattu | harina de garbanzo | farine de pois chiche | دقيق حمص, طحين حمص | of:chickpea
buckwheat flour, kuttu atta | harina de trigo sarraceno | farine de sarrasin, farine de blé noir | دقيق الحنطة السوداء | of:buckwheat
coconut flour | harina de coco | farine de coco | دقيق جوز الهند, طحين جوز الهند | of:coconut
chestnut flour | harina de castaña | farine de châtaigne | دقيق الكستناء | of:chestnut
soy flour, soya flour | harina de soja | farine de soja | دقيق الصويا | of:soybean
millet flour, ragi flour, bajra flour, bajra atta, ragi atta | harina de mijo | farine de millet | دقيق الدخن | of:millet
starch | almidón, fécula | fécule, amidon | نشا, نشاء | any:wheat
cornstarch, cornflour, corn starch, corn flour, maize starch, Clear Jel, ClearJel, cornstarch slurry | maicena, maizena, almidón de maíz, fécula de maíz | fécule de maïs, amidon de maïs, Maïzena | نشا ذرة, نشاء ذرة | is:starch of:corn
potato starch, potato flour, katakuriko | fécula de patata, fécula de papa, almidón de patata, almidón de papa | fécule de pomme de terre | نشا البطاطس, نشا البطاطا | is:starch of:potato
tapioca, tapioca starch, tapioca flour, cassava flour, sago, tapioca pearl, boba, sabudana, polvilho | tapioca, almidón de yuca, harina de yuca, perla de tapioca | tapioca, farine de manioc, perles du Japon | تابيوكا, ساغو | is:starch of:cassava
arrowroot, arrowroot flour, arrowroot powder, arrowroot starch | arrurruz | arrow-root | أروروت | is:starch
wheat starch | almidón de trigo | amidon de blé | نشا القمح | is:starch of:wheat
sweet potato starch, kuzu, kudzu | almidón de boniato | fécule de patate douce | نشا البطاطا الحلوة | is:starch
sugar, granulated sugar, white sugar, cane sugar, granulated white sugar, beet sugar, evaporated cane juice, cane juice, rock sugar, mishri, boora, khand | azúcar | sucre, sucre semoule, sucre en poudre | سكر | staple
caster sugar, castor sugar, superfine sugar, caster | azúcar extrafino | sucre extra-fin | سكر ناعم | is:sugar staple
icing sugar, powdered sugar, confectioners sugar, confectioner's sugar, icing mixture, confectioner sugar, confectionery sugar | azúcar glas, azúcar glass, azúcar glasé, azúcar impalpable, azúcar en polvo, azúcar flor, azúcar pulverizada, azúcar lustre | sucre glace, sucre à glacer | سكر بودرة, سكر مطحون | is:sugar
brown sugar, muscovado, Sucanat, rapadura, muscavado | azúcar moreno, azúcar morena, azúcar mascabado, azúcar rubia | cassonade, sucre roux, sucre brun, vergeoise, cassonnade, muscovado | سكر بني, سكر أسمر | is:sugar
demerara sugar, demerara, turbinado, raw sugar | azúcar demerara | sucre demerara | سكر خام | is:sugar
palm sugar, jaggery, piloncillo, gur, gula melaka, panela sugar | panela, piloncillo, chancaca, papelón | sucre de palme | سكر النخيل | is:sugar
coconut sugar, coconut palm sugar, coconut blossom sugar | azúcar de coco | sucre de coco | سكر جوز الهند | is:sugar of:coconut
vanilla sugar | azúcar avainillado, azúcar de vainilla | sucre vanillé, sucre vanilliné | سكر فانيليا | is:sugar of:vanilla
pearl sugar, sanding sugar, sparkling sugar, nib sugar | azúcar perlado | sucre perlé, sucre en grains | سكر لؤلؤي | is:sugar
jam sugar, preserving sugar, gelling sugar | azúcar gelificante | sucre gélifiant | سكر المربى | is:sugar of:pectin
cinnamon sugar | azúcar con canela | sucre à la cannelle | سكر القرفة | is:sugar of:cinnamon
maple sugar | azúcar de arce | sucre d'érable | سكر القيقب | is:sugar
date sugar | azúcar de dátil | sucre de datte | سكر التمر | is:sugar of:date
sweetener, stevia, erythritol, xylitol, sucralose, Splenda, monk fruit, allulose, monkfruit, Swerve, Truvia, Lakanto, Sukrin, Canderel, saccharin, aspartame, maltitol, sorbitol, isomalt, sugar substitute, sugar replacement, sugar alternative, Besti, BochaSweet, Pyure, Xyla, Natvia, Swerve confectioners, Swerve confectioner's sugar, confectioners sweetener, confectioners erythritol, confectioners Swerve, tagatose | edulcorante, estevia, eritritol, endulzante, sacarina, xilitol, sucralosa, stevia, alulosa | édulcorant, stévia, érythritol, xylitol, aspartame | محلي صناعي, ستيفيا
syrup, simple syrup, sugar syrup, pancake syrup, cane syrup, sorghum syrup, yacon syrup, gomme syrup, Rooh Afza, rose syrup | almíbar, jarabe, sirope | sirop | قطر, شيرة, شربات, شراب
maple syrup, maple | sirope de arce, jarabe de arce, miel de maple | sirop d'érable | شراب القيقب | is:syrup
golden syrup | sirope dorado | sirop doré | شراب ذهبي | is:syrup
corn syrup, Karo | jarabe de maíz, miel de maíz | sirop de maïs | شراب الذرة | is:syrup of:corn
glucose, dextrose, invert sugar, fructose, maltose, maltodextrin, trimoline, glucose syrup | glucosa, azúcar invertido, fructosa, dextrosa | glucose, fructose, sucre inverti | جلوكوز, غلوكوز, عسل جلوكوز | is:syrup
agave syrup, agave, agave nectar | agave, miel de agave | agave | أغاف | is:syrup
rice syrup, brown rice syrup | sirope de arroz | sirop de riz | شراب الأرز | is:syrup of:rice
date syrup, date molasses, silan, date honey, date caramel | sirope de dátil | sirop de datte | دبس تمر, عسل تمر | is:syrup of:date
molasses, treacle, blackstrap | melaza, miel de caña | mélasse | دبس, عسل أسود | is:syrup
grenadine | granadina | grenadine | غرينادين | is:syrup may:carmine
orgeat | jarabe de almendra | orgeat | شراب اللوز | is:syrup of:almond
coconut nectar, coconut syrup | sirope de coco | sirop de coco | شراب جوز الهند | is:syrup of:coconut
malt, malt extract, malt syrup, barley malt, malt powder, diastatic malt, malted barley, malt flour | malta | malt | مالت | of:barley
yeast, baker's yeast, cake yeast, pizza yeast, easy blend yeast | levadura, levadura de panadería, levadura de panadero | levure, levure boulangère, levure de boulanger, levure de boulangerie | خميرة
nutritional yeast, nooch, yeast flakes | levadura nutricional | levure nutritionnelle, levure alimentaire | خميرة غذائية
brewer's yeast | levadura de cerveza | levure de bière, levure maltée | خميرة بيرة | may:barley
sourdough starter, starter, levain, sourdough discard, poolish, biga, preferment, tangzhong | masa madre, prefermento | levain, poolish | خميرة طبيعية | of:flour
baking powder, raising agent, leavening | levadura química, polvo de hornear, polvo para hornear, impulsor, levadura Royal, polvo de hornear Royal, levadura en polvo, gasificante | levure chimique, poudre à lever, poudre à pâte | بيكنج باودر, بيكنج بودر, بيكنغ باودر, بيكنغ بودر, باكنج باودر, باكنج بودر, بكنج باودر, بكنج بودر, بيكينج باودر, بيكينج بودر, باكينغ باودر, باكينغ بودر, خميرة كيميائية, خميرة الحلويات, خميرة حلوى
baking soda, bicarbonate of soda, bread soda, sodium bicarbonate, bicarb, bicarb soda, bi-carb, bi-carb soda, soda bicarbonate, cooking soda, Eno, fruit salt, bicarbonate | bicarbonato, bicarbonato de sodio, bicarbonato sódico | bicarbonate, bicarbonate de soude, bicarbonate de sodium, bicarbonate alimentaire, soda à pâte | بيكربونات, بيكربونات الصوديوم, بيكربونات الصودا, كربونات الصوديوم, كربونات الصودا, بيكنج صودا, بيكنغ صودا, صودا الخبز, كربونة
cream of tartar | cremor tártaro | crème de tartre | كريمة الترتار
citric acid | ácido cítrico | acide citrique | ملح ليمون, حمض الستريك
sulphite, sulfite, sodium metabisulphite, potassium metabisulphite, Campden tablet | sulfito | sulfite | كبريتيت | has:sulphites
gelatine, gelatin, Knox | gelatina, grenetina, cola de pescado | gélatine | جيلاتين | has:gelatine may:pork,beef,fish
agar, agar-agar, China grass, kanten | agar, agar-agar | agar-agar | أغار, أجار
pectin, Sure-Jell, Certo | pectina | pectine | بكتين
xanthan gum, xanthan, xantham gum, konjac flour | goma xantana, xantana | gomme xanthane, gomme de xanthane | صمغ الزانثان
guar gum | goma guar | gomme de guar | صمغ الغوار
gum arabic, gond, acacia gum | goma arábiga | gomme arabique | صمغ عربي
lecithin | lecitina | lécithine | ليسيثين | may:soybean,egg
rennet | cuajo | présure | منفحة | has:rennet
glycerine, glycerin | glicerina | glycérine | جلسرين
carmine, cochineal | carmín, cochinilla | carmin, cochenille | قرمز | has:insect
food colouring, food coloring, food color, food colour, food dye, colouring, coloring, gel colour, gel color, gel food coloring, gel food colouring, gel paste, decorating gel, piping gel | colorante, colorante alimentario | colorant, colorant alimentaire | ملون طعام, لون طعام, صبغة طعام, ألوان طعام
red food colouring, red food coloring, pink food colouring, pink food coloring, red food dye, red gel food coloring | colorante rojo | colorant rouge | ملون طعام أحمر | is:food-colouring may:carmine
vanilla, vanillin | vainilla | vanille | فانيليا, فانيلا
vanilla extract, vanilla essence, vanilla paste, vanilla bean paste, vanilla flavouring, vanilla flavoring | extracto de vainilla, esencia de vainilla, aroma de vainilla, pasta de vainilla | extrait de vanille, arôme de vanille, essence de vanille, arôme vanille | خلاصة فانيليا, مستخلص فانيليا, فانيليا سائلة | is:vanilla may:alcohol
vanilla pod, vanilla bean | vaina de vainilla | gousse de vanille | عود فانيليا, قرن فانيليا | is:vanilla
almond extract, almond essence, almond flavoring, almond flavouring, bitter almond extract | extracto de almendra, esencia de almendra, aroma de almendra | extrait d'amande, arôme d'amande, amande amère, extrait d'amande amère | خلاصة اللوز | of:almond may:alcohol
rose water, rosewater | agua de rosa | eau de rose | ماء ورد, ماورد
orange blossom water, orange flower water, orange blossom | agua de azahar, azahar | eau de fleur d'oranger, fleur d'oranger | ماء زهر, مازهر
cocoa, cocoa powder, cacao, cacao powder | cacao | cacao | كاكاو
cocoa nib, cacao nib | nib de cacao | grué de cacao | حبيبات الكاكاو | of:cocoa
cocoa butter, cacao butter, shea butter | manteca de cacao | beurre de cacao | زبدة الكاكاو | of:cocoa
carob, carob chip, carob flour, mesquite flour | algarroba | caroube | خروب
chocolate, couverture, choc, cooking chocolate, chocolat, choco | chocolate | chocolat | شوكولاتة, شوكولا, شيكولاتة, شوكولاته, شكولاتة | of:cocoa may:milk,soybean
dark chocolate, bittersweet chocolate, semisweet chocolate, semi-sweet chocolate, plain chocolate, bitter chocolate, dark choc | chocolate negro, chocolate amargo, chocolate fondant, chocolate de cobertura, chocolate semiamargo | chocolat noir, chocolat pâtissier, chocolat à cuire, chocolat dessert, chocolat mi-sucré | شوكولاتة داكنة, شوكولاتة سوداء, شوكولاتة خام | is:chocolate
unsweetened chocolate, baking chocolate, cacao paste, cocoa mass, cacao mass | pasta de cacao | pâte de cacao, masse de cacao | كتلة الكاكاو | is:dark-chocolate
milk chocolate, milk chocolate chip, milk choc | chocolate con leche | chocolat au lait | شوكولاتة الحليب | is:chocolate of:milk
white chocolate, white chocolate chip, white choc, white choc chip, white baking chip, vanilla chip, Milkybar | chocolate blanco | chocolat blanc | شوكولاتة بيضاء | is:chocolate of:milk
chocolate chip, choc chip, chocolate morsel, chocolate chunk, choco chip, chocochip, Toll House morsel, semisweet morsel, semi-sweet morsel, chocolate pastille, chocolate callet | pepita de chocolate, chispa de chocolate, gota de chocolate | pépite de chocolat, brisure de chocolat | رقائق شوكولاتة, حبيبات شوكولاتة | is:chocolate
ruby chocolate, blond chocolate, Dulcey, caramelised white chocolate | chocolate rubí | chocolat blond, chocolat rubis | شوكولاتة روبي | is:chocolate of:milk
ganache | ganache | ganache | غاناش, جناش | of:chocolate,cream
marzipan, almond paste, almond filling | mazapán, pasta de almendra, panellet | pâte d'amande, massepain | مرزبان, عجينة اللوز | of:almond,sugar may:egg
frangipane | franchipán | frangipane, crème d'amande | فرانجيبان | of:almond,butter,egg may:flour
icing, frosting, glaze, frosting mix, icing pen, writing icing | glaseado | glaçage, nappage | كريمة تزيين | of:sugar any:butter,egg,soybean
buttercream | crema de mantequilla | crème au beurre | كريمة الزبدة | is:icing of:butter
royal icing | glasa real | glace royale | رويال آيسنغ | is:icing of:egg-white
cream cheese frosting, cream cheese icing | glaseado de queso | glaçage au fromage | كريمة الجبن للتزيين | is:icing of:cream-cheese
fondant, sugar paste, gum paste, gumpaste, sugarpaste, flower paste, ready to roll icing | fondant | pâte à sucre | عجينة سكر, فوندان | of:sugar may:gelatine
sprinkles, hundreds and thousands, jimmies, edible pearl, confetti sprinkles, conversation heart | fideos de colores, granillo, chispitas, grageas | vermicelles en sucre, vermicelles colorés | سبرنكلز | of:sugar may:gelatine,carmine,wheat
custard powder, pudding mix, pudding powder, Bird's custard | preparado para natillas | poudre à crème, poudre à flan | بودرة كاسترد | of:cornstarch may:milk,egg
protein powder, protein blend, protein shake, plant protein, vegan protein | proteína en polvo | protéine en poudre | مسحوق بروتين | any:whey,soybean,egg
pea protein, pea protein powder | proteína de guisante | protéine de pois | بروتين البازلاء | is:protein-powder of:pea
hemp protein, hemp protein powder, rice protein, rice protein powder | proteína de cáñamo | protéine de chanvre | بروتين القنب | is:protein-powder
crystallised ginger, crystallized ginger, candied ginger, stem ginger | jengibre confitado | gingembre confit | زنجبيل مسكر | of:ginger,sugar may:sulphite
salep, sahlab | salep | salep | سحلب | may:milk,nut,starch
cake mix, box cake mix, boxed cake mix, yellow cake mix, white cake mix, Funfetti, muffin mix, cookie mix, brownie mix, gingerbread mix | preparado para bizcocho, harina para pastel | préparation pour gâteau, mélange à gâteau | خليط كيك | of:flour may:milk,egg,soybean,chocolate
baking mix, Bisquick, biscuit mix, scone mix, hot roll mix, bread mix, quick bread mix, pizza crust mix, pie crust mix, batter mix, baking blend | mezcla para hornear | mélange à pâtisserie | خليط خبز | of:flour may:milk,egg,soybean
cornbread mix, corn muffin mix, Jiffy mix | mezcla para pan de maíz | mélange à pain de maïs | خليط خبز الذرة | of:cornmeal,flour may:lard,milk,egg
pie filling, fruit filling, fruit pie filling | relleno de fruta | garniture à tarte | حشوة الفاكهة | of:sugar any:fruit
cherry pie filling | relleno de cereza | garniture aux cerises | حشوة الكرز | is:pie-filling of:cherry
apple pie filling | relleno de manzana | garniture aux pommes | حشوة التفاح | is:pie-filling of:apple
pumpkin pie filling, pumpkin pie mix | relleno de calabaza | garniture à la citrouille | حشوة اليقطين | is:pie-filling of:pumpkin
tigernut flour, tiger nut flour | harina de chufa | farine de souchet | دقيق حب العزيز | of:tiger-nut
banana flour, plantain flour | harina de plátano | farine de banane | دقيق الموز | of:banana
sunflower seed flour, sunflower flour | harina de girasol | farine de tournesol | دقيق دوار الشمس | of:sunflower-seed
sesame flour, sesame seed flour, sesame meal | harina de sésamo | farine de sésame | دقيق السمسم | of:sesame
seed flour, pumpkin seed flour, pumpkin seed meal, hemp flour, hemp seed flour, chia flour | harina de semillas | farine de graines | دقيق البذور | may:pumpkin-seed,hemp-seed,chia-seed
pea flour | harina de guisante | farine de pois | دقيق البازلاء | of:pea
bean flour, fava bean flour, garfava flour, white bean flour, black bean flour, mung bean flour, moong flour, urad flour | harina de habas | farine de fèves | دقيق الفول | of:bean
peanut flour, peanut powder, peanut butter powder, powdered peanut butter, PBfit | cacahuete en polvo | poudre de cacahuète | مسحوق الفول السوداني | of:peanut
kinako | kinako | kinako | كيناكو | of:soybean
baker's ammonia, ammonium carbonate, hartshorn | carbonato de amonio | carbonate d'ammonium | نشادر
lye, lye water, kansui, sodium hydroxide, pickling lime, calcium hydroxide | sosa cáustica, cal viva | soude caustique | ماء القلي
calcium chloride, calcium lactate, nigari, gypsum, alum | cloruro de calcio | chlorure de calcium | كلوريد الكالسيوم
sodium citrate | citrato de sodio | citrate de sodium | سترات الصوديوم
ascorbic acid, vitamin C, malic acid, tartaric acid, lactic acid | ácido ascórbico | acide ascorbique | حمض الأسكوربيك
carrageenan, gellan, sodium alginate, Irish moss, sea moss, sea moss gel, Irish moss gel | carragenina, alginato | carraghénane, alginate | كاراجينان
locust bean gum, tara gum, tragacanth, tylose, CMC, methylcellulose, glucomannan | goma garrofín | gomme de caroube | صمغ الخروب
inulin, oat fiber, oat fibre, bamboo fiber, acacia fiber | inulina | inuline | إينولين
bread improver, dough enhancer, dough conditioner | mejorante panario | améliorant | محسن خبز | may:wheat,soybean
starter culture, scoby, mesophilic culture, thermophilic culture, probiotic, probiotic capsule, kefir grain | fermento | ferment, ferment lactique | بادئ تخمير | may:milk
koji, rice koji, shio koji | koji | koji | كوجي | of:rice may:barley
soy lecithin, soya lecithin | lecitina de soja | lécithine de soja | ليسيثين الصويا | of:soybean
sunflower lecithin | lecitina de girasol | lécithine de tournesol | ليسيثين دوار الشمس
collagen, collagen peptide, collagen powder | colágeno | collagène | كولاجين | has:gelatine may:beef,fish,pork
isinglass | ictiocola | ichtyocolle | غراء السمك | of:fish
spirulina, chlorella | espirulina | spiruline | سبيرولينا
maca, maca powder, lucuma, baobab, ashwagandha, moringa powder, camu camu, mesquite powder, adaptogen | maca, lúcuma | maca | ماكا
wheatgrass, barley grass | hierba de trigo | herbe de blé | عشبة القمح | may:wheat
activated charcoal | carbón activado | charbon actif | فحم نشط
gold leaf, silver leaf, edible gold, vark | pan de oro | feuille d'or | ورق الذهب
wafer paper | papel de oblea | papier azyme | ورق الويفر | may:wheat
peppermint extract, mint extract, peppermint oil, peppermint essence | extracto de menta | extrait de menthe | خلاصة النعناع | of:mint may:alcohol
rum extract, rum essence, rum flavoring, brandy extract | esencia de ron | arôme de rhum | نكهة الرم | may:alcohol
maple extract, maple flavoring | esencia de arce | arôme d'érable | نكهة القيقب | may:alcohol
butter extract, butter flavoring, cake batter extract | esencia de mantequilla | arôme de beurre | نكهة الزبدة | may:milk
kewra, kewra water, screwpine water | agua de kewra | eau de kewra | ماء الكادي
baking chip, cinnamon chip, yogurt chip, caramel chip, baking bits, baking morsel | chispa para hornear | pépite à pâtisserie | رقائق الخبز المحلاة | of:sugar may:milk,soybean
shellac, confectioner's glaze | goma laca | gomme-laque | شيلاك | has:insect
`;
