export interface Ad {
  text: string;
}

/** Where the ad slot gets its content. `load` may reject or take any time. */
export interface AdSlot {
  load(): Promise<Ad>;
}

/** A local stand-in: the app contacts no ad network. */
export const placeholderAds: AdSlot = {
  load: async () => ({ text: 'Ad space' }),
};
