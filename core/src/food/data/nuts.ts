export const NUTS = `
nut, tree nut | fruto seco | fruit à coque, fruit sec | مكسرات | has:tree-nuts any:peanut
peanut, groundnut, monkey nut | cacahuete, maní, cacahuate | cacahuète, arachide, cacahouète | فول سوداني, سوداني, فستق عبيد, فستق سوداني, كاوكاو | is:nut has:peanuts not:tree-nuts
almond, Marcona | almendra | amande | لوز | is:nut
walnut | nuez | noix, cerneau de noix, noix de Grenoble | جوز, عين جمل | is:nut
pecan | pacana, nuez pecana, nuez pecán | noix de pécan, pécan | بيكان, جوز البيكان | is:nut
hazelnut, filbert, cobnut | avellana | noisette | بندق | is:nut
cashew | anacardo, marañón, nuez de la India, castaña de cajú | noix de cajou, cajou | كاجو | is:nut
pistachio | pistacho, pistache | pistache | فستق, فستق حلبي | is:nut
pine nut, pinenut, pignoli, pine kernel | piñón | pignon, pignon de pin | صنوبر | is:nut
macadamia | macadamia, nuez de macadamia | macadamia, noix de macadamia | مكاديميا | is:nut
Brazil nut | nuez de Brasil | noix du Brésil | جوز برازيلي | is:nut
chestnut | castaña | châtaigne, marron | كستناء, أبو فروة | is:nut
candlenut | nuez de kukui | noix de bancoul | جوز الشمع | is:nut
ground almonds, ground almond, almond flour, almond meal | almendra molida, harina de almendra | poudre d'amande, farine d'amande, amande en poudre | لوز مطحون, دقيق لوز, طحين لوز, بودرة لوز | is:almond
nut flour, hazelnut flour, hazelnut meal | harina de avellana | farine de noisette | دقيق البندق | of:nut
nut butter, hazelnut butter, walnut butter, macadamia butter | crema de frutos secos | purée d'oléagineux | زبدة المكسرات | of:nut
peanut butter | crema de cacahuete, crema de maní, crema de cacahuate, mantequilla de cacahuete, mantequilla de maní, mantequilla de cacahuate, pasta de cacahuete, pasta de maní, pasta de cacahuate | beurre de cacahuète, pâte de cacahuète, beurre d'arachide, pâte d'arachide | زبدة الفول السوداني | of:peanut
almond butter | crema de almendra, mantequilla de almendra | purée d'amande, beurre d'amande | زبدة اللوز | of:almond
cashew butter | crema de anacardo | purée de cajou, beurre de cajou | زبدة الكاجو | of:cashew
pistachio paste, pistachio cream, pistachio butter | pasta de pistacho, crema de pistacho | pâte de pistache, crème de pistache | زبدة الفستق, معجون الفستق, كريمة الفستق | of:pistachio may:milk,soybean
chestnut purée | crema de castaña | crème de marron | هريس الكستناء | of:chestnut
desiccated coconut, shredded coconut, flaked coconut, coconut flake | coco rallado | noix de coco râpée, coco râpé | جوز هند مبشور | is:coconut may:sulphite
tiger nut | chufa | souchet | حب العزيز
mixed seeds, seed mix | mezcla de semillas | mélange de graines | بذور مشكلة | may:sesame,sunflower-seed,pumpkin-seed,flaxseed,pine-nut
sesame, sesame seed | sésamo, ajonjolí | sésame | سمسم, جلجلان | has:sesame
tahini, tahina, sesame paste, tahini paste | tahini, tahín, pasta de sésamo | tahini, tahin, purée de sésame, crème de sésame, pâte de sésame | طحينة, طحينية | of:sesame
sunflower seed | pipa de girasol, semilla de girasol | graine de tournesol | بذور دوار الشمس, بذور عباد الشمس
sunflower seed butter, sunflower butter | crema de girasol | beurre de tournesol | زبدة دوار الشمس | of:sunflower-seed
pumpkin seed, pepita | pipa de calabaza, semilla de calabaza, pepita de calabaza | graine de courge | بذور اليقطين, بذور القرع
flaxseed, flax, linseed, flax seed, flax egg, flax meal, flaxseed meal | linaza, lino, semilla de lino | graine de lin, lin | بذور الكتان, بذر الكتان
chia seed, chia, chia egg | chía, semilla de chía | chia, graine de chia | بذور الشيا, شيا
hemp seed, hemp, hemp heart | cáñamo, semilla de cáñamo | chanvre, graine de chanvre | بذور القنب
poppy seed, poppyseed | semilla de amapola | pavot, graine de pavot | بذور الخشخاش, خشخاش
melon seed, egusi | semilla de melón | graine de melon | بذور البطيخ
psyllium, psyllium husk | psyllium | psyllium | سيليوم, قاطونة
`;
