export { PhotoScreen } from './components/photo-screen';
