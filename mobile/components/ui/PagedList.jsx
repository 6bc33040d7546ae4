import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GUTTER } from '@/constants/layout';
import { cn } from '@/lib/cn';
import { Banner } from './Banner';
import { Spinner } from './Spinner';
import { EmptyState, NoData, RefreshFailed } from './States';
import { useRefreshControl } from './useRefreshControl';

function ListEnd({ query }) {
	const { t } = useTranslation();
	if (query.isFetchingNextPage) return <Spinner />;
	if (!query.isFetchNextPageError) return null;
	return (
		<Banner
			tone="warning"
			message={t('moreFailed')}
			action={{ label: t('retry'), onPress: query.loadMore }}
		/>
	);
}

/**
 * A long list of a paged query, with its four states, drawn as one card of rows.
 * Put it in a `<Screen scroll={false}>`. With `plain`, each item draws its own card.
 */
export function PagedList({
	query,
	items = query.items,
	renderItem,
	header,
	footer,
	empty,
	plain = false,
	...props
}) {
	const refreshControl = useRefreshControl(query.refetch);
	const frame = (index) =>
		plain
			? 'pb-3'
			: cn(
					'border-x border-b border-border bg-card px-4 py-1',
					index === 0 && 'rounded-t-lg border-t',
					index === items.length - 1 && 'rounded-b-lg',
				);

	function loadMore() {
		if (!query.isFetchNextPageError) query.loadMore?.();
	}

	return (
		<FlashList
			tabIndex={0}
			data={items}
			keyExtractor={(item) => item.id}
			renderItem={({ item, index }) => <View className={frame(index)}>{renderItem(item, index)}</View>}
			contentContainerStyle={{ paddingHorizontal: GUTTER }}
			maintainVisibleContentPosition={{ disabled: true }}
			keyboardShouldPersistTaps="handled"
			refreshControl={refreshControl}
			onEndReached={loadMore}
			onEndReachedThreshold={1}
			ListHeaderComponent={
				<View className={cn('gap-4', (header || query.isRefetchError) && 'pb-4')}>
					<RefreshFailed query={query} />
					{header}
				</View>
			}
			ListEmptyComponent={
				<View className="gap-4">
					{query.data === undefined ? <NoData query={query} /> : empty && <EmptyState {...empty} />}
				</View>
			}
			ListFooterComponent={
				<View className="gap-4 py-4">
					<ListEnd query={query} />
					{footer}
				</View>
			}
			{...props}
		/>
	);
}
