export { saveToAlbum } from './save-to-album';
