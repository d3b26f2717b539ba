import { INSTRUMENTS } from '@standlight/core';
import { capitalize } from 'es-toolkit';

export const INSTRUMENT_OPTIONS = INSTRUMENTS.map((value) => ({ value, label: capitalize(value) }));
