import { loadModels } from '@/platform/models/load-models.web';
import { serveReader } from '../engine/serve-reader';

serveReader(loadModels);
