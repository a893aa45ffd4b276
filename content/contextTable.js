import jupiter from './context/jupiter.json';
import mars from './context/mars.json';
import mercury from './context/mercury.json';
import moon from './context/moon.json';
import neptune from './context/neptune.json';
import pluto from './context/pluto.json';
import saturn from './context/saturn.json';
import sun from './context/sun.json';
import uranus from './context/uranus.json';
import venus from './context/venus.json';

/** Transit context: [transitBody][aspectGroup][natalBody] → `{ headline, text }`. */
export const CONTEXT_TABLE = {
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
