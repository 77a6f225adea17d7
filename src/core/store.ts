import {
  configureStore,
  type Reducer,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {Services} from '../services';
import type {SoundJobs} from './beat/soundJobs';
import type {MediaCollector} from './media/mediaCollector';
import type {Persistence} from './persistence/types';
import type {RootState} from './rootReducer';

export interface ThunkExtra {
  services: Services;
  persistence: Persistence;
  mediaCollector: MediaCollector;
  soundJobs: SoundJobs;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppStore = {dispatch: AppDispatch} & Store<RootState>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkExtra,
  UnknownAction
>;

export function createAppStore<State extends RootState>(
  reducer: Reducer<State>,
  extraArgument: ThunkExtra,
): AppStore {
  return configureStore({
    // Hides redux-persist's `_persist` key from the rest of the app.
    reducer: reducer as unknown as Reducer<RootState>,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument},
        // Both checks traverse the whole library on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
