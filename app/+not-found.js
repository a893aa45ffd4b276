export { BrokenLinkScreen as default } from '../components/shell/BrokenLinkScreen';
