import type { DecodeOptions } from '../node/frames';

/** The ways in which real filming is worse than the clips. */
export const HARDSHIPS: Record<string, DecodeOptions> = {
  'dim and noisy': {
    filter: 'colorchannelmixer=rr=0.4:gg=0.4:bb=0.4,format=yuv444p,noise=alls=10:allf=t',
  },
  shaken: {
    filter:
      "rotate='0.04*sin(9*t)',pad=iw+40:ih+40:20:20,crop=iw-40:ih-40:'20+12*sin(13*t)+6*sin(31*t)':'20+12*sin(11*t+1)+6*sin(37*t)'",
  },
  mirrored: { filter: 'hflip' },
  'half size': { filter: 'pad=2*iw:2*ih:iw/2:ih/2,scale=iw/2:ih/2:flags=area' },
  '8 a second': { perSecond: 8 },
};

/** Three seconds of a photo, with a camera's changing noise. */
export const STILL_PET: DecodeOptions = {
  filter: 'loop=44:1,setpts=N/15/TB,format=yuv444p,noise=alls=8:allf=t',
};
