export const HARMLESS_ENGLISH = `
gramme fl fluid t pt qt gal cm mm inch centimetre centimeter x f degree percent lg md med sm ea ct

drizzle squeeze sprinkle sprinkling pat fistful ear cob root sliver dice ring round segment section
square ladleful bowl shot tube sleeve portion serving batch part pod floret frond blade thread
strand flake granule kernel grain crumb shaving ribbon matchstick baton julienne chiffonade length
quarter half third eighth thumb finger bit couple pair count link grinding grating twist touch
amount quantity total weight volume size diameter thickness heaping rounded scant generous

one two three four five six seven eight nine ten eleven twelve twenty single double triple few
several some any all each every both more less much many most least little lot plenty enough extra
additional another other remaining rest about approx approximately around almost nearly just only
plus minus per up

a an the and or of to for in into on onto at as by with without from off out over under if but not
no nor so than then that this these those it its they them their there you your i my we our me is
are was be been being do does don doesn have has had will would should could may might must ll ve re
s e eg ie etc such like also too very well quite really slightly either whatever whichever which
what when where while until before after once again how depending according instead otherwise even
still here above below between through across along down away apart aside together ahead non

optional optionally preferably ideally preferred prefer preference desired desire needed need
necessary required taste liking choice favourite favorite available possible recommended recommend
suggested want wish use used using work make made get find found buy bought store shop supermarket
market grocery sold online specialty specialist see note tip recipe follows follow instruction
direction page step method divided separated separately reserved reserve kept keep left leftover add
added adjust substitute alternative alternatively similar equivalent equal combination variety type
kind style brand quality good better best great nice fine ok okay usually typically traditionally
traditional classic basic simple regular normal standard ordinary plain homemade home ready prepared
purchased commercial assorted mixed various different

serve served garnish garnishing decorate decoration decorating dust dusting grease greasing oiling
brush brushing drizzling fry frying deep shallow sauté sautéing cook cooking bake baking roast
roasting boil grill grilling dredging dipping rolling kneading coat cover finish finishing soak
soaking spreading thinning thicken thickening sweeten season simmering steaming poaching searing
eating stewing whipping wash top bottom side surface tray skillet dish oven microwave blender
processor mortar pestle grater microplane mandoline peeler knife fork mill grinder sieve fridge
refrigerator freezer room temperature temp night overnight time person people

larger smaller tiny mini baby jumbo giant king long short thick thin wide narrow heavy light lean
bite bitesize whole full low lower high reduced sodium nonfat lowfat skim skimmed semi firm soft
hard tender tough unripe overripe young old mature aged new frozen raw dry dried wet cool chilled
tepid hot iced mild sharp strong weak sweet sour tart bitter spicy salty savory savoury smoky rich
fruity juicy crisp crispy crunchy crusty smooth chunky coarse flaky floury waxy starchy runny clear
liquid solid stale clean pure natural organic virgin pressed refined unrefined unbleached bleached
unwaxed filtered distilled mineral tap spring instant quick active fast action acting rapid rise
easy purpose fashioned free range grass fed farm wild sea heirloom seasonal garden vine leafy flat
flatleaf curly edible food grade neutral unflavored unflavoured unsalted salted unsweetened
sweetened unseasoned unsmoked bittersweet semisweet boneless skinless seedless shelled unshelled
unpeeled uncooked precooked pre pasteurised pasteurized superfine granulated powdered powder meaty
fatty streaky lump loose sturdy woody dense

red green yellow white black brown pink purple blue golden gold dark pale colour color coloured
colored

italian french spanish greek turkish mexican chinese japanese korean thai vietnamese indian asian
english american european persian lebanese moroccan mediterranean middle eastern hungarian german
polish russian swiss dutch process processed kashmiri calabrian sicilian tuscan california idaho
yukon himalayan ceylon atlantic pacific diamond crystal morton gala fuji

chop minced shredded crushed ground cracked cubed halved quartered julienned torn broken crumbled
mashed smashed bruised pounded puréed purée blended sieved strained drained undrained rinsed washed
scrubbed cleaned wiped patted pared cored pitted stoned seeded deseeded stemmed destemmed hulled
husked trimmed topped tailed picked snipped shaved slivered flaked split cut removed remove
discarded discard scraped scooped squeezed juiced zested segmented skinned boned deboned deveined
shucked scaled gutted filleted debearded butterflied tied scored rolled flattened spiralized whisked
whipped stirred shaken cooled warmed heated thawed defrosted refrigerated freeze soaked rehydrated
dehydrated dissolved diluted steeped brewed cooked boiled parboiled blanched steamed poached roasted
toasted grilled broiled charred baked smoked cured canned tinned jarred bottled sun fire leveled
measured attached intact included including excess

thickly lightly loosely firmly tightly gently thoroughly fully evenly partially diagonally diagonal
bias lengthwise lengthways crosswise crossways horizontally moon

juice zest peel rind skin flesh fleshed pulp pith pit stone core end outer inner cap husk petal
flower blossom shoot extract essence brine beard

micro v floz shaped trimming cheesecloth running heat fist hole oak moist unsifted bulk yield
semisoft decorticated disc disk percentage separate selection remainder completely weighed weighing
summer winter farmhouse straight edge opened open pointed consistency minimum maximum unavailable
readymade visible defrost drain rinse strength refreshed jointed bashed unsliced live podded
griddled scissors milled concentrated version rustic choose damp towel presoaked measure enriched
reserving preferable excellent slender center centre thaw rectangle string twine wilted unblanched
twice plump untrimmed following crumbly own individual shred braising imported culinary ideal hand
tasting reconstituted spooned iodized real layer chipping sinew table country nonpareil authentic
common texture delicate untreated undiluted twig scalded stiff thinner thicker suitable example tsps
grounded grinded appr flouring sweetness celsius fahrenheit known called certified strictly
portuguese swedish irish canadian egyptian peruvian
`;
