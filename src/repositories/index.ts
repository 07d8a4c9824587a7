import type { Services } from '../services/types';

export interface Repositories {}

export function createRepositories(_services: Services): Repositories {
  return {};
}
