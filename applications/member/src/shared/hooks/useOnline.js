import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const isOnline = () => onlineManager.isOnline();

/** False while the phone has no network, or the club's server cannot be reached. */
export const useOnline = () => useSyncExternalStore(onlineManager.subscribe, isOnline);
