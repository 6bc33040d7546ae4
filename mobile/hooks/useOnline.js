import { reachability } from '@/api/reachability';
import { useObservable } from '@/lib/observable';

/** Whether our server answers. */
export const useOnline = () => useObservable(reachability).online;
