import { useDispatch, useSelector, useStore } from 'react-redux';

import type { AccountStore, AppDispatch, RootState } from '../store/createAccountStore';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AccountStore>();
