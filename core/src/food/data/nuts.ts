export const NUTS = `
nut, tree nut, mixed nuts, nutmeat, nut blend, nut mix, nut medley | fruto seco | fruit à coque, fruit sec, noix mélangées, oléagineux | مكسرات, قلوبات | has:tree-nuts any:peanut
peanut, groundnut, monkey nut, goober, moongphali, beer nut, pea nut, peanutty | cacahuete, maní, cacahuate | cacahuète, arachide, cacahouète, pinotte | فول سوداني, سوداني, فستق عبيد, فستق سوداني, كاوكاو | is:nut has:peanuts not:tree-nuts
almond, Marcona, badam, amandine, almondine | almendra, almendra marcona, almendrita, almendruco | amande | لوز | is:nut
walnut, akhrot, black walnut, wall nut, walnut taco meat | nuez, nuez de Castilla | noix, cerneau de noix, noix de Grenoble | جوز, عين جمل | is:nut
pecan | pacana, nuez pecana, nuez pecán, pecana | noix de pécan, pécan | بيكان, جوز البيكان | is:nut
hazelnut, filbert, cobnut, hazel nut | avellana | noisette | بندق | is:nut
cashew, kaju, cashewnut | anacardo, marañón, nuez de la India, castaña de cajú, cajú, merey | noix de cajou, cajou | كاجو | is:nut
pistachio, pista, pistache | pistacho, pistache | pistache | فستق, فستق حلبي | is:nut
pine nut, pinenut, pignoli, pine kernel, pinoli, piñon, chilgoza, pignolia | piñón | pignon, pignon de pin, noix de pin | صنوبر | is:nut
macadamia, Queensland nut, mac nut | macadamia, nuez de macadamia | macadamia, noix de macadamia | مكاديميا | is:nut
Brazil nut, Brazils | nuez de Brasil | noix du Brésil | جوز برازيلي | is:nut
chestnut, marron glacé | castaña | châtaigne, marron, marron glacé | كستناء, أبو فروة | is:nut
candlenut | nuez de kukui | noix de bancoul | جوز الشمع | is:nut
ground almonds, ground almond, almond flour, almond meal, almond powder, almond flour blend | almendra molida, harina de almendra, almendra en polvo | poudre d'amande, farine d'amande, amande en poudre | لوز مطحون, دقيق لوز, طحين لوز, بودرة لوز | is:almond
hickory nut, pili nut, beechnut, shea nut | nuez de nogal americano | noix de caryer, faîne | جوز الهيكوري | is:nut
chironji, charoli | chironji | chironji | شيرونجي | is:nut
ginkgo nut, ginkgo | nuez de ginkgo | noix de ginkgo | جوز الجنكة | is:nut
nut flour, hazelnut flour, hazelnut meal, pecan flour, pecan meal, walnut flour, walnut meal, cashew flour, cashew meal, pistachio flour, nut meal | harina de avellana | farine de noisette | دقيق البندق | of:nut
flax flour, flaxseed flour, linseed flour | harina de linaza | farine de lin | دقيق الكتان | of:flaxseed
grain-free flour, paleo flour, paleo baking flour, paleo flour blend, keto flour, keto flour blend, keto baking mix, low-carb flour, low-carb baking mix | harina keto | farine keto | دقيق كيتو | may:nut,coconut,wheat,lupin,whey,egg
nut butter, hazelnut butter, walnut butter, macadamia butter, pecan butter, nut paste, hazelnut paste, walnut paste, pecan paste | crema de frutos secos, pasta de avellana | purée d'oléagineux, pâte de noisette, purée de noisette, beurre de noisette | زبدة المكسرات | of:nut
peanut butter, PB, peanutbutter, Skippy, Jif, peanut paste, groundnut paste | crema de cacahuete, crema de maní, crema de cacahuate, mantequilla de cacahuete, mantequilla de maní, mantequilla de cacahuate, pasta de cacahuete, pasta de maní, pasta de cacahuate, manteca de maní | beurre de cacahuète, pâte de cacahuète, beurre d'arachide, pâte d'arachide, beurre de cacahouète, beurre de pinotte, Dakatine, purée de cacahuète | زبدة الفول السوداني | of:peanut
almond butter, almond spread | crema de almendra, mantequilla de almendra | purée d'amande, beurre d'amande | زبدة اللوز, أملو | of:almond
cashew butter, cashew paste | crema de anacardo | purée de cajou, beurre de cajou, crème de cajou, crème de noix de cajou | زبدة الكاجو | of:cashew
pistachio paste, pistachio cream, pistachio butter | pasta de pistacho, crema de pistacho | pâte de pistache, crème de pistache | زبدة الفستق, معجون الفستق, كريمة الفستق | of:pistachio may:milk,soybean
chestnut purée, chestnut spread, chestnut cream | crema de castaña | crème de marron | هريس الكستناء | of:chestnut
desiccated coconut, shredded coconut, flaked coconut, coconut flake, coconut chip, copra, dessicated coconut, kopra | coco rallado | noix de coco râpée, coco râpé | جوز هند مبشور | is:coconut may:sulphite
tiger nut | chufa | souchet | حب العزيز
mixed seeds, seed mix, seed blend | mezcla de semillas | mélange de graines | بذور مشكلة | may:sesame,sunflower-seed,pumpkin-seed,flaxseed,pine-nut
sesame, sesame seed, benne, gingelly, til seed | sésamo, ajonjolí | sésame | سمسم, جلجلان | has:sesame
tahini, tahina, sesame paste, tahini paste, tehina, tahin, sesame butter, tahini butter | tahini, tahín, pasta de sésamo, tahina | tahini, tahin, purée de sésame, crème de sésame, pâte de sésame, tahiné, beurre de sésame | طحينة, طحينية | of:sesame
sunflower seed, sunflower kernel | pipa de girasol, semilla de girasol, pipas, semilla de maravilla | graine de tournesol | بذور دوار الشمس, بذور عباد الشمس
sunflower seed butter, sunflower butter, SunButter, sun butter | crema de girasol | beurre de tournesol | زبدة دوار الشمس | of:sunflower-seed
pumpkin seed, pepita | pipa de calabaza, semilla de calabaza, pepita de calabaza | graine de courge | بذور اليقطين, بذور القرع
flaxseed, flax, linseed, flax seed, flax egg, flax meal, flaxseed meal, flaxmeal, linseed meal, alsi, flaxseed egg, flax seed egg, linseed egg, flax meal egg | linaza, lino, semilla de lino, huevo de lino, huevo de linaza | graine de lin, lin, œuf de lin | بذور الكتان, بذر الكتان
chia seed, chia, chia egg | chía, semilla de chía, huevo de chía | chia, graine de chia, œuf de chia | بذور الشيا, شيا
hemp seed, hemp, hemp heart | cáñamo, semilla de cáñamo | chanvre, graine de chanvre | بذور القنب
poppy seed, poppyseed, khus khus, khuskhus | semilla de amapola | pavot, graine de pavot | بذور الخشخاش, خشخاش
melon seed, egusi, magaz, watermelon seed, ogbono | semilla de melón | graine de melon | بذور البطيخ
psyllium, psyllium husk, isabgol, psyllium powder | psyllium | psyllium | سيليوم, قاطونة
apricot kernel | hueso de albaricoque | amande d'abricot | نوى المشمش | may:almond
lotus seed, makhana, fox nut | semilla de loto | graine de lotus | بذور اللوتس
basil seed, sabja | semilla de albahaca | graine de basilic | بذور الريحان
seed butter, pumpkin seed butter, tiger nut butter, tigernut butter, granola butter, oat butter, watermelon seed butter, hemp seed butter, hemp butter, flax butter | crema de semillas | purée de graines | زبدة البذور | any:sesame,sunflower-seed,pumpkin-seed
soy nut, soy butter, soy nut butter, Wowbutter | soja tostada | soja grillé | صويا محمصة | of:soybean
gomasio, gomashio | gomasio | gomasio | غوماسيو | of:sesame,salt
LSA | mezcla LSA | mélange LSA | خليط الكتان واللوز | of:flaxseed,sunflower-seed,almond
thandai | thandai | thandai | تانداي | of:nut may:milk,poppy-seed
acorn flour, acorn starch | harina de bellota | farine de gland | دقيق البلوط | may:nut
`;
