import bat from '@iconify-icons/game-icons/bat';
import bearHead from '@iconify-icons/game-icons/bear-head';
import bee from '@iconify-icons/game-icons/bee';
import butterfly from '@iconify-icons/game-icons/butterfly';
import cat from '@iconify-icons/game-icons/cat';
import deer from '@iconify-icons/game-icons/deer';
import dove from '@iconify-icons/game-icons/dove';
import dragonfly from '@iconify-icons/game-icons/dragonfly';
import elephant from '@iconify-icons/game-icons/elephant';
import feather from '@iconify-icons/game-icons/feather';
import fox from '@iconify-icons/game-icons/fox';
import griffinSymbol from '@iconify-icons/game-icons/griffin-symbol';
import heron from '@iconify-icons/game-icons/heron';
import horseHead from '@iconify-icons/game-icons/horse-head';
import hummingbird from '@iconify-icons/game-icons/hummingbird';
import lion from '@iconify-icons/game-icons/lion';
import nautilusShell from '@iconify-icons/game-icons/nautilus-shell';
import octopus from '@iconify-icons/game-icons/octopus';
import owl from '@iconify-icons/game-icons/owl';
import pig from '@iconify-icons/game-icons/pig';
import rabbit from '@iconify-icons/game-icons/rabbit';
import rat from '@iconify-icons/game-icons/rat';
import raven from '@iconify-icons/game-icons/raven';
import seaDragon from '@iconify-icons/game-icons/sea-dragon';
import sittingDog from '@iconify-icons/game-icons/sitting-dog';
import snake from '@iconify-icons/game-icons/snake';
import spermWhale from '@iconify-icons/game-icons/sperm-whale';
import spiderWeb from '@iconify-icons/game-icons/spider-web';
import sparrow from '@iconify-icons/game-icons/sparrow';
import swan from '@iconify-icons/game-icons/swan';
import tigerHead from '@iconify-icons/game-icons/tiger-head';
import tropicalFish from '@iconify-icons/game-icons/tropical-fish';
import turtle from '@iconify-icons/game-icons/turtle';
import unicorn from '@iconify-icons/game-icons/unicorn';
import wolfHowl from '@iconify-icons/game-icons/wolf-howl';
import type { Emblem } from './emblem';

export const ANIMAL_EMBLEMS: Emblem[] = [
  [seaDragon, 'dragon wyrm wing eragon', ['fantasy']],
  [griffinSymbol, 'beast creature griffin', ['fantasy', 'history']],
  [unicorn, 'unicorn', ['fantasy', 'children']],
  [raven, 'raven crow blackbird', ['horror', 'crime', 'fantasy']],
  [bat, 'bat vampire dracula', ['horror']],
  [spiderWeb, 'web spider', ['horror', 'crime']],
  [swan, 'swan', ['romance', 'general']],
  [butterfly, 'butterfly moth change', ['romance', 'general']],
  [hummingbird, 'hummingbird', ['romance', 'nature']],
  [
    sparrow,
    'bird swallow sparrow mockingbird mockingjay nightingale goldfinch songbird',
    ['general', 'history'],
  ],
  [dove, 'dove peace hope', ['ideas']],
  [heron, 'heron crane marsh', ['general', 'nature']],
  [owl, 'owl wisdom wise', ['fantasy', 'ideas', 'children']],
  [wolfHowl, 'wolf wolves wild', ['fantasy']],
  [fox, 'fox', ['children', 'general']],
  [cat, 'cat kitten', ['children']],
  [sittingDog, 'dog puppy hound', ['children']],
  [horseHead, 'horse pony rider', ['history']],
  [lion, 'lion', ['fantasy']],
  [tigerHead, 'tiger', []],
  [bearHead, 'bear', []],
  [deer, 'deer stag hart', ['nature', 'general']],
  [rabbit, 'rabbit hare bunny', ['children']],
  [bee, 'bee honey hive', ['nature', 'general']],
  [dragonfly, 'dragonfly', ['nature', 'general']],
  [snake, 'snake serpent viper', ['fantasy', 'horror']],
  [elephant, 'elephant', ['children']],
  [pig, 'pig farm', []],
  [rat, 'rat mouse mice plague', []],
  [turtle, 'turtle tortoise', ['children']],
  [spermWhale, 'whale', ['nature']],
  [tropicalFish, 'fish', ['nature']],
  [octopus, 'octopus kraken', ['nature']],
  [nautilusShell, 'shell', ['nature', 'ideas', 'general']],
  [feather, 'feather', ['general']],
];
