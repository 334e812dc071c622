export const HARMLESS_ENGLISH = `
gramme fl fluid t pt qt gal cm mm inch centimetre centimeter x f degree percent lg md med sm ea ct

sprinkle sprinkling fistful ear cob root sliver ring round segment square ladleful bowl shot tube
sleeve batch part pod floret frond blade strand granule kernel grain crumb ribbon matchstick baton
chiffonade length half third eighth thumb finger bit couple pair amount quantity total weight volume
diameter thickness rounded scant generous

one two three four five six seven eight nine ten eleven twelve twenty single few several some any
all each every both more less much many most least little lot plenty enough extra additional another
other about approx approximately around almost nearly just only plus minus per up

a an the and or of to for in into on onto at as by with without from off out over under if but not
no nor so than then that this these those it its they them their there you your i my we our me is
are was be been being do does don doesn have has had will would should could may might must ll ve re
s e eg ie etc such also too very well quite really slightly either whatever whichever which what
when where while until before after once again how according instead otherwise even still here above
below between through across along down away apart aside together ahead non

optional optionally preferably ideally preference necessary choice favourite favorite available
possible make made get find found buy bought supermarket market grocery sold online specialty
specialist see tip recipe follows instruction direction page step method separately kept left
leftover alternative alternatively similar equivalent combination variety type kind brand quality
good better best great nice fine ok okay usually typically traditionally traditional classic basic
simple regular normal standard ordinary plain homemade home ready commercial assorted mixed various
different

decoration oiling deep shallow dipping rolling coat spreading season stewing top bottom side surface
tray skillet dish oven blender processor mortar pestle grater microplane mandoline peeler knife fork
grinder fridge refrigerator freezer room temperature temp night overnight time person people

larger smaller tiny mini baby jumbo giant king long short thick wide narrow heavy light lean bite
bitesize whole full low high sodium nonfat lowfat semi firm soft hard tender tough unripe overripe
young old mature new frozen raw wet tepid hot iced mild sharp strong weak sweet sour tart bitter
spicy salty savory savoury smoky rich fruity juicy crispy crunchy crusty chunky coarse flaky floury
waxy starchy runny liquid solid stale pure natural organic virgin refined unrefined unbleached
bleached unwaxed distilled mineral spring instant quick active fast action acting rapid rise easy
purpose fashioned free range grass fed farm wild sea heirloom seasonal garden vine leafy flat
flatleaf curly edible food grade neutral unflavored unflavoured unsalted salted unsweetened
unseasoned unsmoked bittersweet semisweet boneless skinless seedless shelled unshelled unpeeled
uncooked precooked pre pasteurised pasteurized superfine granulated powdered powder meaty fatty
streaky lump loose sturdy woody dense

red green yellow white black pink purple blue golden gold dark pale colour color coloured colored

italian french spanish greek turkish mexican chinese japanese korean thai vietnamese indian asian
english american european persian lebanese moroccan mediterranean middle eastern hungarian german
polish russian swiss dutch kashmiri calabrian sicilian tuscan california idaho yukon himalayan
ceylon atlantic pacific diamond crystal morton gala fuji

minced shredded ground torn broken crumbled mashed puréed purée blended undrained stoned seeded
husked topped tailed slivered segmented boned gutted filleted debearded butterflied rolled shaken
freeze toasted canned tinned jarred bottled sun fire intact excess

thickly lightly loosely firmly tightly gently thoroughly fully evenly partially diagonally diagonal
bias lengthwise lengthways crosswise crossways horizontally moon

rind flesh fleshed pulp pith stone end outer inner cap husk petal flower blossom shoot essence brine
beard

micro v floz cheesecloth running fist hole oak moist unsifted bulk semisoft decorticated disc disk
percentage selection remainder completely summer winter farmhouse straight edge pointed consistency
minimum maximum unavailable readymade visible strength jointed unsliced live podded scissors
concentrated version rustic choose damp towel presoaked enriched preferable excellent slender center
centre rectangle string twine unblanched twice plump untrimmed crumbly own individual culinary ideal
hand iodized real chipping sinew table country nonpareil authentic common texture delicate untreated
undiluted twig stiff thinner thicker suitable example tsps grounded appr flouring sweetness celsius
fahrenheit known certified strictly portuguese swedish irish canadian egyptian peruvian

able absolutely actual actually afterwards against ago alone already alright although always am
among anyhow anyone anything anyway anywhere aren awhile basically because beforehand behind beside
besides beyond came cannot cant certain certainly clearly come coming commonly couldn d definitely
despite did didn doing dont during easily else entirely equally especially essentially eventually
ever everyone everything everywhere exact exactly except extremely fairly far feel feeling felt
fewer finally first forget forth fourth fifth sixth frequently further gave generally getting give
given giving go goes going gone got guarantee hadn hardly hasn haven having he hence her him himself
his honestly however immediately incredibly indeed initially inside isn itself knew know lastly late
later lately latter leave leaving let likely literally look looked looking mainly maybe mean meant
meanwhile merely mine mostly myself naturally near nearby necessarily neither never nevertheless
next nobody none normally nothing now nowadays obviously occasionally often oh ones onward
originally ours outside overall overly particularly past perfectly perhaps personally please
possibly practically pretty previous previously primarily prior probably properly purely put putting
rarely rather readily recently regardless regularly relatively respectively right said same saw say
seen seriously shall she shouldn similarly simply since slowly somehow someone something sometimes
somewhat somewhere soon specifically strongly super sure surely take taken taking technically tell
themselves therefore thing think though thought throughout throw thrown thus till today told
tomorrow tonight took totally toward towards truly ultimately underneath unfortunately unless unlike
upon us usual versa versus via vice vs wasn way went weren whenever whereas wherever whether whilst
who whom whose why widely within won wouldn wrong yes yesterday yet yours yourself

amazing appropriate artisan artisanal awesome bad beautiful beautifully brilliant budget cheap
cheaper cheapest clever comparable convenient correct costly crucial cute decadent decent delicious
delightful difficult divine easier easiest economical effective essential everyday exotic expensive
fab fabulous famous fancy fantastic fav fave finest flavorful flavourful fragrant freshest fun
general genuine gorgeous gourmet handy happy healthier healthy hearty helpful important impossible
incredible inexpensive interesting key lazy lovely lucky luxurious magic main modern nicely nicer
nicest nutritious obvious optimal original particular perfect personal pleasant popular premium
pricey proper quicker quickest quickly reasonable reliable safe satisfying sensitive special
specific subtle successful sufficient superb superior sustainable sustainably tastier tasty terrific
tricky trusty typical ultimate unique unnecessary useful vibrant welcome wonderful worth yum yummy

acidic airy al dente ample angled aromatic barely bendy bigger biggest blemished bland blunt bodied
bold bright brightly broad bubbly bushy carefully chewy chubby circular cloudy coarser colder
colorful colourful compact crinkle crispier crosshatch crustless darker deeply delicately densely
discolored drier drippy dull earthy elongated empty entire feathery fiery finer firmer flavorless
flavourless fleshy flexible floral fluffy foamy fragile frothy fuller generously gentle glossy gooey
grainy gritty hardy harder heavily hefty horizontal hotter huge intense irregular jammy largest
leaner lengthy liberal liberally lighter limp longer lumpy marbled mealy mellow milder mildly mid
miniature moderate moderately mushy neat neatly oblong odd odorless oily opaque oval oversized
papery peppery petite pliable plush pourable powdery pungent randomly rare rectangular richer riper
robust rough ruby sandy scantly shaggy shiny shorter silky silver skinny slight slim smallest
smallish largish smokey smoother softer softly sparingly speckled spicier spongy spotted spotty
spreadable stemless sticky stiffly stringy stronger sweeter syrupy tall tangy teeny thorough tight
translucent uneven uniform uniformly upright velvety vertical vertically warmer watery wee whiter
wider withered wrinkled zesty

blemish brined burnt caught chunked drawn flame grown hardboiled hardwood homegrown hydrogenated
lacto lite oxidized pasture pastured precut premade premixed preserved preservative preshredded
presliced prewashed pulsed puffed pickled scrambled softboiled sprinkled sprouted stabilized stewed
stoneground storebought sundried sunny unbaked unbeaten unblemished unbroken unchopped uncovered
uncured uncut underripe unfiltered unhulled unopened unpacked unpasteurised unpasteurized unpitted
unprepared unprocessed unrinsed unripened unroasted unsoaked unstrained unthawed untoasted unwashed
unwhipped uht ultra cage farmed fresher gmo msc heritage local locally applewood hickory mesquite
expeller alkalized dutched nonstick heatproof ovenproof reusable disposable wooden metal steel
stainless plastic silicone ceramic paper electric rimmed

abv acidity addition additive advance advice afternoon aisle alt angle answer appearance area aroma
article aspect attention author average basis beginning benefit blog body bonus book brightness
business calorie camera capacity card care case category chance character chef child children circle
class coin comment company comparison condition contrast conversion cookbook corner cost counter
course cuisine cupboard deal deli department depth description detail diet dietary difference
dimension discretion doneness effect effort element emergency error evening event experience fact
family fan faq farmer feature figure flavor flavour folk format freshness friend friendly front gap
goal goodness grandma group guide guideline guy habit headnote health height hint holiday household
house husband idea image impact info information ingredient intensity interest internet issue item
job kick kid kitchen lack life liner location luck lunch breakfast brunch dinner supper manner
manufacturer mark max measurement menu mess metric imperial microwavable mistake moisture mom moment
month morning mother mum name nutrition nutritional occasion option origin outcome overkill pantry
party pattern peak personality photo picture pile plant point possibility power practice preparation
presentation pressure price problem product profile proportion question ratio reader reason
recommendation reference region remark replacement restaurant richness risk rule saltiness sample
scratch seller sense shade shelf shortcut sign site situation smokiness space speed spiciness spot
stage state storage story substitution success suggestion supplier supply tang tanginess tartness
technique tolerance tool trick trouble tutorial umami unit value variation vendor video view warmth
website weekend weeknight width wife word world year zing zip butcher fishmonger greengrocer grocer
bakery delicatessen retailer mart affiliate ad sponsored autumn fall

baggie basket beaker billion board bucket canister capful cluster crown cupped dab dessertspoonful
dot eighteen fifteen fifty floweret flowerette forty fourteen fraction hundred hunk jigger jug
lashings load mound nub needle ninety nineteen pail pcs pinkie plateful quarters rod scrap seventeen
shard sixteen sixty slant smattering smidge smidgen spiral splodge stub tad tbsps thirteen thirty
thousand trickle triangle tumbler wheel wineglass wisp zero b n o p q r u w k

calyx cavity fiber fibre fuzz gill hair membrane pip silk spine stamen tendril vein veined dirt sand
impurities silverskin gristle cartilage pin pinbone backbone exterior interior underside upper

african alaskan amalfi andalusian arab arabic argentinian asia australia australian austrian aussie
balinese basque bavarian belgian bengali brazilian britain british burmese californian cantonese
caribbean catalan chilean china colombian continental cornish cuban danish desi east ethiopian
europe filipino florida france georgia goan gujarati hawaiian holland india indonesian international
iranian ireland israeli italy jamaican japan kerala korea latin louisiana madagascar madagascan
maine malaysian mexico neapolitan nigerian nordic north northern norwegian oaxacan oriental
pakistani parisian provencal punjabi roman sardinian scandinavian scottish sichuan singaporean south
southern southwest southwestern spain sri lankan syrian szechuan tahitian taiwanese texas tex mex
thailand tunisian uk usa venetian vermont virginia welsh west western york zealand states united
ethnic regional

keto paleo carb fodmap compliant approved allergy allergic allergen intolerant intolerance diabetic
christmas thanksgiving easter halloween festive done highly greasy hardest final directly briefly
approximate alternately preliminary enjoyable industrial overpowering piquant melty flowering
crumbling shelling popped stuck fit suffice title sauteeing teensy ish xtra
pole whisper moon duh galore
`;
