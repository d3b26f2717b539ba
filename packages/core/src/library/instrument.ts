export const INSTRUMENTS = ['guitar', 'ukulele', 'mandolin', 'banjo'] as const;
export type Instrument = (typeof INSTRUMENTS)[number];
