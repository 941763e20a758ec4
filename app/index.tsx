export { HomeScreen as default } from '@/features/projects';
