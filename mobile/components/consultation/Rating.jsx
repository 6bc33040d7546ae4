import { ratingSchema } from '@insurance-claims/domain/consultation/schemas';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useRate } from '@/api/consultations';
import { Text, Touchable, Widget, toast } from '@/components/ui';
import { FormSheet, TextField, useZodForm } from '@/components/ui/forms';
import { useTheme } from '@/hooks/useTheme';
import { useConsultationWords } from './wording';

const SCORES = [1, 2, 3, 4, 5];

function Stars({ value = 0, onChange }) {
	const { t } = useConsultationWords();
	const { colours } = useTheme();
	return (
		<View className="items-center gap-1 py-1">
			<View role="radiogroup" aria-label={t('rating.question')} className="flex-row">
				{SCORES.map((score) => (
					<Touchable
						key={score}
						role="radio"
						aria-checked={score === value}
						aria-label={t('rating.stars', { count: score })}
						className="w-12 items-center"
						onPress={() => onChange(score)}
					>
						<Star
							aria-hidden
							size={32}
							strokeWidth={1.5}
							color={score <= value ? colours.warning : colours.muted}
							fill={score <= value ? colours.warning : 'none'}
						/>
					</Touchable>
				))}
			</View>
			{value > 0 && (
				<Text variant="label" tone="muted">
					{t(`rating.scores.${value}`)}
				</Text>
			)}
		</View>
	);
}

function RatingSheet({ request, score, onClose }) {
	const { t } = useConsultationWords();
	const rate = useRate(request.id);
	const form = useZodForm(ratingSchema, { score, comment: request.rating?.comment ?? '' });
	const chosen = useWatch({ control: form.control, name: 'score' });

	async function send(values) {
		await rate.mutateAsync(values);
		toast.success(t('rating.thanks'));
	}

	return (
		<FormSheet
			title={t('rating.question')}
			submitLabel={t('rating.send')}
			form={form}
			onSubmit={send}
			onClose={onClose}
		>
			<Stars value={chosen} onChange={(value) => form.setValue('score', value)} />
			<TextField multiline optional form={form} name="comment" label={t('rating.comment')} />
		</FormSheet>
	);
}

export function Rating({ request }) {
	const { t } = useConsultationWords();
	const [score, setScore] = useState(null);
	const { rating } = request;
	return (
		<Widget title={t(rating ? 'rating.yours' : 'rating.question')}>
			<Stars value={rating?.score} onChange={setScore} />
			{rating?.comment && <Text className="pb-2 text-center">{rating.comment}</Text>}
			{score && <RatingSheet request={request} score={score} onClose={() => setScore(null)} />}
		</Widget>
	);
}
