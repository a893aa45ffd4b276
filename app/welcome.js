export { WelcomeView as default } from '../components/birth/WelcomeView';
