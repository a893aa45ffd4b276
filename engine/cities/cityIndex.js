/** Returns the bundled city index. The first call loads it, and the module cache then keeps it. */
export function loadCityIndex() {
  return require('../../assets/data/cities.json');
}
