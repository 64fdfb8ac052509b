import amphora from '@iconify-icons/game-icons/amphora';
import ampleDress from '@iconify-icons/game-icons/ample-dress';
import angelWings from '@iconify-icons/game-icons/angel-wings';
import atom from '@iconify-icons/game-icons/atom';
import bowArrow from '@iconify-icons/game-icons/bow-arrow';
import brain from '@iconify-icons/game-icons/brain';
import broadsword from '@iconify-icons/game-icons/broadsword';
import candleHolder from '@iconify-icons/game-icons/candle-holder';
import chessKnight from '@iconify-icons/game-icons/chess-knight';
import circuitry from '@iconify-icons/game-icons/circuitry';
import coffeeCup from '@iconify-icons/game-icons/coffee-cup';
import compass from '@iconify-icons/game-icons/compass';
import cookingPot from '@iconify-icons/game-icons/cooking-pot';
import crossedSwords from '@iconify-icons/game-icons/crossed-swords';
import crown from '@iconify-icons/game-icons/crown';
import crystalBall from '@iconify-icons/game-icons/crystal-ball';
import deathSkull from '@iconify-icons/game-icons/death-skull';
import diamondRing from '@iconify-icons/game-icons/diamond-ring';
import dna1 from '@iconify-icons/game-icons/dna1';
import dramaMasks from '@iconify-icons/game-icons/drama-masks';
import dutchBike from '@iconify-icons/game-icons/dutch-bike';
import erlenmeyer from '@iconify-icons/game-icons/erlenmeyer';
import fingerPrint from '@iconify-icons/game-icons/finger-print';
import footsteps from '@iconify-icons/game-icons/footsteps';
import ghost from '@iconify-icons/game-icons/ghost';
import guitar from '@iconify-icons/game-icons/guitar';
import handcuffs from '@iconify-icons/game-icons/handcuffs';
import hearts from '@iconify-icons/game-icons/hearts';
import hourglass from '@iconify-icons/game-icons/hourglass';
import key from '@iconify-icons/game-icons/key';
import kite from '@iconify-icons/game-icons/kite';
import laurelCrown from '@iconify-icons/game-icons/laurel-crown';
import lightBulb from '@iconify-icons/game-icons/light-bulb';
import lips from '@iconify-icons/game-icons/lips';
import loveLetter from '@iconify-icons/game-icons/love-letter';
import lyre from '@iconify-icons/game-icons/lyre';
import magnifyingGlass from '@iconify-icons/game-icons/magnifying-glass';
import mirrorMirror from '@iconify-icons/game-icons/mirror-mirror';
import oldLantern from '@iconify-icons/game-icons/old-lantern';
import openBook from '@iconify-icons/game-icons/open-book';
import palette from '@iconify-icons/game-icons/palette';
import paperCrane from '@iconify-icons/game-icons/paper-crane';
import plainDagger from '@iconify-icons/game-icons/plain-dagger';
import pocketWatch from '@iconify-icons/game-icons/pocket-watch';
import pointyHat from '@iconify-icons/game-icons/pointy-hat';
import poisonBottle from '@iconify-icons/game-icons/poison-bottle';
import queenCrown from '@iconify-icons/game-icons/queen-crown';
import quillInk from '@iconify-icons/game-icons/quill-ink';
import revolver from '@iconify-icons/game-icons/revolver';
import ring from '@iconify-icons/game-icons/ring';
import rockingChair from '@iconify-icons/game-icons/rocking-chair';
import scales from '@iconify-icons/game-icons/scales';
import semiClosedEye from '@iconify-icons/game-icons/semi-closed-eye';
import spartanHelmet from '@iconify-icons/game-icons/spartan-helmet';
import spellBook from '@iconify-icons/game-icons/spell-book';
import spy from '@iconify-icons/game-icons/spy';
import suitcase from '@iconify-icons/game-icons/suitcase';
import teapot from '@iconify-icons/game-icons/teapot';
import topHat from '@iconify-icons/game-icons/top-hat';
import treasureMap from '@iconify-icons/game-icons/treasure-map';
import twoCoins from '@iconify-icons/game-icons/two-coins';
import umbrella from '@iconify-icons/game-icons/umbrella';
import vintageRobot from '@iconify-icons/game-icons/vintage-robot';
import violin from '@iconify-icons/game-icons/violin';
import wineGlass from '@iconify-icons/game-icons/wine-glass';
import type { Emblem } from './emblem';

export const OBJECT_EMBLEMS: Emblem[] = [
  [broadsword, 'sword blade steel', ['fantasy']],
  [crossedSwords, 'war battle clash', ['fantasy', 'history']],
  [crown, 'king crown throne prince royal', ['fantasy', 'history']],
  [queenCrown, 'queen princess empress', ['fantasy']],
  [pointyHat, 'witch witches wizard sorcerer', ['fantasy']],
  [crystalBall, 'prophecy fortune fate', ['fantasy']],
  [spellBook, 'magic spell magician', ['fantasy']],
  [ring, 'ring', []],
  [diamondRing, 'wedding bride marriage husband wife', ['romance']],
  [bowArrow, 'arrow hunt hunter hunger', ['fantasy']],
  [spartanHelmet, 'achilles troy iliad warrior', []],
  [vintageRobot, 'robot android machine', ['space']],
  [atom, 'atom atomic physics quantum', ['space']],
  [dna1, 'gene evolution species', ['nature']],
  [circuitry, 'code computer programming software data', ['space']],
  [magnifyingGlass, 'mystery detective case clue', ['crime']],
  [fingerPrint, 'crime evidence identity', ['crime']],
  [revolver, 'gun gunslinger shot', ['crime']],
  [plainDagger, 'murder knife dagger assassin killer', ['crime']],
  [poisonBottle, 'poison', ['crime']],
  [handcuffs, 'prison prisoner thief', ['crime']],
  [key, 'key secret locked', ['crime', 'general']],
  [footsteps, 'walk gone missing', ['crime']],
  [spy, 'spy agent', ['crime']],
  [topHat, 'gentleman duke viscount', ['history']],
  [ghost, 'ghost phantom', ['horror']],
  [deathSkull, 'death dead bone skull', ['horror']],
  [candleHolder, 'candle light dark darkness', ['horror', 'general']],
  [oldLantern, 'shadow lantern', ['fantasy', 'general']],
  [loveLetter, 'letter dear', ['romance']],
  [hearts, 'love heart lover', ['romance']],
  [lips, 'kiss', ['romance']],
  [ampleDress, 'dress lady', ['romance', 'history']],
  [wineGlass, 'wine party', ['romance']],
  [teapot, 'tea', ['romance', 'general']],
  [coffeeCup, 'coffee cafe breakfast', ['romance']],
  [cookingPot, 'kitchen cook cooking cookbook food', []],
  [umbrella, 'umbrella', ['romance', 'general']],
  [laurelCrown, 'hero heroes glory', ['ideas', 'history']],
  [amphora, 'myth mythology', ['history', 'ideas']],
  [quillInk, 'poem poetry writing essay diary', ['ideas', 'general']],
  [dramaMasks, 'play tragedy comedy theatre', []],
  [lyre, 'song ballad sing', ['ideas']],
  [violin, 'music', ['general']],
  [guitar, 'band guitar', []],
  [hourglass, 'time hour', ['ideas', 'general']],
  [pocketWatch, 'clock watch minute', ['history', 'general']],
  [compass, 'compass north journey', ['ideas', 'general']],
  [treasureMap, 'map treasure atlas', ['children']],
  [suitcase, 'travel traveler traveller', ['general']],
  [kite, 'kite', ['children']],
  [dutchBike, 'bicycle', ['general']],
  [openBook, 'book library bookshop reading reader', ['ideas']],
  [lightBulb, 'idea invention creativity', ['ideas']],
  [brain, 'mind brain think thinking psychology', ['ideas']],
  [scales, 'justice law trial', ['ideas']],
  [chessKnight, 'game chess knight strategy', ['ideas', 'crime']],
  [twoCoins, 'money rich gold capital wealth', []],
  [mirrorMirror, 'mirror glass', ['fantasy']],
  [semiClosedEye, 'eye see', ['horror', 'space']],
  [angelWings, 'angel heaven', []],
  [erlenmeyer, 'chemistry science hypothesis alchemist', []],
  [palette, 'art artist painter portrait', []],
  [paperCrane, 'paper', ['general']],
  [rockingChair, 'grandmother', ['general']],
];
