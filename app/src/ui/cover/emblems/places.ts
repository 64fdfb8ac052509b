import airBalloon from '@iconify-icons/game-icons/air-balloon';
import astronautHelmet from '@iconify-icons/game-icons/astronaut-helmet';
import biplane from '@iconify-icons/game-icons/biplane';
import carousel from '@iconify-icons/game-icons/carousel';
import castle from '@iconify-icons/game-icons/castle';
import church from '@iconify-icons/game-icons/church';
import directionSigns from '@iconify-icons/game-icons/direction-signs';
import egyptianPyramids from '@iconify-icons/game-icons/egyptian-pyramids';
import galleon from '@iconify-icons/game-icons/galleon';
import greekTemple from '@iconify-icons/game-icons/greek-temple';
import house from '@iconify-icons/game-icons/house';
import ionicColumn from '@iconify-icons/game-icons/ionic-column';
import lighthouse from '@iconify-icons/game-icons/lighthouse';
import maze from '@iconify-icons/game-icons/maze';
import modernCity from '@iconify-icons/game-icons/modern-city';
import orbital from '@iconify-icons/game-icons/orbital';
import pagoda from '@iconify-icons/game-icons/pagoda';
import rocket from '@iconify-icons/game-icons/rocket';
import sailboat from '@iconify-icons/game-icons/sailboat';
import spookyHouse from '@iconify-icons/game-icons/spooky-house';
import steamLocomotive from '@iconify-icons/game-icons/steam-locomotive';
import stoneBridge from '@iconify-icons/game-icons/stone-bridge';
import stoneTower from '@iconify-icons/game-icons/stone-tower';
import streetLight from '@iconify-icons/game-icons/street-light';
import tombstone from '@iconify-icons/game-icons/tombstone';
import ufo from '@iconify-icons/game-icons/ufo';
import village from '@iconify-icons/game-icons/village';
import windmill from '@iconify-icons/game-icons/windmill';
import windowIcon from '@iconify-icons/game-icons/window';
import woodenDoor from '@iconify-icons/game-icons/wooden-door';
import type { Emblem } from './emblem';

export const PLACE_EMBLEMS: Emblem[] = [
  [castle, 'castle kingdom palace', ['fantasy', 'history']],
  [stoneTower, 'tower', ['fantasy']],
  [spookyHouse, 'haunting haunted manor', ['horror']],
  [house, 'house home', []],
  [village, 'village town', ['general']],
  [modernCity, 'city york manhattan', []],
  [church, 'church cathedral priest', ['history']],
  [woodenDoor, 'door room', ['crime']],
  [windowIcon, 'window', []],
  [stoneBridge, 'bridge river', ['history']],
  [lighthouse, 'lighthouse', ['general']],
  [windmill, 'mill', ['history']],
  [pagoda, 'china japan tokyo', []],
  [egyptianPyramids, 'egypt pyramid nile', []],
  [greekTemple, 'empire republic rome temple', ['ideas']],
  [ionicColumn, 'history pillar philosophy', ['ideas', 'history']],
  [streetLight, 'street', ['crime', 'general']],
  [tombstone, 'grave graveyard cemetery tomb', ['horror']],
  [maze, 'maze labyrinth', ['ideas', 'crime']],
  [carousel, 'circus carnival', []],
  [steamLocomotive, 'train railway railroad express station', ['history']],
  [galleon, 'ship voyage pirate odyssey', ['history']],
  [sailboat, 'boat sail', ['general']],
  [biplane, 'flight pilot', []],
  [airBalloon, 'balloon sky air adventure', ['children', 'general']],
  [rocket, 'rocket space', ['space']],
  [astronautHelmet, 'astronaut martian', ['space']],
  [ufo, 'alien invasion', ['space']],
  [orbital, 'orbit gravity', ['space']],
  [directionSigns, 'road way path', ['general']],
];
