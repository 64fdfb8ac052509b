import acorn from '@iconify-icons/game-icons/acorn';
import bigWave from '@iconify-icons/game-icons/big-wave';
import cactus from '@iconify-icons/game-icons/cactus';
import cherry from '@iconify-icons/game-icons/cherry';
import daisy from '@iconify-icons/game-icons/daisy';
import dandelionFlower from '@iconify-icons/game-icons/dandelion-flower';
import deadWood from '@iconify-icons/game-icons/dead-wood';
import earthAfricaEurope from '@iconify-icons/game-icons/earth-africa-europe';
import fallingStar from '@iconify-icons/game-icons/falling-star';
import fern from '@iconify-icons/game-icons/fern';
import flame from '@iconify-icons/game-icons/flame';
import galaxy from '@iconify-icons/game-icons/galaxy';
import ginkgoLeaf from '@iconify-icons/game-icons/ginkgo-leaf';
import grapes from '@iconify-icons/game-icons/grapes';
import lemon from '@iconify-icons/game-icons/lemon';
import lightningStorm from '@iconify-icons/game-icons/lightning-storm';
import lotusFlower from '@iconify-icons/game-icons/lotus-flower';
import mapleLeaf from '@iconify-icons/game-icons/maple-leaf';
import moon from '@iconify-icons/game-icons/moon';
import mountains from '@iconify-icons/game-icons/mountains';
import mushroomGills from '@iconify-icons/game-icons/mushroom-gills';
import oak from '@iconify-icons/game-icons/oak';
import olive from '@iconify-icons/game-icons/olive';
import palmTree from '@iconify-icons/game-icons/palm-tree';
import pear from '@iconify-icons/game-icons/pear';
import pineTree from '@iconify-icons/game-icons/pine-tree';
import raining from '@iconify-icons/game-icons/raining';
import ringedPlanet from '@iconify-icons/game-icons/ringed-planet';
import rose from '@iconify-icons/game-icons/rose';
import shinyApple from '@iconify-icons/game-icons/shiny-apple';
import snowflake2 from '@iconify-icons/game-icons/snowflake-2';
import strawberry from '@iconify-icons/game-icons/strawberry';
import sun from '@iconify-icons/game-icons/sun';
import sunflower from '@iconify-icons/game-icons/sunflower';
import vineFlower from '@iconify-icons/game-icons/vine-flower';
import wheat from '@iconify-icons/game-icons/wheat';
import willowTree from '@iconify-icons/game-icons/willow-tree';
import type { Emblem } from './emblem';

export const NATURE_EMBLEMS: Emblem[] = [
  [rose, 'rose thorn beauty', ['romance']],
  [daisy, 'flower daisy bloom spring', ['romance', 'general']],
  [sunflower, 'sunflower', ['general']],
  [lotusFlower, 'lotus zen mindfulness meditation', ['ideas']],
  [vineFlower, 'garden', ['romance', 'general']],
  [cherry, 'cherry', ['romance']],
  [strawberry, 'strawberry', ['romance', 'children']],
  [lemon, 'lemon', ['general']],
  [shinyApple, 'apple eden orchard', ['general']],
  [pear, 'pear', ['general']],
  [grapes, 'grape vine', ['general']],
  [olive, 'olive', ['history', 'general']],
  [oak, 'tree oak wood', ['nature', 'general']],
  [pineTree, 'forest pine christmas', ['nature']],
  [willowTree, 'willow', ['general']],
  [ginkgoLeaf, 'leaf leaves', ['general', 'nature']],
  [mapleLeaf, 'autumn', ['general']],
  [fern, 'fern green jungle', ['nature', 'general']],
  [acorn, 'acorn seed', ['nature', 'children']],
  [wheat, 'wheat rye harvest field', []],
  [dandelionFlower, 'wind dandelion', ['general']],
  [mushroomGills, 'mushroom fungi', ['nature']],
  [cactus, 'desert cactus', []],
  [sun, 'sun summer dawn morning', ['general']],
  [moon, 'moon night midnight twilight eclipse', ['fantasy']],
  [fallingStar, 'star comet stardust', ['space']],
  [ringedPlanet, 'planet saturn mars', ['space']],
  [galaxy, 'galaxy universe cosmos', ['space']],
  [flame, 'fire flame burn burning ember ashes inferno', ['fantasy']],
  [snowflake2, 'snow winter ice cold frost', []],
  [raining, 'rain', []],
  [lightningStorm, 'storm lightning thunder tempest', []],
  [bigWave, 'sea ocean wave water tide', []],
  [palmTree, 'island beach vacation paradise', []],
  [mountains, 'mountain hill peak', ['nature']],
  [earthAfricaEurope, 'earth world', ['nature']],
  [deadWood, 'hollow', ['horror']],
];
