import { addListener } from '@reduxjs/toolkit';
import type { AppDispatch, RootState, Services } from './types';

/** `dispatch(addAppListener({ actionCreator, effect }))` runs `effect` after each matching action. */
export const addAppListener = addListener.withTypes<RootState, AppDispatch, Services>();
