export { ExportSheet } from './components/export-sheet';
