import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui';
import { FormError, Sheet } from '@/components/ui/forms';
import { MediaImage } from '@/components/ui/MediaImage';
import { MessageRow } from './MessageRow';

const STICK_TO_END = {
	startRenderingFromBottom: true,
	autoscrollToBottomThreshold: 0.3,
	animateAutoScrollToBottom: false,
};

function Earlier({ earlier }) {
	const { t } = useTranslation('chat');
	return (
		<View className="gap-2 px-4">
			<FormError error={earlier.error} />
			<Button
				needsServer
				variant="link"
				size="small"
				label={t('earlier')}
				loading={earlier.isLoading}
				onPress={earlier.load}
			/>
		</View>
	);
}

/** Opens at the latest message, follows new ones while the reader is there, and pages back at the top. */
export function MessageList({ rows, earlier, footer }) {
	const { t } = useTranslation('chat');
	const list = useRef(null);
	const [photoId, setPhotoId] = useState(null);
	const last = rows.at(-1);
	const ownLatestKey = last.mark && last.key;

	useEffect(() => {
		if (ownLatestKey) list.current?.scrollToEnd({ animated: false });
	}, [ownLatestKey]);

	return (
		<>
			<FlashList
				ref={list}
				tabIndex={0}
				data={rows}
				keyExtractor={(row) => row.key}
				getItemType={(row) => row.message.kind}
				renderItem={({ item }) => <MessageRow row={item} onOpenPhoto={setPhotoId} />}
				maintainVisibleContentPosition={STICK_TO_END}
				keyboardShouldPersistTaps="handled"
				ListHeaderComponent={earlier ? <Earlier earlier={earlier} /> : null}
				ListFooterComponent={<View className="gap-3 px-4 py-2">{footer}</View>}
			/>
			{photoId && (
				<Sheet title={t('photo')} onClose={() => setPhotoId(null)}>
					<MediaImage
						mediaId={photoId}
						label={t('photo')}
						resizeMode="contain"
						className="h-[480px] w-full"
					/>
				</Sheet>
			)}
		</>
	);
}
