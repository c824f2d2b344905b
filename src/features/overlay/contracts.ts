import type { BubblePainter } from '@/pipeline/bubble/painter';

export type StartPainter = () => Promise<BubblePainter>;
