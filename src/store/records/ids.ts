import { nanoid } from 'nanoid/non-secure';

/** Ids are no secrets, and Hermes has no `crypto`. */
export const newId = (): string => nanoid();

// Derived ids make the same thing, created on two phones, one record.

export const itemId = (listId: string, symbol: string): string =>
  `item:${listId}:${symbol}`;

export const positionId = (portfolioId: string, symbol: string): string =>
  `position:${portfolioId}:${symbol}`;

export const workspaceId = (symbol: string): string => `workspace:${symbol}`;

export const SETTINGS_ID = 'settings';
