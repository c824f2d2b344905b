import { download } from '../share/download.web';
import type { SaveToAlbum } from './types';

export const saveToAlbum: SaveToAlbum = async ({ uri }, name) => download(uri, name);
