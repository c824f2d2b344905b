import type { Personality, Species } from '@/pipeline/types';

export interface Coat {
  fur: string;
  /** The fur in shadow. */
  shade: string;
  /** Muzzle, chest and paws. */
  light: string;
  /** Ears, tail, stripes and patches. */
  mark: string;
}

const coat = (fur: string, shade: string, light: string, mark: string): Coat => ({
  fur,
  shade,
  light,
  mark,
});

/** Each personality is played by an animal of its own. */
export const COATS: Record<Species, Record<Personality, Coat>> = {
  cat: {
    sassy: coat('#FFF1DE', '#E6C9B4', '#FFFFFF', '#B98A78'), // Birman
    shy: coat('#CFCBE0', '#ADA6C6', '#FFFFFF', '#9890B5'), // grey kitten
    dramatic: coat('#6E6688', '#534B6B', '#FFF8EE', '#6E6688'), // tuxedo
    lazy: coat('#FFAE52', '#EB8F35', '#FFF0D6', '#DB7425'), // ginger tabby
    curious: coat('#FFF6EA', '#E5D0BF', '#FFFFFF', '#F59A45'), // calico
    grumpy: coat('#9BA7C4', '#7985A6', '#DDE3F2', '#66718F'), // British Shorthair
  },
  dog: {
    sassy: coat('#FFE3D3', '#EDBFB0', '#FFF6EE', '#FFFFFF'), // poodle
    shy: coat('#F5CE8E', '#DFAE66', '#FFF1D6', '#C98A45'), // retriever puppy
    dramatic: coat('#8994B3', '#6A7494', '#FFFFFF', '#6A7494'), // husky
    lazy: coat('#DE9652', '#BF783B', '#FFF5E6', '#8F502B'), // basset
    curious: coat('#FFF6EA', '#E5D0BF', '#FFFFFF', '#CF7F3C'), // terrier
    grumpy: coat('#E3B07A', '#C38D58', '#FFF0DC', '#96603A'), // bulldog
  },
};

/** What the drawing of one character's head or body is given. */
export interface Character {
  species: Species;
  personality: Personality;
  coat: Coat;
}
