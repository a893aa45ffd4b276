import jupiter from './focus/jupiter.json';
import mars from './focus/mars.json';
import mercury from './focus/mercury.json';
import moon from './focus/moon.json';
import neptune from './focus/neptune.json';
import pluto from './focus/pluto.json';
import saturn from './focus/saturn.json';
import sun from './focus/sun.json';
import uranus from './focus/uranus.json';
import venus from './focus/venus.json';

/** Focus sentences: [transitBody][aspectGroup][house] → sentence. */
export const FOCUS_TABLE = {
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
