import { enzoAlForno } from './enzo-al-forno';
import { junGinger } from './jun-ginger';
import { kikoMiso } from './kiko-miso';
import { laylaZaatar } from './layla-zaatar';
import { lolaLimon } from './lola-limon';
import { margotMirabelle } from './margot-mirabelle';
import { miraMasala } from './mira-masala';
import { nonnaBasilico } from './nonna-basilico';
import { oliveSprout } from './olive-sprout';
import { pacoPimenton } from './paco-pimenton';
import { poppyCrumble } from './poppy-crumble';
import { samSkillet } from './sam-skillet';

export const KITCHENS = [
  samSkillet,
  nonnaBasilico,
  enzoAlForno,
  poppyCrumble,
  lolaLimon,
  pacoPimenton,
  margotMirabelle,
  laylaZaatar,
  miraMasala,
  kikoMiso,
  junGinger,
  oliveSprout,
];
