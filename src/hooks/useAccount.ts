import { useStore } from 'zustand';
import { isSignedIn, type AccountState } from '../store/accountStore';
import { useServices } from './useServices';

export const useAccount = <T>(select: (state: AccountState) => T): T =>
  useStore(useServices().account, select);

export const useSignedIn = () => useAccount(isSignedIn);

export const useConnections = () => useAccount(state => state.connections);
