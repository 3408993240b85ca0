import type { components } from './api.generated';

type Schemas = components['schemas'];

export type ImportPreview = Schemas['ImportPreview'];
export type ImportChange = Schemas['ImportChange'];
export type ImportRowError = Schemas['ImportRowError'];
export type ImportTeam = Schemas['ImportTeam'];
export type ImportConfirmation = Schemas['ImportConfirmation'];
export type ImportOptions = Omit<Schemas['ImportForm'], 'file' | 'text'>;
