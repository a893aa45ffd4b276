import jupiter from './advice/jupiter.json';
import mars from './advice/mars.json';
import mercury from './advice/mercury.json';
import moon from './advice/moon.json';
import neptune from './advice/neptune.json';
import pluto from './advice/pluto.json';
import saturn from './advice/saturn.json';
import sun from './advice/sun.json';
import uranus from './advice/uranus.json';
import venus from './advice/venus.json';

/** Do and Avoid lines: [transitBody][aspectGroup][house] → variants. */
export const ADVICE_TABLE = {
  Sun: sun,
  Moon: moon,
  Mercury: mercury,
  Venus: venus,
  Mars: mars,
  Jupiter: jupiter,
  Saturn: saturn,
  Uranus: uranus,
  Neptune: neptune,
  Pluto: pluto,
};
