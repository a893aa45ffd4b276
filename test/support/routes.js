import { readdirSync } from 'node:fs';

const ONBOARDING_URLS = ['/welcome', '/birth-data'];

function convertRouteFileToUrl(fileName) {
  return `/${fileName}`
    .replaceAll('\\', '/')
    .replace('/(tabs)', '')
    .replace(/(index)?\.js$/, '')
    .replace('[date]', '2027-01-09')
    .replace('[body]', 'Moon');
}

/** One URL for each file in app/ that needs a profile, so that a new route is tested at once. */
export const PROFILE_URLS = readdirSync('app', { recursive: true })
  .filter((fileName) => fileName.endsWith('.js') && !/_layout|\+not-found/.test(fileName))
  .map(convertRouteFileToUrl)
  .filter((url) => !ONBOARDING_URLS.includes(url));
