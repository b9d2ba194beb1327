import {useDispatch, useSelector, useStore} from 'react-redux';
import type {Store} from '@reduxjs/toolkit';
import type {Practice} from '../api/generated';
import type {AppDispatch, RootState} from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<Store<RootState>>();

/** The account, locations, services, limits and phrases. Always available, offline too. */
export function usePractice(): Practice {
  return useAppSelector(state => state.practice);
}
