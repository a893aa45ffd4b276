/** Returns the capital letters of `name`: "RJ" for Rio de Janeiro. */
export function getInitials(name) {
  return name.replace(/[^A-Z]/g, '');
}
