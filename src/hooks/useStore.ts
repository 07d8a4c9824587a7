import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { Repositories } from '../repositories';
import type { AppDispatch, AppThunk, RootState } from '../store/types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

const readRepositories: AppThunk<Repositories> = (
  _dispatch,
  _getState,
  extra,
) => extra.repositories;

/** The repositories that the store's thunks use. It needs only the Redux provider. */
export function useRepositories(): Repositories {
  const dispatch = useAppDispatch();
  return useMemo(() => dispatch(readRepositories), [dispatch]);
}
