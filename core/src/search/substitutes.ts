import type { FoodId } from '../food';
import { lazy } from '../food/lazy';
import { foodIds } from './owning';

/**
 * Model-labelled: what cooks commonly use in place of what. The foods of a row stand in for each
 * other. In a row with "<", those after it stand in for those before it, and not the reverse.
 */
export const SUBSTITUTES = `
ricotta cottage-cheese quark
mascarpone cream-cheese
ricotta quark < cream-cheese mascarpone
parmesan grana-padano pecorino asiago
gruyere comte emmental appenzeller raclette fontina
cheddar monterey-jack gouda edam cantal
gruyere emmental mozzarella provolone < cheddar gouda
mozzarella provolone oaxaca-cheese
burrata < mozzarella
feta goats-cheese queso-fresco cotija
brie camembert reblochon taleggio
gorgonzola roquefort stilton blue-cheese
paneer halloumi
paneer < tofu
cheddar monterey-jack gouda edam emmental gruyere < cheese
sour-cream creme-fraiche greek-yogurt
greek-yogurt labneh sour-cream creme-fraiche < yogurt
yogurt < sour-cream kefir
buttermilk < kefir yogurt
cream heavy-cream single-cream < creme-fraiche evaporated-milk coconut-cream
heavy-cream single-cream
milk whole-milk skimmed-milk oat-milk soy-milk almond-milk rice-milk
coconut-milk coconut-cream
butter margarine ghee
unsalted-butter salted-butter
unsalted-butter salted-butter < margarine
lard shortening vegetable-shortening < butter margarine
peanut-oil corn-oil grapeseed-oil avocado-oil coconut-oil < vegetable-oil sunflower-oil canola-oil
onion red-onion shallot leek
pearl-onion spring-onion < shallot onion red-onion
spring-onion chives
garlic garlic-powder
onion-powder < onion
ginger ground-ginger
galangal < ginger
tomato cherry-tomato canned-tomato
canned-tomato passata tomato-sauce
marinara tomato-paste < passata tomato-sauce canned-tomato
jalapeno serrano-chilli birds-eye-chilli habanero chilli
chilli chilli-flakes cayenne chilli-powder
aleppo-pepper gochugaru espelette-pepper < chilli-flakes paprika
paprika smoked-paprika
red-pepper yellow-pepper green-pepper
poblano < green-pepper bell-pepper
pumpkin butternut-squash acorn-squash kabocha sweet-potato
yam < sweet-potato
turnip swede parsnip celeriac
spinach chard kale collard-greens
cabbage savoy-cabbage napa-cabbage red-cabbage
bok-choy < napa-cabbage chard
broccoli broccolini cauliflower romanesco
arugula watercress lambs-lettuce spinach
snow-pea sugar-snap-pea green-bean
portobello shiitake oyster-mushroom porcini chanterelle button-mushroom
portobello shiitake oyster-mushroom porcini chanterelle < mushroom
lemon lime
lemon-juice lime-juice
lemon-zest lime-zest orange-zest
orange mandarin blood-orange
apple pear
peach nectarine apricot
strawberry raspberry blueberry blackberry
raisin currant dried-cranberry
date prune dried-fig dried-apricot
parsley cilantro chervil
oregano marjoram thyme
basil thai-basil
italian-seasoning herbes-de-provence < oregano thyme
rosemary sage < thyme
nutmeg mace
allspice < clove mixed-spice
garam-masala curry-powder
anise star-anise fennel-seed
white-pepper < black-pepper
ground-beef ground-pork ground-lamb ground-turkey ground-chicken ground-meat
chicken turkey
chicken-breast chicken-thigh chicken-leg
chuck brisket short-rib
sirloin ribeye flank-steak beef-tenderloin steak
veal < pork beef
mutton goat-meat < lamb
pork-chop pork-loin
bacon pancetta guanciale salt-pork
prosciutto < ham
salami pepperoni chorizo
cod haddock hake pollock whiting halibut tilapia
sea-bass sea-bream snapper grouper
sole plaice turbot
salmon trout
mackerel sardine herring
mussel clam cockle
langoustine crayfish lobster < shrimp
squid cuttlefish
tofu tempeh
white-bean butter-bean borlotti-bean flageolet chickpea
kidney-bean black-bean pinto-bean borlotti-bean
red-lentil green-lentil black-lentil split-pea
red-lentil black-lentil < lentil
walnut pecan hazelnut almond
cashew macadamia peanut
pine-nut pistachio < almond cashew sunflower-seed
ground-almonds < almond
peanut-butter almond-butter cashew-butter sunflower-seed-butter tahini
pumpkin-seed sunflower-seed
flaxseed chia-seed
basmati-rice jasmine-rice brown-rice rice
risotto-rice short-grain-rice sushi-rice
couscous bulgur quinoa
barley farro spelt freekeh
spaghetti linguine bucatini tagliatelle pappardelle angel-hair vermicelli
penne rigatoni macaroni fusilli farfalle orecchiette conchiglie
angel-hair vermicelli orzo egg-pasta < pasta
egg-noodle ramen udon soba
noodle egg-noodle < spaghetti
rice-noodle glass-noodle
polenta cornmeal
baguette ciabatta sourdough-bread white-bread wholemeal-bread
baguette ciabatta sourdough-bread rye-bread breadcrumbs panko crouton < bread
brioche challah
pita naan chapati flour-tortilla flatbread
flour-tortilla corn-tortilla
breadcrumbs panko
cornstarch potato-starch arrowroot tapioca
bread-flour cake-flour pasta-flour spelt-flour wholemeal-flour < flour
brown-sugar demerara-sugar coconut-sugar palm-sugar
honey maple-syrup agave-syrup golden-syrup
corn-syrup glucose golden-syrup
vanilla-extract vanilla-pod vanilla-sugar
dark-chocolate milk-chocolate chocolate-chip
milk-chocolate chocolate-chip < chocolate
digestive-biscuit speculoos shortbread
gelatine agar
apricot-jam strawberry-jam raspberry-jam < jam
chicken-stock vegetable-stock turkey-stock
beef-stock veal-stock lamb-stock meat-stock
beef-stock fish-stock < vegetable-stock chicken-stock
chicken-stock beef-stock vegetable-stock meat-stock < stock stock-cube
white-wine-vinegar red-wine-vinegar cider-vinegar rice-vinegar sherry-vinegar white-vinegar
white-wine-vinegar red-wine-vinegar cider-vinegar rice-vinegar wine-vinegar < vinegar
soy-sauce tamari coconut-aminos
fish-sauce worcestershire-sauce < soy-sauce
oyster-sauce hoisin
hot-sauce sriracha chilli-sauce
harissa chilli-paste gochujang
dijon-mustard wholegrain-mustard english-mustard mustard
black-olive green-olive
caper < green-olive
white-wine vermouth
red-wine white-wine < wine
sherry marsala madeira port
rice-wine sake mirin sherry
brandy rum whisky calvados
espresso instant-coffee coffee
`;

const table = lazy(() => {
  const substitutes = new Map<FoodId, FoodId[]>();
  for (const row of SUBSTITUTES.trim().split('\n')) {
    const [wanted = [], offered = wanted] = row.split('<').map(foodIds);
    for (const id of wanted) {
      const others = offered.filter((other) => other !== id);
      substitutes.set(id, [...(substitutes.get(id) ?? []), ...others]);
    }
  }
  return substitutes;
});

/** The closest first. */
export function usualSubstitutes(id: FoodId): readonly FoodId[] {
  return table().get(id) ?? [];
}
