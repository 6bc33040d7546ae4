import { useInfiniteQuery } from '@tanstack/react-query';
import { getJson } from './client';

const NO_ITEMS = [];
const flatten = ({ pages }) => pages.flatMap((page) => page.items);

/** A `{ items, nextCursor }` list. `data` and `items` are the rows so far; `loadMore` fetches the next page. */
export function usePagedQuery({ url, params, ...options }) {
	const query = useInfiniteQuery({
		queryFn: ({ pageParam, signal }) => getJson(url, { params: { ...params, cursor: pageParam }, signal }),
		initialPageParam: null,
		getNextPageParam: (page) => page.nextCursor,
		select: flatten,
		...options,
	});
	const loadMore = () => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false });
	return { ...query, items: query.data ?? NO_ITEMS, loadMore };
}
